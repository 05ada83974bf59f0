import { copyEmbedded } from '#platform/database/embedded/open-embedded';
import { openDatabase } from '#platform/database/open';
import type { Settings } from '#platform/settings';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { performInServer } from './control';
import { contextOf } from './installation';
import type { Operation } from './operation';
import { confirm, progressLine } from './terminal';

export interface RestoreFlags {
  ledger?: string;
  overwrite?: boolean;
  withoutLedger?: boolean;
}

/** The server's part in a backup. Reading a copy elsewhere keeps its one connection free for members. */
export const copyOperation: Operation = {
  usage: 'copy-database <folder>',
  about: 'Copy the embedded database',
  run: (ctx, folder = '') => copyEmbedded(ctx.db, ctx.settings.dataDir, folder).then(() => 'Copied'),
};

export function runBackup(settings: Settings): Promise<string> {
  const progress = progressLine();
  const copyFromServer = async (folder: string): Promise<boolean> =>
    (await performInServer(settings, copyOperation, folder)) !== null;
  return backUp(settings, { progress, copyFromServer }).finally(progress.done);
}

export async function runRestore(settings: Settings, archive: string, flags: RestoreFlags): Promise<string> {
  const accepted = { overwrite: flags.overwrite, 'without-ledger': flags.withoutLedger };
  const progress = progressLine();
  const database = await openDatabase(settings);
  // No server may be running, so there is nobody to relay signals to.
  const { ctx } = contextOf(settings, { ...database, pool: null });
  return restore(ctx, archive, {
    ledger: flags.ledger,
    progress,
    confirm: async (risk, flag) => (accepted[flag] ? undefined : confirm(risk, flag)),
  })
    .finally(progress.done)
    .finally(database.close);
}
