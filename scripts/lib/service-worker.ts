import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { inRoot } from './root';

/** Scripts, styles and the icon font, whose names all change with their content. Map tiles are too large. */
const KEPT = /\.(js|css|ttf)$/;
/** Few members ever need the crash reporter, and it is of no use offline. */
const LEFT_OUT = /\/sentry-/;

/** Adds the service worker to a web export, with the list of files that it keeps. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const paths = (await readdir(folder, { recursive: true })).map((name) => `/${name.replaceAll(sep, '/')}`);
  const page = await readFile(join(folder, 'index.html'));
  const files = [
    { url: '/index.html', revision: createHash('sha1').update(page).digest('hex') },
    ...paths
      .filter((path) => KEPT.test(path) && !LEFT_OUT.test(path))
      .map((url) => ({ url, revision: null })),
  ];
  await build({
    entryPoints: [inRoot('apps/mobile/web/service-worker.js')],
    outdir: folder,
    bundle: true,
    minify: true,
    define: { 'self.FILES': JSON.stringify(files) },
    logLevel: 'warning',
  });
}
