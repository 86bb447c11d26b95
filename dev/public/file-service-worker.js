// Serves the preview's files from the Cache API, so that an <img> can load them by URI.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!event.request.url.startsWith(`${self.location.origin}/device-files/`)) return;
  const cachedResponse = self.caches.match(event.request.url);
  event.respondWith(cachedResponse.then((response) => response ?? new Response(null, { status: 404 })));
});
