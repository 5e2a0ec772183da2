import { createOwner } from '#test/accounts.js';
import { button, expect, test, text } from './support/index.js';

const MAX_SCRIPT_BYTES = 600_000;

const listScriptTimings = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .map((entry) => entry.toJSON()),
  );

async function getServedByteCount(urls, encoding) {
  let byteCount = 0;
  for (const url of urls) {
    const { headers } = await fetch(url, { method: 'HEAD', headers: { 'accept-encoding': encoding } });
    expect(headers.get('content-encoding')).toBe(encoding);
    byteCount += Number(headers.get('content-length'));
  }
  return byteCount;
}

test('the first load of Home is at most 600 kB of compressed script', { tag: '@anyWidth' }, async ({ openAs }) => {
  const page = await openAs(await createOwner());
  await expect(text(page, 'Add your first vessel').first()).toBeVisible();
  const urls = (await listScriptTimings(page)).map(({ name }) => name);

  expect(urls).not.toHaveLength(0);
  // Browsers accept only gzip over plain HTTP.
  for (const encoding of ['br', 'gzip']) {
    expect(await getServedByteCount(urls, encoding), encoding).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
  }
});

test.describe('without a service worker, as over plain HTTP', () => {
  test.use({ serviceWorkers: 'block' });

  test('a second visit fetches no script', { tag: '@anyWidth' }, async ({ context }) => {
    async function listTransferredScripts() {
      const page = await context.newPage();
      await page.goto('/');
      await expect(button(page, 'Sign in')).toBeVisible();
      return (await listScriptTimings(page)).filter(({ transferSize }) => transferSize > 0);
    }

    expect(await listTransferredScripts()).not.toHaveLength(0);
    expect(await listTransferredScripts()).toEqual([]);
  });
});
