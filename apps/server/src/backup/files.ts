import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import lockfile from 'proper-lockfile';

/** The photos under a folder, by relative path. A name that starts with a dot is an upload under way. */
export async function photosIn(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

/**
 * Gives `to` every photo of `from` that it lacks. Photos never change, so a hard link will do: it takes no
 * space and outlives the original. Where the two are on different disks, it copies.
 */
export async function linkPhotos(from: string, to: string): Promise<void> {
  const present = new Set(await photosIn(to));
  await mkdir(to, { recursive: true });
  for (const photo of (await photosIn(from)).filter((name) => !present.has(name))) {
    const [source, target] = [join(from, photo), join(to, photo)];
    await mkdir(dirname(target), { recursive: true });
    await link(source, target)
      .catch(() => copyFile(source, target))
      .catch((error: unknown) => (existsSync(source) ? Promise.reject(error) : undefined));
  }
}

export async function syncToDisk(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Lends one backup or restore at a time an empty folder, on the same disk as the photos. */
export async function withWorkFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = join(dataDir, 'work');
  const clear = (): Promise<void> => rm(folder, { recursive: true, force: true });
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const unlock = await lockfile
    .lock(join(dataDir, 'backup'), { realpath: false, stale: 30_000 })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? new Error(`Another backup or restore is using ${dataDir}.`) : error;
    });
  try {
    await clear();
    await mkdir(folder, { mode: 0o700 });
    return await work(folder);
  } finally {
    await clear();
    await unlock();
  }
}
