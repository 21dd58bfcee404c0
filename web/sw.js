import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';

// A new build takes over once it is cached, and the next load of the page shows it.
self.skipWaiting();
clientsClaim();

// Safari plays a cached sound only when it is answered in the byte ranges that it asks for.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.PRECACHE, { ignoreURLParametersMatching: [/./] });

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window' })
      .then(([page]) => page?.focus() ?? self.clients.openWindow('./')),
  );
});
