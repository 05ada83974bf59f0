import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { inRoot } from './root';

const NOT_A_SOURCE =
  /^(node_modules|dist|generated|testing|fixtures|ios|android|expo-env\.d\.ts|\..*)$|\.test\.tsx?$|\.tsbuildinfo$/;

function sourcesIn(path: string): string[] {
  if (!existsSync(inRoot(path))) return [];
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .filter((name) => !NOT_A_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourcesIn(`${path}/${name}`));
}

/** A digest of the sources under `paths`. It goes by content, since git does not keep file times. */
export function fingerprint(paths: string[], extra: unknown): string {
  const digest = createHash('sha1').update(JSON.stringify(extra));
  for (const file of paths.flatMap(sourcesIn)) digest.update(file).update(readFileSync(inRoot(file)));
  return digest.digest('hex');
}
