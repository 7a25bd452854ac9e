import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/testing/server.js';
import { paceClicks } from './pace.js';

const TOKENS_KEY = 'recipe-grocery.tokens';

// The browser logs every 4xx and every dropped request, which tests cause on purpose.
const BROWSER_NOISE = /^Failed to load resource/;

export const test = base.extend({
  /** Options for `startTestServer`: `test.use({ serverOptions: { catalogues } })`. */
  serverOptions: [{}, { option: true }],

  /** The real server on an empty database, serving the web build in WEB_DIR. */
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  page({ page }, use) {
    paceClicks(page);
    return use(page);
  },

  baseURL: ({ server }, use) => use(server.url),

  /** A new account, with `get`, `post` and the like for arranging things over HTTP. */
  cook: async ({ server }, use) => use(await server.signUp()),

  /** `openApp(user)` opens Home signed in as that user. A reload keeps what the app stored. */
  openApp: ({ page }, use) =>
    use(async ({ accessToken, refreshToken }) => {
      await page.goto('/health');
      await page.evaluate(
        ([key, tokens]) => localStorage.setItem(key, JSON.stringify(tokens)),
        [TOKENS_KEY, { accessToken, refreshToken }],
      );
      await page.goto('/');
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    }),

  /** Fails any test during which the app throws or logs an error. */
  consoleErrors: [
    async ({ page }, use) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(`Uncaught: ${error.message}`));
      page.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !BROWSER_NOISE.test(text)) errors.push(text);
      });
      await use(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect, TOKENS_KEY };
