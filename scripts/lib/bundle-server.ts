import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { inRoot, ROOT } from './root';

/** Bundled CommonJS libraries still expect these. */
const COMMONJS_GLOBALS = `import { createRequire as createBundleRequire } from 'node:module';
import { fileURLToPath as bundlePathOf } from 'node:url';
const require = createBundleRequire(import.meta.url);
const __dirname = bundlePathOf(new URL('.', import.meta.url));`;

/**
 * Bundles the server with its libraries, apart from those with native or WebAssembly files,
 * which the root package.json lists as the package's own dependencies.
 */
export async function bundleServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8')) as {
    dependencies: object;
  };
  await rm(inRoot('apps/server/dist'), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: 'apps/server/src/main.ts',
      'engine-worker': 'apps/server/src/platform/database/embedded/engine-worker.js',
    },
    outdir: 'apps/server/dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: COMMONJS_GLOBALS },
    legalComments: 'external',
    logLevel: 'warning',
  });
}
