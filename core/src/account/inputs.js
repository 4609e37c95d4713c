// What a learner types, declared once for the app's forms and the server.
// Not exported from the index, which keeps zod out of the app's first load.
import * as z from 'zod/mini';
import { DISPLAY_NAME_MAX_LENGTH, INVITE_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from './lengths.js';

const BAD_EMAIL = 'Enter an e-mail address like ana@example.com.';
const BAD_CODE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`;
const BAD_INVITE = `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`;
const NO_NAME = 'Enter the name that your friends know you by.';

const withoutSeparators = (text) => text.replace(/[\s\u2010-\u2015-]/g, '');

export const emailInput = z
  .string(BAD_EMAIL)
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254, { error: BAD_EMAIL, abort: true }),
    z.email(BAD_EMAIL),
  );

export const signInCodeInput = z
  .string(BAD_CODE)
  .check(
    z.overwrite(withoutSeparators),
    z.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), BAD_CODE),
  );

export const inviteCodeInput = z
  .string(BAD_INVITE)
  .check(
    z.overwrite(withoutSeparators),
    z.toUpperCase(),
    z.regex(new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`), BAD_INVITE),
  );

export const displayNameInput = z.string(NO_NAME).check(
  z.overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim()),
  z.regex(/[\p{L}\p{N}]/u, NO_NAME),
  z.maxLength(DISPLAY_NAME_MAX_LENGTH, `Use at most ${DISPLAY_NAME_MAX_LENGTH} characters.`),
  z.regex(/^[^@]*$/, 'Friends see this name, so leave your e-mail address out of it.'),
  z.regex(/^[^\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]*$/u, 'Use only characters that can be seen.'),
);
