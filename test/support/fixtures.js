import { test as base, expect } from '@playwright/test';
import { siteDirectory } from './exportSite.js';
import { serveSite } from './serveSite.js';
import { watchContext } from './watchContext.js';

export { expect };

/** Playwright's `test`, on the exported site. An outside request or a console error fails it. */
export const test = base.extend({
  site: [
    async ({}, use) => {
      const site = await serveSite(siteDirectory);
      await use(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, use) => use(site.url),

  /** The servers that the app is told of, such as `apiUrl`. With none, it has no backend. */
  addresses: [{}, { option: true }],

  /** Call it with a pattern for a console error that the test provokes, such as `/status of 401/`. */
  allowConsoleError: async ({}, use) => {
    const patterns = [];
    await use(Object.assign((pattern) => patterns.push(pattern), { patterns }));
  },

  /** Puts a browser context under watch until the test ends. */
  watch: async ({ baseURL, addresses, allowConsoleError }, use) => {
    const lists = [];
    await use(async (context) => {
      lists.push(await watchContext(context, baseURL, addresses));
      return context;
    });
    const allowed = (fault) =>
      fault.startsWith('Console') &&
      allowConsoleError.patterns.some((pattern) => pattern.test(fault));
    expect(lists.flat().filter((fault) => !allowed(fault))).toEqual([]);
  },

  context: async ({ context, watch }, use) => use(await watch(context)),

  /** Opens a page on another device, with storage of its own. */
  newDevice: async ({ browser, watch }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await watch(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
