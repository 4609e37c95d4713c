import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgresql://localhost/fole',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'fole@example.com',
};
const readOrigins = (value) =>
  readSettings({ ...REQUIRED_ENV, ALLOWED_ORIGINS: value }).allowedOrigins;

test('no other origin is allowed by default', () => {
  assert.deepEqual(readOrigins(undefined), []);
});

test('allowed origins are normalised to the form of the Origin header', () => {
  const expected = ['https://example.com', 'http://localhost:8081'];
  assert.deepEqual(readOrigins('https://Example.com/, http://localhost:8081,'), expected);
});

test('an allowed origin without a scheme is rejected', () => {
  assert.throws(() => readOrigins('example.com'), /ALLOWED_ORIGINS must list addresses like/);
});
