import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { INVITE_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@fole/core';

// No 0, 1 or L, which are misread, and no vowels, which spell words.
const INVITE_ALPHABET = 'BCDFGHJKMNPQRSTVWXZ23456789';

const deriveKey = promisify(scrypt);

const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newSignInCode = () => randomText('0123456789', SIGN_IN_CODE_LENGTH);

export const newInviteCode = () => randomText(INVITE_ALPHABET, INVITE_CODE_LENGTH);

export const newToken = () => randomBytes(32).toString('base64url');

export const digest = (text) => createHash('sha256').update(text).digest('base64url');

/** There are only a million codes, so their hash has to be a slow one. */
export const slowDigest = async (code, salt) =>
  (await deriveKey(code, salt, 32, { cost: 8192 })).toString('base64url');
