import { expect } from '@playwright/test';
import { expectFinished } from './expectFinished.js';

/** Returns a function that counts the HTTP requests of `page` that are in flight. */
function trackRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());
  return () => pendingRequests.size;
}

/** Opens each of `paths` by its URL, checks it with `expectFinished`, and names its screenshot after `label`. */
export async function checkScreens(page, paths, label) {
  const countPendingRequests = trackRequests(page);
  for (const [screenName, path] of Object.entries(paths)) {
    await page.goto(path);
    await expect(page.getByRole('heading').first(), `Heading of ${screenName}`).toBeVisible();
    await expect.poll(countPendingRequests, { message: `Pending requests of ${screenName}`, intervals: [25] }).toBe(0);
    await expect(page.getByText('Opening…'), `Document viewer of ${screenName}`).toHaveCount(0);
    await expectFinished(page, `${screenName}-${label}`);
  }
}
