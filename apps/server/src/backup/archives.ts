import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@community/domain/core';
import * as tar from 'tar';
import { photosIn, syncToDisk } from './files';
import { MANIFEST, manifestSchema, MEDIA, TABLES, type Manifest, type Progress } from './format';

/** With a purge within 7 days, this keeps a deleted member's data inside the promised 30. */
const KEPT_MS = 21 * DAY_MS;
const OWN_NAME = /^community-network-(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d\.\d{3})Z\.tar(\.part)?$/;

function counting(verb: string, progress: Progress): () => void {
  let done = 0;
  return () => progress(`${verb}: ${(done += 1).toLocaleString('en')} files`);
}

/** Packs a work folder. The archive gets its name only once it is whole and on the disk. */
export async function pack(
  folder: string,
  manifest: Manifest,
  backupDir: string,
  progress: Progress,
): Promise<string> {
  const archive = join(backupDir, `community-network-${manifest.createdAt.replaceAll(':', '-')}.tar`);
  const draft = `${archive}.part`;
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
  try {
    const onWriteEntry = counting('Packing', progress);
    await tar.create({ file: draft, cwd: folder, mode: 0o600, portable: true, strict: true, onWriteEntry }, [
      MANIFEST,
      TABLES,
      MEDIA,
    ]);
    await syncToDisk(draft);
    await rename(draft, archive);
    return archive;
  } finally {
    await rm(draft, { force: true });
  }
}

/** Unpacks an archive's plain files into a work folder, and checks that it is one of ours and whole. */
export async function unpack(archive: string, folder: string, progress: Progress): Promise<Manifest> {
  if (!existsSync(archive)) throw new Error(`There is no file at ${archive}.`);
  const damaged = (cause: unknown): Error =>
    new Error(`${archive} is damaged, or is not an archive that this release can read.`, { cause });
  await tar
    .extract({
      file: archive,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
      onReadEntry: counting('Unpacking', progress),
    })
    .catch((error: NodeJS.ErrnoException) => Promise.reject(error.syscall ? error : damaged(error)));
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch((error: unknown) => Promise.reject(damaged(error)));
  if ((await photosIn(join(folder, MEDIA))).length !== manifest.photos) throw damaged('Photos are missing');
  return manifest;
}

/** Deletes the archives made more than 21 days before `now`, going by their names. Gives how many. */
export async function prune(backupDir: string, now: Date): Promise<number> {
  const old = (await readdir(backupDir)).filter(
    (name) =>
      OWN_NAME.test(name) && Date.parse(name.replace(OWN_NAME, '$1T$2:$3:$4Z')) < now.getTime() - KEPT_MS,
  );
  for (const name of old) await rm(join(backupDir, name));
  return old.length;
}
