import { sql, type Migration } from 'kysely';

/** A migration from SQL statements, each ending in a semicolon at the end of a line. */
export function sqlMigration(script: string): Migration {
  const statements = script.split(/;\s*$/m).filter((statement) => statement.trim());
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}
