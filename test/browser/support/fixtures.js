import { test as base, expect } from '@playwright/test';
import { startTestServer } from '#test/startTestServer.js';

const TOKEN_KEY = 'hawser.token';

// Chromium itself logs each call that is refused or finds no link, both of which journeys bring about on purpose.
const isProvoked = (message) =>
  /net::ERR_|WebSocket connection to/.test(message.text()) ||
  (/status of 4\d\d/.test(message.text()) && message.location().url.includes('/api/'));

function watch(context, serverUrl, problems) {
  context.on('weberror', (failure) => problems.push(failure.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isProvoked(message))
      problems.push(`${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) problems.push(`Called another host: ${request.url()}`);
  });
}

export const test = base.extend({
  /** Environment variables for the server: `test.use({ serverSettings: { ... } })`. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const server = await startTestServer(serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', auto: true },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** Console errors, uncaught errors and calls to other hosts. Any that is left here fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  problems: async ({}, use) => {
    const problems = [];
    await use(problems);
    expect([...new Set(problems)]).toEqual([]);
  },

  context: async ({ context, server, problems }, use) => {
    watch(context, server.url, problems);
    await use(context);
  },

  /** `await openAs(account, path)` gives a page in a browser of its own, signed in as an account of test/support. */
  openAs: async ({ browser, server, problems }, use, testInfo) => {
    const contexts = [];
    await use(async ({ token }, path = '/') => {
      const origins = [{ origin: server.url, localStorage: token ? [{ name: TOKEN_KEY, value: token }] : [] }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      watch(context, server.url, problems);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close({ reason: `The test ${testInfo.status}.` })));
  },
});
