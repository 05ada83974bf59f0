import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { appliedMigrations } from '#platform/database/migrate';
import type { Db } from '#platform/database/tables';
import { readTables } from './catalog';
import { tableFile, TABLES, type Contents, type Progress } from './format';

const ROWS_AT_A_TIME = 2000;

async function dumpTable(
  snapshot: Db,
  name: string,
  columns: string[],
  folder: string,
  progress: Progress,
): Promise<number> {
  const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
  await sql`declare dump no scroll cursor for select to_json(array[${values}])::text as line from ${sql.id(name)}`.execute(
    snapshot,
  );
  let count = 0;
  async function* batches(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_AT_A_TIME)} from dump`.execute(
        snapshot,
      );
      if (rows.length === 0) return;
      count += rows.length;
      progress(`Reading ${name}: ${count.toLocaleString('en')} rows`);
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  await pipeline(batches, createGzip({ level: 3 }), createWriteStream(tableFile(folder, name)));
  await sql`close dump`.execute(snapshot);
  return count;
}

/** Writes every table as of one instant. `onceFixed` runs just after that instant, before the long part. */
export function dumpDatabase(
  db: Db,
  folder: string,
  progress: Progress,
  onceFixed?: () => Promise<void>,
): Promise<Contents> {
  const reading = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return reading.execute(async (snapshot) => {
    const shapes = await readTables(snapshot);
    if (shapes.length === 0) throw new Error('The database is empty. Check DATA_DIR and DATABASE_URL.');
    await onceFixed?.();
    await mkdir(join(folder, TABLES));
    const tables: Contents['tables'] = [];
    for (const { name, types } of shapes) {
      const columns = Object.keys(types);
      tables.push({ name, columns, rows: await dumpTable(snapshot, name, columns, folder, progress) });
    }
    const sequences = await sql<Contents['sequences'][number]>`
      select sequencename as name, last_value as value from pg_sequences
      where schemaname = current_schema() and last_value is not null`.execute(snapshot);
    return { migrations: await appliedMigrations(snapshot), tables, sequences: sequences.rows };
  });
}
