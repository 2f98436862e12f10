/** Keeps the web build's files in the browser, so that it opens with no signal. The build fills in BUILD. */
const BUILD = { version: '', files: [] };
const START_PAGE = '/app/index.html';

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(BUILD.version)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  // A page that is open still runs the build before this one, and may yet ask for its files.
  const dropOlder = (names) =>
    Promise.all(
      names
        .filter((name) => name !== BUILD.version)
        .slice(0, -1)
        .map((name) => caches.delete(name)),
    );
  event.waitUntil(
    caches
      .keys()
      .then(dropOlder)
      .then(() => self.clients.claim()),
  );
});

/** The page's headers follow the operator's settings, which can change without a new build. */
async function renewHeaders(cache, kept) {
  const fresh = await fetch(START_PAGE);
  if ((await fresh.clone().text()) === (await kept.text())) await cache.put(START_PAGE, fresh);
}

/** No start waits for the server. The browser installs a new build meanwhile, and the next start uses it. */
async function startPage(event) {
  const cache = await caches.open(BUILD.version);
  const kept = await cache.match(START_PAGE, { ignoreVary: true });
  if (kept) event.waitUntil(renewHeaders(cache, kept.clone()).catch(() => undefined));
  return kept;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(self.registration.scope)) return;
  const kept = request.mode === 'navigate' ? startPage(event) : caches.match(request, { ignoreVary: true });
  event.respondWith(kept.then((reply) => reply ?? fetch(request)));
});
