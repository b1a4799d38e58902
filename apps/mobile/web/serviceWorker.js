// Keeps the web build's files, so that the app opens with no network. The build fills in BUILD.
/* global BUILD */
const { version, paths } = BUILD;

const dropOlder = (names) => Promise.all(names.filter((name) => name !== version).map((name) => caches.delete(name)));

self.addEventListener("install", (event) => {
    event.waitUntil(caches.open(version).then((cache) => cache.addAll(paths)));
    self.skipWaiting();
});

self.addEventListener("activate", (event) => {
    event.waitUntil(caches.keys().then(dropOlder));
});

self.addEventListener("fetch", (event) => {
    const { origin, pathname } = new URL(event.request.url);
    if (origin === location.origin && paths.includes(pathname)) {
        event.respondWith(caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)));
    }
});
