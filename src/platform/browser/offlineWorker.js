/* global BUILD */
// The service worker that lets the browser app start with no network. It keeps the app's own files and
// nothing else. scripts/build.js puts `BUILD`, this build's `{ name, files }` and the hash of its `page`, in front of it.

const PAGE = '/app/index.html';

self.addEventListener('install', (event) => {
  // During an upgrade another server may answer with its own page. That fails the install, until the next start.
  const requests = BUILD.files.map(
    (path) => new Request(path, { integrity: path === PAGE ? BUILD.page : '' }),
  );
  event.waitUntil(caches.open(BUILD.name).then((cache) => cache.addAll(requests)));
  self.skipWaiting();
});

self.addEventListener('activate', (event) => {
  const dropOthers = (names) =>
    Promise.all(names.filter((name) => name !== BUILD.name).map((name) => caches.delete(name)));
  event.waitUntil(caches.keys().then(dropOthers));
});

// A new build installs behind the running one, and shows from the next start.
self.addEventListener('fetch', (event) => {
  const path = event.request.mode === 'navigate' ? PAGE : new URL(event.request.url).pathname;
  if (!BUILD.files.includes(path)) return;
  event.respondWith(
    caches.match(path, { cacheName: BUILD.name }).then((kept) => kept ?? fetch(event.request)),
  );
});
