// Not part of the bundle: scripts/serviceWorker.js puts FILES, the hash of each file by its path, in front of this.
/* global FILES */

const CACHE = 'hawser-app';
const PAGE = '/index.html';
const SERVER_ONLY = /^\/(api|auth)\//;
const PAGE_TIMEOUT_MS = 2000;

// Kept by content, so that an update fetches only what has changed, and a broken-off download goes on where it was.
const getCacheKey = (path) => new URL(`${path}?${encodeURIComponent(FILES[path])}`, self.location.origin).href;

async function getCachedResponse(path) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(getCacheKey(path), { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(path, { integrity: FILES[path], cache: path === PAGE ? 'no-cache' : 'default' });
  await cache.put(getCacheKey(path), response.clone());
  return response;
}

/** One file at a time, which leaves a thin link to the user's own work. */
async function precacheFiles() {
  for (const path of Object.keys(FILES)) await getCachedResponse(path);
}

/** Runs only once the last tab of the build before has closed, so no tab loses a part that it may still load. */
async function activateBuild() {
  await self.clients.claim();
  if (self.registration.installing) return;
  const cache = await caches.open(CACHE);
  const currentKeys = new Set(Object.keys(FILES).map(getCacheKey));
  for (const request of await cache.keys()) if (!currentKeys.has(request.url)) await cache.delete(request);
}

/** The server's page if it comes quickly, so that a reload shows a new build; else the kept one. */
async function openPage(request) {
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : null),
    () => null,
  );
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  return (await Promise.race([fresh, timeout])) ?? getCachedResponse(PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(precacheFiles()));
self.addEventListener('activate', (event) => event.waitUntil(activateBuild()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER_ONLY.test(pathname)) return;
  if (request.destination === 'document' && !pathname.includes('.')) event.respondWith(openPage(request));
  else if (pathname in FILES) event.respondWith(getCachedResponse(pathname));
});
