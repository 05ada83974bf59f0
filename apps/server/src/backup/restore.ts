import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { reapplyDeletions } from '#modules/deletion';
import type { Context } from '#platform/context';
import { appendToLedger, ledgerIn, readLedger } from '#platform/ledger';
import type { Settings } from '#platform/settings';
import { migrations } from '../features';
import { unpack } from './archives';
import { holdsData, isUsedByOthers } from './catalog';
import { linkPhotos, photosIn, syncToDisk, withWorkFolder } from './files';
import { describeContents, MEDIA, type Progress } from './format';
import { loadDatabase } from './load';

export interface RestoreOptions {
  /** The ledger of deleted members, if it is not beside the archive. */
  ledger?: string;
  progress: Progress;
  /** Resolves if the operator accepts the risk that `flag` stands for, and rejects if not. */
  confirm(risk: string, flag: 'overwrite' | 'without-ledger'): Promise<void>;
}

const IDS_AT_A_TIME = 10_000;

/** The deletions in the archive's ledger and in this installation's own, which then holds them all. */
async function gatherDeletions(settings: Settings, ledger: string): Promise<string[]> {
  const read = (file: string): Promise<string[]> =>
    existsSync(file) ? readLedger(file) : Promise.resolve([]);
  const known = new Set(await read(ledgerIn(settings.backupDir)));
  const further = (await read(ledger)).filter((id) => !known.has(id));
  for (let done = 0; done < further.length; done += IDS_AT_A_TIME) {
    await appendToLedger(settings, ...further.slice(done, done + IDS_AT_A_TIME));
  }
  return [...known, ...further];
}

async function checkTarget(ctx: Context, ledger: string, { confirm }: RestoreOptions): Promise<void> {
  if (await isUsedByOthers(ctx.db))
    throw new Error('A server is using this database. Stop every server first.');
  if (!existsSync(ledger)) {
    await confirm(
      `There is no ledger at ${ledger}, so members who have left since the backup would come back. Name it with --ledger if it is elsewhere.`,
      'without-ledger',
    );
  }
  if ((await holdsData(ctx.db)) || (await photosIn(join(ctx.settings.dataDir, MEDIA))).length > 0) {
    await confirm('This installation already holds data, and all of it would be replaced.', 'overwrite');
  }
}

/**
 * Replaces the installation's data with an archive's, less the members in the ledger, and gives a summary.
 * The rows change in one transaction, so a failure leaves what was there.
 */
export async function restore(ctx: Context, archive: string, options: RestoreOptions): Promise<string> {
  const { ledger = ledgerIn(dirname(archive)), progress } = options;
  const media = join(ctx.settings.dataDir, MEDIA);

  return withWorkFolder(ctx.settings.dataDir, async (folder) => {
    const manifest = await unpack(archive, folder, progress);
    if (manifest.migrations.some((name) => !(name in migrations)))
      throw new Error('A newer release made this archive. Upgrade first.');
    await checkTarget(ctx, ledger, options);
    const photos = new Set(await photosIn(join(folder, MEDIA)));

    const erased = await ctx.transaction(async (tx) => {
      await loadDatabase(tx.db, manifest, migrations, folder, progress);
      progress('Restoring photos');
      await linkPhotos(join(folder, MEDIA), media);
      for (const photo of photos) await syncToDisk(join(media, photo));
      progress('Applying the ledger of deleted members');
      return reapplyDeletions(tx, await gatherDeletions(ctx.settings, ledger));
    });
    for (const photo of await photosIn(media))
      if (!photos.has(photo)) await rm(join(media, photo), { force: true });
    return `Restored ${describeContents(manifest)} from ${manifest.createdAt}, and erased ${erased} members who have left.`;
  });
}
