import { access, constants, mkdir } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import type { Logger } from 'pino';
import { systemClock } from '#platform/clock';
import { createContext, type Context } from '#platform/context';
import { migrate } from '#platform/database/migrate';
import { openDatabase, type Database } from '#platform/database/open';
import { createLog } from '#platform/log';
import { createRealtime } from '#platform/realtime';
import type { Settings } from '#platform/settings';
import { features, migrations } from '../features';

const RELAY_WAIT_MS = 5000;

/** Names the setting to look at when the folder or the database server cannot be used. */
async function openChecked(settings: Settings, log: Logger): Promise<Database> {
  const blame =
    (setting: string) =>
    (error: NodeJS.ErrnoException): never => {
      throw new Error(`${setting}: ${error.message || error.code}`, { cause: error });
    };
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(settings.dataDir, constants.W_OK))
    .catch(blame('DATA_DIR'));
  const database = await openDatabase(settings, log);
  await database.pool?.query('select').catch(blame('DATABASE_URL'));
  return database;
}

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openMigrated(
  settings: Settings,
  log = createLog(settings.logLevel),
): Promise<Database> {
  const database = await openChecked(settings, log);
  try {
    await migrate(database.db, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** A context for work outside a server. Its signals reach the servers on the same PostgreSQL database. */
export function contextOf(settings: Settings, database: Database): { ctx: Context; close(): Promise<void> } {
  const log = createLog('warn', process.stderr);
  const realtime = createRealtime(database.pool, log);
  // The adapter lets go of its connection only if it was already listening.
  const listening = database.pool && new Promise((resolve) => realtime.onSignal('relayResumed', resolve));
  const publicUrl = (): string => settings.publicUrl ?? `http://127.0.0.1:${settings.port}`;
  return {
    ctx: createContext(database.db, { clock: systemClock, settings, log, realtime, features, publicUrl }),
    async close() {
      await Promise.race([listening, pause(RELAY_WAIT_MS, null, { ref: false })]);
      await realtime.io.sockets.adapter.close();
    },
  };
}

export async function withInstallation<Result>(
  settings: Settings,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const database = await openMigrated(settings);
  const { ctx, close } = contextOf(settings, database);
  return work(ctx).finally(() => close().then(database.close));
}
