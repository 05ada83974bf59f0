// PostgreSQL cannot tell how many rows have a word's prefix, and a wrong guess reads a whole table. So the plan is
// fixed here: a common word is found near the top of the list, and any other word is cheap in the word index.
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { inTimeOrder, type Keyed, type TimeKey, type TimeOrder, type Window } from './paging';

/** Rows read from the top, times the root of those wanted. It makes the worst cases of the two ways about equal. */
const TOP_ROWS = 400;

export interface Matching {
  /** A `tsquery`, such as `prefixQuery` gives, for the table's `words` column, which has a GIN index. */
  words?: RawBuilder<string | null>;
  /** A costly condition, such as `visibleTo`. It is asked of as few rows as will fill the page. */
  shown: RawBuilder<boolean>;
}

export interface IndexedOrder {
  /** The id column, by reference: `events.id`. */
  id: string;
  keys: RawBuilder<unknown>[];
  direction: 'asc' | 'desc';
  /** Follows from the filters, and lets the order's index stop early. */
  bound?: RawBuilder<boolean>;
}

/** The ids of the first `count` matches among the query's rows, and of any that tie with the last, as an array. */
export function firstMatches<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { id, keys, direction, bound }: IndexedOrder,
  { words, shown }: Matching,
  count: number,
): RawBuilder<string[]> {
  const name = sql.table(id.slice(0, id.indexOf('.')));
  const keyName = (at: number): string => `key${at}`;
  const byKeys = sql`order by ${sql.join(keys.map((_, at) => sql`${sql.ref(keyName(at))} ${sql.raw(direction)}`))}`;
  // A value behind `select` is unknown to the planner, which then favours the index that the query was written for.
  const first = (length: number): RawBuilder<unknown> =>
    sql`${byKeys} fetch first (select ${length}::int) rows with ties`;
  const wantedOf = (ordered: RawBuilder<unknown>, wanted: RawBuilder<boolean>): RawBuilder<string[]> =>
    sql`array(select ${sql.ref(id)} from (${ordered}) ${name} where ${wanted} ${first(count)})`;

  const rows = query
    .clearSelect()
    .selectAll()
    .select(keys.map((key, at) => key.as(keyName(at))));
  const inOrder = sql`select * from ${bound ? rows.where(bound) : rows} ${name}`;
  if (!words) return wantedOf(inOrder, shown);

  const hasWords = sql<boolean>`words @@ (select ${words})`;
  const top = Math.ceil(TOP_ROWS * Math.sqrt(count));
  const fromTop = wantedOf(sql`${inOrder} ${first(top)}`, sql`case when ${hasWords} then ${shown} end`);
  // `offset 0` keeps each step apart: find, sort, and only then ask what is shown.
  const byWord = wantedOf(sql`select * from ${rows.where(hasWords).offset(0)} ${name} ${byKeys} offset 0`, shown);
  return sql`(
    select case when cardinality(ids) >= ${count} then ids
      when (select 1 from (${inOrder} ${first(top + 1)}) longer offset ${top} limit 1) is null then ids
      else ${byWord} end
    from (select ${fromTop} as ids offset 0) early)`;
}

/** `inTimeOrder` for a list that can be searched by word. The query holds the filters that are cheap to ask. */
export function matchesInTimeOrder<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: TimeOrder,
  matching: Matching,
  { after, offset, limit }: Window<TimeKey>,
): Promise<Keyed<Row, TimeKey>[]> {
  const keys = [sql.ref(order.time), sql.ref(order.id)];
  const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
  const rest = after ? query.where(sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(after)})`) : query;
  const ids = firstMatches(rest, { ...order, keys }, matching, offset + limit);
  const page = query.clearWhere().where(sql<boolean>`${sql.ref(order.id)} = any ((${ids})[${offset + 1}:])`);
  return inTimeOrder(page, order, { after: null, offset: 0, limit });
}
