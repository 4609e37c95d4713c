import assert from 'node:assert/strict';

export function assertNear(actual, expected, tolerance) {
  const message = `expected ${expected} ± ${tolerance}, got ${actual}`;
  assert.ok(Math.abs(actual - expected) <= tolerance, message);
}
