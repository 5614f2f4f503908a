// Lets the web app open while its server cannot be reached. It keeps the app's own files, and never a reply of the API.
// The build puts RELEASE above this line, so each release is a new worker with a cache of its own.
/* global RELEASE */
const CACHE_PREFIX = 'app-';
const cacheName = CACHE_PREFIX + RELEASE.name;
const PAGE = '/index.html';
const SERVER_PATH = /^\/(auth|sync|media|health)\b/;
const PAGE_TIMEOUT_MS = 8000;

async function dropOldReleases() {
  const old = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheName);
  await Promise.all(old.map((name) => caches.delete(name)));
}

/** The server's page whenever it has one, so that the app is never stale, nor hides a later site on the same port. */
async function page(request) {
  const fresh = await fetch(request, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(() => Response.error());
  if (fresh.ok || fresh.type === 'opaqueredirect') return fresh;
  return (await caches.match(PAGE, { cacheName })) ?? fresh;
}

/** Files are named by their content, so a kept one is never out of date. */
async function file(request) {
  return (await caches.match(request, { cacheName, ignoreSearch: true, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll([PAGE, ...RELEASE.files])));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOldReleases()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || SERVER_PATH.test(pathname)) return;
  if (RELEASE.files.includes(pathname)) event.respondWith(file(event.request));
  else if (event.request.mode === 'navigate') event.respondWith(page(event.request));
});
