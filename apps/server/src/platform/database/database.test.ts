import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { openThrowawayDatabase } from '#testing/throwaway';
import { sqlMigration } from '../sql-migration';
import { insertRows } from './bulk';
import { migrate } from './migrate';
import { runPrepared } from './prepared';
import { isUnavailable } from './unavailable';

const migrations = {
  '0001': sqlMigration(
    'create table samples (id int primary key, the_day date, at timestamptz, doc jsonb, tags text[])',
  ),
};
const { db, close } = await openThrowawayDatabase(migrations);
afterAll(close);

it('gives dates, times, counts, JSON and arrays back as they went in', async () => {
  const row = {
    id: 1,
    theDay: '2026-03-29',
    at: '2026-03-29T01:02:03.100Z',
    doc: { snake_key: [1] },
    tags: ['a,"b', 'ঢাকা'],
  };
  await insertRows(db, 'samples', [row]);
  await sql`insert into samples values (2, ${row.theDay}, ${row.at}, ${JSON.stringify(row.doc)}, ${row.tags})`.execute(
    db,
  );
  const { rows } =
    await sql`select *, count(*) over () as total, array[the_day] as days from samples order by id`.execute(
      db,
    );
  expect(rows).toEqual([1, 2].map((id) => ({ ...row, id, total: 2, days: [row.theDay] })));
});

it('prepares a hot query once, inside the transaction that it is given', async () => {
  await db.transaction().execute(async (tx) => {
    await sql`insert into samples (id) values (3)`.execute(tx);
    const find = (id: number) =>
      runPrepared(tx, sql`select id as sample_id from samples where id = ${id}`.compile(tx));
    expect([await find(3), await find(4)]).toEqual([[{ sample_id: 3 }], []]);
    expect(
      (await sql`select from pg_prepared_statements where statement like '%as sample_id%'`.execute(tx)).rows,
    ).toHaveLength(1);
  });
});

it('applies migrations all or none, and refuses a database from a newer release', async () => {
  const more = { '0002': sqlMigration('create table halfway ()'), '0003': sqlMigration('not sql') };
  await expect(migrate(db, { ...migrations, ...more })).rejects.toThrow('Migration 0003 failed');
  await expect(sql`select from halfway`.execute(db)).rejects.toThrow('does not exist');
  await expect(migrate(db, {})).rejects.toThrow('A newer release');
});

it('tells a passing failure from a fault', async () => {
  const raise = (code: string) =>
    sql.raw(`do $$ begin raise ${code}; end $$`).execute(db).catch(isUnavailable);
  expect([
    await raise('disk_full'),
    await raise('deadlock_detected'),
    await raise('unique_violation'),
  ]).toEqual([true, true, false]);
});
