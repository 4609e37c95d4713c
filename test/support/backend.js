import { MINUTE } from '@fole/core';
import { newEmail } from '@fole/server/testing/apiClient.js';
import { startTestBackend } from '@fole/server/testing/testBackend.js';
import { test as withoutBackend, expect } from './fixtures.js';

export { expect };

/** A `test` whose app has the dev backend: PostgreSQL, SMTP and the sandbox store. */
export const test = withoutBackend.extend({
  backend: [
    async ({}, use) => {
      let ahead = 0;
      const backend = await startTestBackend({ clock: () => new Date(Date.now() + ahead) });
      await use({ ...backend, skipMinute: () => (ahead += MINUTE) });
      await backend.close();
    },
    { scope: 'worker' },
  ],
  addresses: ({ backend: { apiUrl, storeUrl } }, use) => use({ apiUrl, storeUrl }),
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const codeField = (page) => page.getByLabel('6-digit code');

export async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await expect(codeField(page)).toBeFocused();
}

/** Completes Sign-in, which must be open, with the code that arrives by mail. */
export async function signIn(page, backend, email = newEmail()) {
  await askForCode(page, email);
  await codeField(page).fill(backend.codeSentTo(email));
  await expect(page).not.toHaveURL(/sign-in/);
  return email;
}

/** Signs in from Settings, which must be open, and claims student access. */
export async function signInAsStudent(page, backend, email = newEmail()) {
  await backend.db('roster').insert({ email });
  await page.getByRole('button', { name: 'I’m a student' }).click();
  await signIn(page, backend, email);
  await button(page, 'Claim student access').click();
  await button(page, 'Continue').click();
}
