import { sql } from 'kysely';
import type { Context } from '#platform/context';
import type { Json } from './client';

export interface StoredRow {
  table: string;
  /** The row as JSON text, under its columns' own names. */
  text: string;
  values: Json;
}

/** Every row of every table, whichever module made it. */
export async function readEveryRow({ db }: Context): Promise<StoredRow[]> {
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`.execute(db);
  const selects = tables.rows.map(
    ({ name }) =>
      sql`select ${sql.lit(name)} as "table", to_json(stored)::text as text from ${sql.table(name)} stored`,
  );
  const { rows } = await sql<Omit<StoredRow, 'values'>>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map((row) => ({ ...row, values: JSON.parse(row.text) }));
}
