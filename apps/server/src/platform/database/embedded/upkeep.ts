import { sql } from 'kysely';
import type { DatabaseLog } from '../connect';
import type { Db } from '../tables';

const EVERY_MS = 60_000;

/**
 * The embedded engine has no background processes: nothing else would reclaim dead rows, refresh the
 * planner's statistics or recycle the write-ahead log. Tables go one at a time, so calls get in between.
 */
export async function tidyUp(db: Db): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select s.relname as name from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where greatest(s.n_mod_since_analyze, s.n_dead_tup) > 50 + 0.1 * c.reltuples
      or (c.reltuples < 0 and pg_relation_size(c.oid) > 65536)`.execute(db);
  for (const { name } of rows) await sql`vacuum analyze ${sql.id(name)}`.execute(db);
  await sql`checkpoint`.execute(db);
}

/** Tidies up every minute, until the returned function is called. */
export function scheduleUpkeep(db: Db, log?: DatabaseLog): () => Promise<void> {
  let current: Promise<void> | null = null;
  const timer = setInterval(() => {
    current ??= tidyUp(db)
      .catch((error: Error) => log?.warn({ reason: error.message }, 'Database upkeep failed'))
      .finally(() => (current = null));
  }, EVERY_MS).unref();
  return async () => {
    clearInterval(timer);
    await current;
  };
}
