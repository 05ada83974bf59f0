import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { sql, type Migration, type RawBuilder } from 'kysely';
import { migrate } from '#platform/database/migrate';
import type { Db } from '#platform/database/tables';
import { readTables, type TableShape } from './catalog';
import { tableFile, type Contents, type Progress } from './format';

const CHUNK_BYTES = 1024 * 1024;

async function emptySchema(tx: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(tx);
  const schema = sql.id(rows[0]?.name ?? 'public');
  await sql`drop schema if exists ${schema} cascade; create schema ${schema}`.execute(tx);
}

/**
 * Drops the foreign keys and plain indexes, and gives the statements that bring them back. Tables can then
 * be filled in any order, and checking and indexing them whole is several times faster than row by row.
 */
async function liftKeysAndIndexes(tx: Db): Promise<RawBuilder<unknown>[]> {
  const { rows } = await sql<{ lift: string; replace: string; stage: number }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as replace,
      2 as stage
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid), 1
    from pg_index join pg_class on pg_class.oid = indexrelid
    where relnamespace = current_schema()::regnamespace and not indisunique and not indisexclusion
    order by stage`.execute(tx);
  for (const { lift } of rows) await sql.raw(lift).execute(tx);
  return rows.map(({ replace }) => sql.raw(replace));
}

async function loadTable(
  tx: Db,
  table: Contents['tables'][number],
  shape: TableShape | undefined,
  folder: string,
  progress: Progress,
): Promise<void> {
  const values = table.columns.map((column, index) => {
    const type = shape?.types[column];
    if (!type) throw new Error(`This release has no place for the archive's ${table.name}.${column}.`);
    return sql`(line ->> ${sql.lit(index)})::${sql.raw(type)}`;
  });
  const columns = sql.join(table.columns.map((column) => sql.id(column)));
  let [count, unfinished] = [0, ''];

  async function insert(chunks: AsyncIterable<string>): Promise<void> {
    for await (const chunk of chunks) {
      const lines = (unfinished + chunk).split('\n');
      unfinished = lines.pop() ?? '';
      await sql`
        insert into ${sql.id(table.name)} (${columns}) overriding system value
        select ${sql.join(values)} from jsonb_array_elements(${`[${lines.join()}]`}::jsonb) as line`.execute(
        tx,
      );
      count += lines.length;
      progress(
        `Restoring ${table.name}: ${count.toLocaleString('en')} of ${table.rows.toLocaleString('en')} rows`,
      );
    }
  }

  // A migration may have put rows here, and the archive has those too.
  await sql`truncate ${sql.id(table.name)}`.execute(tx);
  const file = createReadStream(tableFile(folder, table.name), { highWaterMark: CHUNK_BYTES / 4 });
  await pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }).setEncoding('utf8'), insert);
  if (count !== table.rows)
    throw new Error(`The archive is damaged: ${table.name} has ${count} of its ${table.rows} rows.`);
}

/** Replaces everything in the database: builds the tables as the archive knew them, fills them, then upgrades. */
export async function loadDatabase(
  tx: Db,
  contents: Contents,
  migrations: Record<string, Migration>,
  folder: string,
  progress: Progress,
): Promise<void> {
  await emptySchema(tx);
  await migrate(
    tx,
    Object.fromEntries(Object.entries(migrations).filter(([name]) => contents.migrations.includes(name))),
  );
  const shapes = await readTables(tx);
  const lifted = await liftKeysAndIndexes(tx);
  for (const table of contents.tables) {
    await loadTable(
      tx,
      table,
      shapes.find(({ name }) => name === table.name),
      folder,
      progress,
    );
  }
  for (const { name, value } of contents.sequences)
    await sql`select setval(quote_ident(${name}), ${value})`.execute(tx);
  for (const [index, statement] of lifted.entries()) {
    progress(`Building indexes and checking keys: ${index + 1} of ${lifted.length}`);
    await statement.execute(tx);
  }
  await migrate(tx, migrations);
  await sql`analyze ${sql.join((await readTables(tx)).map(({ name }) => sql.id(name)))}`.execute(tx);
}
