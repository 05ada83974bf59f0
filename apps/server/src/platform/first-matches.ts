// PostgreSQL cannot tell how many rows have a word's prefix, and a wrong guess reads a whole table. So the plan is
// fixed here: a common word is found near the top of the list, and any other word is cheap in the word index.
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { inTimeOrder, type Keyed, type TimeKey, type TimeOrder, type Window } from './paging';
import { prefixQuery } from './text-search';

/** Rows read from the top, times the root of those wanted. It makes the worst cases of the two ways about equal. */
const TOP_ROWS = 400;

export interface Matching {
  /** A `tsquery`, such as `prefixQuery` gives, for the table's `words` column. */
  words?: RawBuilder<string | null>;
  /** The same condition as a GIN index answers it, where that index is not on `words` itself. */
  indexed?: RawBuilder<boolean>;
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

/**
 * What to match for a text typed, in a table with a GIN index on `word_prefixes(words)` and on an array of filter
 * columns. It skips through a common word's rows, where an index on `words` first gathers all that have the prefix.
 * `filters` names that array's columns in order, each with the value that the query asks of it, if any.
 */
export function startingWith(
  typed: string | null | undefined,
  filters: Record<string, string | null | undefined>,
): Pick<Matching, 'words' | 'indexed'> {
  if (!typed) return {};
  const words = prefixQuery(typed);
  const starts = sql<boolean>`word_prefixes(words) @@ (select replace(${words}::text, ':*', '')::tsquery)`;
  const [columns, values] = [Object.keys(filters).map(sql.ref), Object.values(filters).filter(Boolean)];
  const filed = sql<boolean>`${starts} and array[${sql.join(columns)}] @> ${values}::text[]`;
  return { words, indexed: values.length > 0 ? filed : starts };
}

/** The ids of the first `count` matches among the query's rows, and of any that tie with the last, as an array. */
export function firstMatches<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { id, keys, direction, bound }: IndexedOrder,
  { words, indexed, shown }: Matching,
  count: number,
): RawBuilder<string[]> {
  const name = sql.table(id.slice(0, id.indexOf('.')));
  const keyName = (at: number): string => `key${at}`;
  const byKeys = sql`order by ${sql.join(keys.map((_, at) => sql`${sql.ref(keyName(at))} ${sql.raw(direction)}`))}`;
  // A value behind `select` is unknown to the planner, which then favours the index that the query was written for.
  const first = (length: number): RawBuilder<unknown> =>
    sql`${byKeys} fetch first (select ${length}::int) rows with ties`;
  const pick = (
    ordered: RawBuilder<unknown>,
    wanted = shown,
    value: RawBuilder<unknown> = sql.ref(id),
  ): RawBuilder<string[]> =>
    sql`array(select ${value} from (${ordered}) ${name} where ${wanted} ${first(count)})`;

  const rows = query
    .clearSelect()
    .selectAll()
    .select(keys.map((key, at) => key.as(keyName(at))));
  const inOrder = sql`select * from ${bound ? rows.where(bound) : rows} ${name}`;
  if (!words) return pick(inOrder);

  const hasWords = sql<boolean>`words @@ (select ${words})`;
  const top = Math.ceil(TOP_ROWS * Math.sqrt(count));
  // The row after the top ones is picked as a null, which says that they did not settle the matter.
  const fromTop = pick(
    sql`select *, row_number() over () > ${top} as beyond from (${inOrder} ${first(top + 1)}) top ${byKeys}`,
    sql`case when beyond then true when ${hasWords} then ${shown} end`,
    sql`case when not beyond then ${sql.ref(id)} end`,
  );
  // `offset 0` keeps each step apart: find, sort, and only then ask what is shown.
  const byWord = pick(
    sql`select * from ${rows.where(indexed ?? hasWords).offset(0)} ${name} ${byKeys} offset 0`,
  );
  return sql`(
    select case when array_position(ids, null) is null then ids else ${byWord} end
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
