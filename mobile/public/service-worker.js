// Stores the app's own files, so that the page loads offline. It never handles an API request.
// scripts/injectShellManifest.mjs prepends the assignment of `self.shellManifest`.
const { version, scriptPaths, assetPaths } = self.shellManifest;

const CACHE_PREFIX = 'rotaloom-shell-';
const CACHE_NAME = `${CACHE_PREFIX}${version}`;
const PAGE_PATH = '/app';
const PAGE_TIMEOUT_MS = 5000;

async function storeShell() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([PAGE_PATH, ...assetPaths]);
  // During an upgrade, a server with another version may have sent the page.
  const html = await (await readStored(PAGE_PATH)).text();
  if (!scriptPaths.some((path) => html.includes(path)))
    throw new Error(`${PAGE_PATH} does not belong to version ${version}`);
}

async function deleteOtherVersions() {
  for (const name of await caches.keys()) {
    if (name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME)
      await caches.delete(name);
  }
}

function readStored(path) {
  return caches.match(path, { cacheName: CACHE_NAME, ignoreVary: true });
}

/** The network comes first, so a connected browser always gets the deployed version. */
async function loadPage(request) {
  const networkResponse = fetch(request);
  const timeout = new Promise((resolve) =>
    setTimeout(resolve, PAGE_TIMEOUT_MS),
  );
  const response = await Promise.race([networkResponse, timeout]).catch(
    () => undefined,
  );
  if (response && response.status < 500) return response;
  return (await readStored(PAGE_PATH)) ?? networkResponse;
}

/** An asset's name has a content hash, so a stored copy is never out of date. */
async function loadAsset(request, path) {
  return (await readStored(path)) ?? fetch(request);
}

self.addEventListener('install', (event) =>
  event.waitUntil(storeShell().then(() => self.skipWaiting())),
);

// Claiming lets the page that installed this worker load the office screens' script offline.
self.addEventListener('activate', (event) =>
  event.waitUntil(deleteOtherVersions().then(() => self.clients.claim())),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (assetPaths.includes(pathname))
    event.respondWith(loadAsset(request, pathname));
  else if (request.mode === 'navigate' && /^\/app(\/|$)/.test(pathname))
    event.respondWith(loadPage(request));
});
