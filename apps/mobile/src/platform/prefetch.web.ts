const AFTER_MS = 4000;

function fillBrowserCache(screens: string[]): void {
  for (const href of screens) {
    document.head.append(
      Object.assign(document.createElement('link'), { rel: 'prefetch', as: 'script', href }),
    );
  }
}

/**
 * Once the first screen has settled, fetches the rest of the app, so that it opens if the signal drops.
 * Plain HTTP and some private windows allow no service worker.
 */
export function prefetchScreens(): () => void {
  const timer = setTimeout(async () => {
    if (!globalThis.WEB_CHUNKS) return;
    const worker = await navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
    if (!worker) fillBrowserCache(globalThis.WEB_CHUNKS.screens);
  }, AFTER_MS);
  return () => clearTimeout(timer);
}
