import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { Migration } from 'kysely';
import pg from 'pg';
import { connect } from '#platform/database/connect';
import { startEngine } from '#platform/database/embedded/engine';
import { migrate } from '#platform/database/migrate';
import { openPostgres, type Database } from '#platform/database/open';

/** Kept with the installed packages, so that installing another PGlite discards it. */
const BLANK_IMAGE = fileURLToPath(
  new URL('../../../node_modules/.cache/blank-database.tar', import.meta.url),
);

async function runOnce(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runOnce(serverUrl, `drop database if exists ${name} with (force)`) };
}

async function openOnPostgres(serverUrl: string): Promise<Database> {
  const { url, drop } = await createPostgresDatabase(serverUrl);
  const database = openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}

async function openInMemory(): Promise<Database> {
  const engine = await startEngine({ image: BLANK_IMAGE });
  const { db, pool } = connect(engine.poolConfig);
  return { db, pool: null, close: async () => (pool.ending ? undefined : pool.end().then(engine.stop)) };
}

/** A migrated database that is gone once closed: on TEST_DATABASE_URL's server if set, else in memory. */
export async function openThrowawayDatabase(migrations: Record<string, Migration>): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const database = await (serverUrl ? openOnPostgres(serverUrl) : openInMemory());
  await migrate(database.db, migrations).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  return database;
}
