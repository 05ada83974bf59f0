import { sql, type Migration } from 'kysely';
import type { Db } from './tables';

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

async function applyPending(tx: Db, migrations: Record<string, Migration>): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(tx);
  await sql`create table if not exists migrations (name text primary key)`.execute(tx);
  const applied = await appliedMigrations(tx);
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown)
    throw new Error(`A newer release has used this database (${unknown}). Upgrade, or restore a backup.`);

  for (const name of Object.keys(migrations).sort()) {
    if (applied.includes(name)) continue;
    await migrations[name]?.up(tx).catch((error: Error) => {
      throw new Error(`Migration ${name} failed: ${error.message}`, { cause: error });
    });
    await sql`insert into migrations values (${name})`.execute(tx);
  }
}

/**
 * Applies the migrations that have not run, in the order of their names, all or none. Servers that start
 * together take turns. Unlike Kysely's Migrator, it can join a transaction, which a restore needs.
 */
export function migrate(db: Db, migrations: Record<string, Migration>): Promise<void> {
  return db.isTransaction
    ? applyPending(db, migrations)
    : db.transaction().execute((tx) => applyPending(tx, migrations));
}
