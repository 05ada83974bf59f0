import { sql } from 'kysely';
import type { Db } from '#platform/database/tables';

export interface TableShape {
  name: string;
  /** Every column that can be written, with its SQL type. */
  types: Record<string, string>;
}

/** Bookkeeping that a restored installation starts afresh. The counters also hold network addresses. */
const NOT_ARCHIVED = ['migrations', 'limit_counters', 'socket_io_attachments', 'sweep_turns'];

/** Read from the database itself, so a new module's tables are archived without being listed anywhere. */
export async function readTables(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    select relname as name, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> all (${NOT_ARCHIVED})
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export async function holdsData(db: Db): Promise<boolean> {
  for (const { name } of await readTables(db)) {
    if ((await sql`select from ${sql.id(name)} limit 1`.execute(db)).rows.length > 0) return true;
  }
  return false;
}

/** Each process gives its connections a name of its own. */
export async function isUsedByOthers(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name like 'community-network %'
      and application_name <> current_setting('application_name')`.execute(db);
  return rows.length > 0;
}
