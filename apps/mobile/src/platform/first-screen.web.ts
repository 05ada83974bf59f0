// Importing these routes puts them in the first download. Whatever they import comes too, so keep them light.
import '../../app/_layout';
import '../../app/(auth)/auth';
import '../../app/(auth)/welcome';
import '../../app/(member)/_layout';
import '../../app/(member)/(tabs)/_layout';

declare global {
  /** The chunk of modules that several screens share. `metro/web-chunks.js` sets it in an exported build. */
  var SHARED_CHUNK: string | undefined;
  var __loadBundleAsync: (path: string) => Promise<unknown>;
}

// Every later chunk may need the shared one, so the two load side by side.
const load = globalThis.__loadBundleAsync;
const shared = globalThis.SHARED_CHUNK;
if (shared) globalThis.__loadBundleAsync = (path) => Promise.all([load(shared), load(path)]);
