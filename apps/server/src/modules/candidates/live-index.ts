// SQL cannot score tens of thousands of matches in a few milliseconds, so each server keeps their traits in memory.
// The index only proposes an order. What may be shown is asked of the database for every page.
import { HOUR_MS } from '@community/domain/core';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { TraitIndex, type IndexRow } from './trait-index';

export interface IndexSource {
  /** Selects an `IndexRow` for each row that takes part. */
  rows: RawBuilder<IndexRow>;
  /** Carries the id of a row that was saved or deleted. */
  signal: 'jobChanged' | 'seekerChanged';
}

/** Gives the index with every change that this server has heard of. */
export type LiveIndex<Facts> = () => Promise<TraitIndex<Facts>>;

const BATCH = 2000;
/** A fresh copy sheds expired jobs and used slots. */
const COPY_LIFE_MS = HOUR_MS;

interface Copy<Facts> {
  madeAt: number;
  changed: Set<string>;
  ready: Promise<TraitIndex<Facts>>;
}

/** In batches, so that other calls go on meanwhile, and oldest first, so that equal scores need little sorting. */
async function load<Facts>({ db }: Context, source: IndexSource): Promise<TraitIndex<Facts>> {
  const index = new TraitIndex<Facts>();
  let last: IndexRow | undefined;
  do {
    const rest = last ? sql`(created_at, id) > (${last.createdAt}, ${last.id})` : sql`true`;
    const { rows } = await sql<IndexRow>`
      select * from (${source.rows}) source where ${rest} order by created_at, id limit ${BATCH}`.execute(db);
    for (const row of rows) index.put(row);
    last = rows[BATCH - 1];
  } while (last);
  return index;
}

/** Each update waits for the one before, so an older reading never lands on a newer one. */
function catchUp<Facts>({ db }: Context, source: IndexSource, copy: Copy<Facts>): void {
  const ids = [...copy.changed];
  if (ids.length === 0) return;
  copy.changed.clear();
  copy.ready = copy.ready.then(async (index) => {
    const { rows } =
      await sql<IndexRow>`select * from (${source.rows}) source where id = any (${ids})`.execute(db);
    for (const id of ids) index.remove(id);
    for (const row of rows) index.put(row);
    return index;
  });
}

/** Nothing is loaded until the first call. An old copy goes on serving while the next one loads. */
export function liveIndex<Facts>(ctx: Context, source: IndexSource): LiveIndex<Facts> {
  let current: Copy<Facts> | undefined;
  let next: Copy<Facts> | undefined;
  const now = (): number => ctx.clock.now().getTime();
  const newCopy = (): Copy<Facts> => ({ madeAt: now(), changed: new Set(), ready: load(ctx, source) });
  async function renew(): Promise<void> {
    const copy = (next = newCopy());
    try {
      await copy.ready;
      if (next === copy) current = copy;
    } catch (err) {
      ctx.log.warn({ err }, 'The ranking index was not renewed');
    }
    if (next === copy) next = undefined;
  }
  ctx.realtime.onSignal(source.signal, (id) => [current, next].forEach((copy) => copy?.changed.add(id)));
  ctx.realtime.onSignal('relayResumed', () => (current = next = undefined));

  return async () => {
    const copy = (current ??= newCopy());
    if (!next && now() - copy.madeAt > COPY_LIFE_MS) void renew();
    catchUp(ctx, source, copy);
    try {
      return await copy.ready;
    } catch (error) {
      if (current === copy) current = undefined;
      throw error;
    }
  };
}
