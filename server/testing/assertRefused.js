import assert from 'node:assert/strict';

/** Asserts a refusal's status and the words that a learner would read. */
export function assertRefused({ status, body }, expectedStatus, words) {
  assert.equal(status, expectedStatus, JSON.stringify(body));
  assert.match(body.message, words);
}
