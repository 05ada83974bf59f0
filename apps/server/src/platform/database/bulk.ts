import { sql } from 'kysely';
import type { Db } from './tables';

const toSnakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Inserts any number of rows through one parameter. The first row's keys name the columns, and a value is
 * JSON or the column type's own text, such as `(1, 2, 3)` for a cube.
 */
export async function insertRows(db: Db, table: string, rows: object[]): Promise<void> {
  const keys = Object.keys(rows[0] ?? {});
  if (keys.length === 0) return;
  const names = keys.map(toSnakeCase);
  const records = rows.map((row) =>
    Object.fromEntries(keys.map((key, index) => [names[index], (row as Record<string, unknown>)[key]])),
  );
  const columns = sql.join(names.map((name) => sql.id(name)));
  await sql`
    insert into ${sql.id(table)} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(records)})`.execute(
    db,
  );
}
