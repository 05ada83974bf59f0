// Web only. Expo's side effects include the chunk loader that is wrapped here.
import 'expo';

declare global {
  /** The chunk that screens share, and each screen's own. `metro/web-chunks.js` sets it in an exported build. */
  var WEB_CHUNKS: { shared: string; screens: string[] } | undefined;
  var __loadBundleAsync: (path: string) => Promise<unknown>;
}

// Any later chunk may need the shared one, so the two load side by side.
const load = globalThis.__loadBundleAsync;
const shared = globalThis.WEB_CHUNKS?.shared;
if (shared) globalThis.__loadBundleAsync = (path) => Promise.all([load(shared), load(path)]);
