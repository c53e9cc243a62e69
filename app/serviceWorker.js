/* global workbox, BUILD */
// Keeps the browser app's own files, so that it opens with the server out of reach. It never sees
// an API answer. The web build puts Workbox and BUILD, {id, files}, ahead of this script.

const CACHE_PREFIX = 'app-';
// A tab that was opened before an upgrade goes on loading the chunks of its own build.
const BUILDS_KEPT = 3;

const {core, precaching, routing} = workbox;

core.setCacheNameDetails({
  prefix: '',
  precache: CACHE_PREFIX + BUILD.id,
  suffix: '',
});
precaching.precacheAndRoute(BUILD.files);

routing.registerRoute(
  new routing.NavigationRoute(precaching.createHandlerBoundToURL('/'), {
    // No screen's path has an escape, and the server has the page for a broken one.
    allowlist: [/^\/(app(\/[^%?]*)?)?(\?|$)/],
  }),
);
routing.registerRoute(
  ({sameOrigin, url}) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({request}) => (await caches.match(request)) ?? fetch(request),
);

// With no signal, a shared link opens what the app has saved of the same thing.
routing.registerRoute(
  new routing.NavigationRoute(
    ({request, url}) => {
      const [, page, id] = url.pathname.split('/');
      const screen = `/app/${page === 'e' ? 'events' : 'businesses'}/${id}`;
      return fetch(request).catch(() => Response.redirect(screen));
    },
    {allowlist: [/^\/[eb]\/[\w-]+(\?|$)/]},
  ),
);

async function dropOldBuilds() {
  const earlier = (await caches.keys()).filter(
    name => name.startsWith(CACHE_PREFIX) && name !== core.cacheNames.precache,
  );
  await Promise.all(
    earlier.slice(0, 1 - BUILDS_KEPT).map(name => caches.delete(name)),
  );
}

// A new build takes over at once and reloads nothing: each tab moves to it when it next loads.
self.skipWaiting();
core.clientsClaim();
self.addEventListener('activate', event => event.waitUntil(dropOldBuilds()));
