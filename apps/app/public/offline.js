// The service worker. The build puts `FILES` and `CACHE` above this line.
/* global FILES, CACHE */

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(FILES.map((file) => new Request(file, { cache: 'no-cache' })))),
  );
});

// A new version takes over only once no tab runs the old one, which may still load its own files.
self.addEventListener('activate', (event) => {
  const isOlder = (name) => name !== CACHE && name.startsWith('puzzle-book-');
  event.waitUntil(
    caches
      .keys()
      .then((names) =>
        Promise.all([self.clients.claim(), ...names.filter(isOlder).map((name) => caches.delete(name))]),
      ),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const kept = () =>
    caches.match(request.mode === 'navigate' ? './' : request, { cacheName: CACHE, ignoreVary: true });
  // A file whose name holds its hash never changes. The others are fresh when there is a network.
  const isFixed = /[.-][\da-f]{32}\.\w+$/.test(request.url);
  event.respondWith(isFixed ? kept().then((found) => found ?? fetch(request)) : fetch(request).catch(kept));
});
