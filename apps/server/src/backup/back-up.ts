import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFolderIn } from '#platform/database/embedded/open-embedded';
import { openDatabase } from '#platform/database/open';
import { appendToLedger } from '#platform/ledger';
import type { Settings } from '#platform/settings';
import { pack, prune } from './archives';
import { dumpDatabase } from './dump';
import { linkPhotos, photosIn, withWorkFolder } from './files';
import { describeContents, MEDIA, type Progress } from './format';

export interface BackupOptions {
  progress: Progress;
  /** Has the server that holds the embedded database copy it into a folder. False if none is running. */
  copyFromServer(folder: string): Promise<boolean>;
}

/** Archives the data and photos as of one instant, prunes old archives, and gives a summary. */
export async function backUp(
  settings: Settings,
  { progress, copyFromServer }: BackupOptions,
): Promise<string> {
  const { dataDir, databaseUrl, backupDir } = settings;
  if (!databaseUrl && !existsSync(databaseFolderIn(dataDir)))
    throw new Error(`DATA_DIR: there is no database in ${dataDir}.`);

  return withWorkFolder(dataDir, async (folder) => {
    const now = new Date();
    // Linked before and after the instant, so that photos deleted or added around it are all there.
    const holdPhotos = (): Promise<void> => linkPhotos(join(dataDir, MEDIA), join(folder, MEDIA));
    progress('Taking a snapshot');
    await holdPhotos();
    const copied = !databaseUrl && (await copyFromServer(folder));
    if (copied) await holdPhotos();
    const database = await openDatabase({ databaseUrl, dataDir: copied ? folder : dataDir });
    const contents = await dumpDatabase(
      database.db,
      folder,
      progress,
      copied ? undefined : holdPhotos,
    ).finally(database.close);

    const photos = (await photosIn(join(folder, MEDIA))).length;
    const manifest = { format: 1 as const, createdAt: now.toISOString(), ...contents, photos };
    await appendToLedger(settings);
    const archive = await pack(folder, manifest, backupDir, progress);
    // An archive of a database emptied by mistake must not push out the ones that can undo it.
    const pruned = contents.tables.some(({ rows }) => rows > 0) ? await prune(backupDir, now) : 0;
    return `Saved ${describeContents(manifest)}, and removed ${pruned} old archives:\n${archive}`;
  });
}
