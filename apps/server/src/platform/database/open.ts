import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type pg from 'pg';
import { connect, type DatabaseLog } from './connect';
import { openEmbedded } from './embedded/open-embedded';
import type { Db } from './tables';

export interface Database {
  db: Db;
  /** Null on the embedded database, which no second process can share. */
  pool: pg.Pool | null;
  close(): Promise<void>;
}

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 5000;

/** Opens PostgreSQL at `databaseUrl`, or without one the embedded database in `dataDir`. */
export async function openDatabase(
  { dataDir, databaseUrl }: { dataDir: string; databaseUrl?: string | null },
  log?: DatabaseLog,
): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir, log);
}

export function openPostgres(connectionString: string, log?: DatabaseLog): Database {
  const { db, pool } = connect(
    {
      connectionString,
      application_name: `community-network ${randomUUID()}`,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      idleTimeoutMillis: 5 * 60_000,
      keepAlive: true,
      // Compiling a query to machine code takes longer than any of ours runs.
      options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
    },
    log,
  );
  return { db, pool, close: () => drain(pool) };
}

/** An ending pool drops the queries that wait for a connection, such as a last signal to the other servers. */
async function drain(pool: pg.Pool): Promise<void> {
  do await pause(5);
  while (pool.waitingCount > 0);
  if (!pool.ending) await pool.end();
}
