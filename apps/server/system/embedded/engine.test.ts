import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { connect } from '#platform/database/connect';
import { startEngine } from '#platform/database/embedded/engine';
import { tidyUp } from '#platform/database/embedded/upkeep';

const home = await mkdtemp(join(tmpdir(), 'community-engine-'));
const engine = await startEngine({ folder: join(home, 'database') });
const { db, pool } = connect(engine.poolConfig);
await sql`create table numbers (value int)`.execute(db);
afterAll(async () => {
  await pool.end().then(engine.stop);
  await rm(home, { recursive: true });
});

it('flushes each commit to the disk before it answers', async () => {
  for (const value of [1, 2, 3]) {
    const before = engine.syncCount();
    await sql`insert into numbers values (${value})`.execute(db);
    expect(engine.syncCount()).toBeGreaterThan(before);
  }
});

it('leaves the event loop free during a query', async () => {
  let turns = 0;
  const timer = setInterval(() => (turns += 1), 1);
  await sql`select count(*) from generate_series(1, 1000000)`.execute(db);
  clearInterval(timer);
  expect(turns).toBeGreaterThan(1);
});

it("keeps the planner's statistics up with a growing table", async () => {
  await sql`truncate numbers`.execute(db);
  for (const total of [5000, 10_000]) {
    await sql`insert into numbers select generate_series(1, 5000)`.execute(db);
    await tidyUp(db);
    const { rows } = await sql`select reltuples from pg_class where relname = 'numbers'`.execute(db);
    expect(rows).toEqual([{ reltuples: total }]);
  }
});

it('lets no new connection inherit an open transaction', async () => {
  const dropped = await pool.connect();
  await dropped.query('begin; insert into numbers values (-1)');
  dropped.release(true);
  expect((await sql`select from numbers where value = -1`.execute(db)).rows).toEqual([]);
});
