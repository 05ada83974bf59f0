import { Migrator, type Migration } from 'kysely';
import type { Db } from './tables';

/**
 * Applies the migrations that have not run, in the order of their names and in one transaction.
 * Kysely holds an advisory lock meanwhile, so servers that start together apply each one once.
 */
export async function migrate(db: Db, migrations: Record<string, Migration>): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  });
  const { error, results } = await migrator.migrateToLatest();
  if (!error) return;
  const failed = results?.find((result) => result.status === 'Error');
  const subject = failed ? `Migration ${failed.migrationName} failed` : 'The database could not be migrated';
  throw new Error(`${subject}: ${error instanceof Error ? error.message : String(error)}`, { cause: error });
}
