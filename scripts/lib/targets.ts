import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import lockfile from 'proper-lockfile';
import { bundleServer } from './bundle-server';
import { runQuietly } from './commands';
import { compressFolder } from './compress';
import { fingerprint } from './fingerprint';
import { inRoot } from './root';
import { writeServiceWorker } from './service-worker';

export type TargetName = 'city-names' | 'tiles' | 'server' | 'web' | 'compressed';

interface Target {
  label: string;
  needs: TargetName[];
  sources: string[];
  /** A file that the target makes. Without it, the target is stale whatever its sources say. */
  output: string;
  make(): Promise<unknown>;
}

const WEB = 'apps/mobile/dist/web';
const STAMPS = inRoot('.cache/build');

export const TARGETS: Record<TargetName, Target> = {
  'city-names': {
    label: 'the table of city names',
    needs: [],
    sources: ['apps/server/scripts', 'scripts/geonames.ts'],
    output: 'apps/server/src/modules/places/generated/city-names.json',
    make: () => runQuietly({ run: ['tsx', 'apps/server/scripts/build-city-names.ts'] }),
  },
  tiles: {
    label: 'the map tiles',
    needs: [],
    sources: [
      'apps/mobile/scripts',
      'apps/mobile/src/constants/map-tiles.ts',
      'scripts/geonames.ts',
      ...(process.env.MAP_EXTRA_GEOJSON ? [process.env.MAP_EXTRA_GEOJSON] : []),
    ],
    output: 'apps/mobile/src/generated/map/index.ts',
    make: () => runQuietly({ run: ['tsx', 'apps/mobile/scripts/build-tiles.ts'] }),
  },
  server: {
    label: 'the server',
    needs: ['city-names'],
    sources: ['apps/server/src', 'packages/domain', 'package.json', 'scripts/lib/bundle-server.ts'],
    output: 'apps/server/dist/main.js',
    make: bundleServer,
  },
  web: {
    label: 'the web app (a few minutes the first time)',
    needs: ['tiles'],
    sources: ['apps/mobile', 'packages/domain', 'scripts/lib/service-worker.ts'],
    output: `${WEB}/index.html`,
    make: () =>
      runQuietly({
        run: ['expo', 'export', '--platform', 'web', '--output-dir', 'dist/web'],
        in: 'apps/mobile',
      }).then(() => writeServiceWorker(inRoot(WEB))),
  },
  compressed: {
    label: 'the compressed web app',
    needs: ['web'],
    sources: ['scripts/lib/compress.ts'],
    output: `${WEB}/index.html.br`,
    make: () => compressFolder(inRoot(WEB)),
  },
};

/** Expo writes these settings into the app. */
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

async function makeIfStale(name: TargetName): Promise<string> {
  const target = TARGETS[name];
  const needed = await Promise.all(target.needs.map(ensureBuilt));
  const wanted = fingerprint(
    ['package-lock.json', ...target.sources],
    [needed, name === 'web' && publicSettings.sort()],
  );
  const stamp = `${STAMPS}/${name}`;
  await mkdir(STAMPS, { recursive: true });
  // Several servers may start from one checkout at once: one builds, and the others wait for it.
  const unlock = await lockfile.lock(stamp, {
    realpath: false,
    retries: { retries: 3600, factor: 1, minTimeout: 250 },
  });
  try {
    const built = existsSync(stamp) && existsSync(inRoot(target.output)) && (await readFile(stamp, 'utf8'));
    if (built === wanted) return wanted;
    console.error(`Building ${target.label}…`);
    await rm(stamp, { force: true });
    await target.make();
    await writeFile(stamp, wanted);
    return wanted;
  } finally {
    await unlock();
  }
}

const underway = new Map<TargetName, Promise<string>>();

/** Builds a target and what it needs, unless their sources are as they were last time. */
export function ensureBuilt(name: TargetName): Promise<string> {
  const result = underway.get(name) ?? makeIfStale(name);
  underway.set(name, result);
  return result;
}
