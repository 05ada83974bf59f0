import { constants, cp, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { sql } from 'kysely';
import { connect, type DatabaseLog } from '../connect';
import type { Database } from '../open';
import type { Db } from '../tables';
import { startEngine } from './engine';
import { lockDataDir } from './lock';
import { scheduleUpkeep } from './upkeep';

export const databaseFolderIn = (dataDir: string): string => resolve(dataDir, 'database');

/** Copies an open database into another data folder. Holding its one connection keeps the files still. */
export function copyEmbedded(db: Db, dataDir: string, to: string): Promise<void> {
  return db.connection().execute(async (only) => {
    await sql`checkpoint`.execute(only);
    await cp(databaseFolderIn(dataDir), databaseFolderIn(to), {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
  });
}

/** Opens the durable embedded database in `dataDir`, creating it on first use. */
export async function openEmbedded(dataDir: string, log?: DatabaseLog): Promise<Database> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const unlock = await lockDataDir(dataDir);
  const engine = await startEngine({ folder: databaseFolderIn(dataDir) }, (error) =>
    log?.warn({ reason: error.message }, 'The embedded database stopped'),
  ).catch(async (error: unknown) => {
    await unlock();
    throw error;
  });
  const { db, pool } = connect(engine.poolConfig, log);
  const stopUpkeep = scheduleUpkeep(db, log);

  async function close(): Promise<void> {
    await stopUpkeep();
    await pool.end();
    await engine.stop();
    await unlock();
  }

  let closing: Promise<void> | undefined;
  return { db, pool: null, close: () => (closing ??= close()) };
}
