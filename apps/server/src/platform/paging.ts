import { instant, PAGE_SIZE, recordId, type Page, type PageQuery } from '@community/domain/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from './errors';

/** The rows to read: those after the key `after` in the list's order, skipping `offset`. */
export interface Window<Key> {
  after: Key | null;
  offset: number;
  limit: number;
}

/** An item, with its place in the list's order. */
export interface Keyed<Item, Key> {
  item: Item;
  key: Key;
}

const cursorShape = z.tuple([z.int().min(2), z.unknown()]);

function decodeCursor<Key>(cursor: string, key: z.ZodType<Key>): [page: number, after: Key] {
  try {
    const [page, after] = cursorShape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return [page, key.parse(after)];
  } catch {
    throw invalid({ cursor: 'common.cursor' });
  }
}

/** Reads one page, by number or by cursor. The caller can read and forge a key, so it holds nothing private. */
export async function readPage<Item, Key>(
  query: PageQuery,
  key: z.ZodType<Key>,
  read: (window: Window<Key>) => Promise<Keyed<Item, Key>[]>,
): Promise<Page<Item>> {
  const [page, after] = query.cursor ? decodeCursor(query.cursor, key) : [query.page ?? 1, null];
  const rows = await read({ after, offset: query.cursor ? 0 : (page - 1) * PAGE_SIZE, limit: PAGE_SIZE + 1 });
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ item }) => item),
    page,
    pageSize: PAGE_SIZE,
    nextCursor: last ? Buffer.from(JSON.stringify([page + 1, last.key])).toString('base64url') : null,
  };
}

export const timeKey = z.tuple([instant, recordId]);
export type TimeKey = z.output<typeof timeKey>;

/** Columns by reference, such as `jobs.createdAt` and `jobs.id`. An index on the two serves the order. */
export interface TimeOrder {
  time: string;
  id: string;
  direction: 'asc' | 'desc';
}

/** Reads a window of a query in the order of a time column. */
export async function inTimeOrder<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: TimeOrder,
  { after, offset, limit }: Window<TimeKey>,
): Promise<Keyed<Row, TimeKey>[]> {
  const [time, id] = [sql.ref(order.time), sql.ref(order.id)];
  const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
  const rest = after
    ? query.where(sql<boolean>`(${time}, ${id}) ${beyond} (${after[0]}::timestamptz, ${after[1]}::uuid)`)
    : query;
  const rows = await rest
    .select([time.as('keyTime'), id.as('keyId')])
    .orderBy(time, order.direction)
    .orderBy(id, order.direction)
    .offset(offset)
    .limit(limit)
    .$castTo<{ keyTime: string; keyId: string }>()
    .execute();
  return (rows as { keyTime: string; keyId: string }[]).map(({ keyTime, keyId, ...item }) => ({
    item: item as Row,
    key: [keyTime, keyId],
  }));
}

/** One page of a query in the order of a time column. */
export function pageInTimeOrder<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: TimeOrder,
  page: PageQuery,
): Promise<Page<Row>> {
  return readPage(page, timeKey, (window) => inTimeOrder(query, order, window));
}
