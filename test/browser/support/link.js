/** Cuts the link, once the browser has kept the whole app. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
