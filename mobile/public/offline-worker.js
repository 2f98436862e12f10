/** Keeps the web build's files in the browser, so that it opens with no signal. The build fills in BUILD. */
const BUILD = { version: '', files: [] };
const START_PAGE = '/app/index.html';
const START_PAGE_PATIENCE = 2000;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD.version)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    Promise.all(names.filter((name) => name !== BUILD.version).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOlder)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(self.registration.scope)) return;
  // The start page names the current build, so the server's copy comes first.
  event.respondWith(
    request.mode === 'navigate'
      ? fetch(START_PAGE, { signal: AbortSignal.timeout(START_PAGE_PATIENCE) }).catch(() =>
          caches.match(START_PAGE, { ignoreVary: true }),
        )
      : caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)),
  );
});
