import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The server's own pages, and files. */
const NOT_A_SCREEN = /^\/(api|_expo|assets)\/|^[^?]*\.\w+(\?|$)/;

precacheAndRoute(self.FILES, { directoryIndex: null });
const keptPage = createHandlerBoundToURL('/index.html');

/** A newer release's worker waits until every tab has closed. Meanwhile a reload gets that release from the server. */
function page(visit) {
  return self.registration.waiting ? fetch(visit.request).catch(() => keptPage(visit)) : keptPage(visit);
}

registerRoute(new NavigationRoute(page, { denylist: [NOT_A_SCREEN] }));
