const AFTER_MS = 4000;

/** Once the first screen has settled, puts the others in the browser's cache, so that they open if the signal drops. */
export function prefetchScreens(): () => void {
  const timer = setTimeout(() => {
    for (const href of globalThis.WEB_CHUNKS?.screens ?? []) {
      document.head.append(
        Object.assign(document.createElement('link'), { rel: 'prefetch', as: 'script', href }),
      );
    }
  }, AFTER_MS);
  return () => clearTimeout(timer);
}
