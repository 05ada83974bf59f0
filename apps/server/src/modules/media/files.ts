import { rmSync } from 'node:fs';
import { mkdir, opendir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '#platform/context';
import { SIZES, type Size } from './images';

const FILE_NAME = /^\.?([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})-(?:full|small)\.jpg$/;

const pathOf = ({ settings }: Context, name = ''): string => join(settings.dataDir, 'media', name);
const nameOf = (id: string, size: Size): string => `${id}-${size}.jpg`;

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Each file appears whole or not at all: backups pass over a name that starts with a dot. */
export async function writeFiles(ctx: Context, id: string, images: Record<Size, Buffer>): Promise<void> {
  await mkdir(pathOf(ctx), { recursive: true });
  for (const size of SIZES) {
    const unfinished = pathOf(ctx, `.${nameOf(id, size)}`);
    try {
      await writeFile(unfinished, images[size], { flush: true });
      await rename(unfinished, pathOf(ctx, nameOf(id, size)));
    } finally {
      await rm(unfinished, { force: true });
    }
  }
}

export function readImage(ctx: Context, id: string, size: Size): Promise<Buffer | null> {
  return readFile(pathOf(ctx, nameOf(id, size))).catch(nullIfMissing);
}

/** A file that will not go is left to the sweep, since its row is already gone. */
export function removeFiles(ctx: Context, id: string): void {
  try {
    for (const size of SIZES) rmSync(pathOf(ctx, nameOf(id, size)), { force: true });
  } catch (error) {
    ctx.log.warn({ err: error }, 'A photo could not be removed');
  }
}

export interface StoredFile {
  id: string;
  path: string;
}

/** Every photo's files, unfinished ones included, some at a time. */
export async function* storedFiles(ctx: Context, batchSize: number): AsyncGenerator<StoredFile[]> {
  const batch: StoredFile[] = [];
  for await (const { name } of (await opendir(pathOf(ctx)).catch(nullIfMissing)) ?? []) {
    const id = FILE_NAME.exec(name)?.[1];
    if (id) batch.push({ id, path: pathOf(ctx, name) });
    if (batch.length === batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

export async function removeIfOlder(path: string, time: number): Promise<void> {
  const file = await stat(path).catch(nullIfMissing);
  if (file && file.mtimeMs < time) await rm(path, { force: true });
}
