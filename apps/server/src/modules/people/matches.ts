// A band is read in whichever way suits its size, which the planner cannot guess from a tsquery.
// A very large one fills a page from the next few members. A small one is fetched whole through the
// index of terms. One too large for that is dense enough to find by walking on in order.
import { sql, type RawBuilder } from 'kysely';
import { chordOf, onSphere } from '#modules/finder';
import { notBlocked } from '#modules/members';
import type { Context } from '#platform/context';
import { runPrepared } from '#platform/database/prepared';
import type { Band } from './bands';
import { NOBODY } from './tsquery';

/** How many members the first way reads, and the second at most. */
const SIZES = { glanced: 400, fetched: 3000 };

export interface Match {
  id: string;
  chord: number;
}

type Sql = RawBuilder<unknown>;

interface Order {
  chord: Sql;
  /** The order that an index gives. It leaves those at one distance unsorted. */
  by: Sql;
  /** A condition for that index, which holds for everyone still to come. */
  ahead: Sql;
  /** The same, exactly. */
  isRest: Sql;
}

const START: Match = { id: '00000000-0000-0000-0000-000000000000', chord: -1 };

function orderOf({ circle }: Band, after: Match): Order {
  if (!circle) {
    const ahead = sql`member_id > ${after.id}::uuid`;
    return { chord: sql`0`, by: sql`member_id`, ahead, isRest: ahead };
  }
  const [middle, reach] = [sql`${onSphere(circle.centre)}::cube`, sql`${chordOf(circle.radiusKm)}::float8`];
  const chord = sql`(place <-> ${middle})`;
  const isRest = sql`${chord} <= ${reach} and (${chord}, member_id) > (${after.chord}::float8, ${after.id}::uuid)`;
  return {
    chord,
    by: sql`chord`,
    ahead: sql`place <@ cube_enlarge(${middle}, ${reach}, 3) and ${isRest}`,
    isRest,
  };
}

/** The first matches of a band after `after`, leaving out blocked members. */
export async function readBand(
  ctx: Context,
  viewerId: string,
  band: Band,
  after: Match | null,
  count: number,
  sizes = SIZES,
): Promise<Match[]> {
  if (band.wanted === NOBODY) return [];
  const { chord, by, ahead, isRest } = orderOf(band, after ?? START);
  const isLeft = sql`not terms @@ ${band.except}::tsquery and ${notBlocked(viewerId, 'member_id')}`;
  // As a function, the match is kept from the index. As a subquery, its size is kept from the planner.
  const isMatch = sql`ts_match_vq(terms, ${band.wanted}::tsquery) and ${isLeft}`;
  const isIndexed = sql`terms @@ (select ${band.wanted}::tsquery) and ${isLeft}`;
  const everyone = sql`(select member_id, terms, ${chord} as chord from people where ${ahead}) everyone`;
  const next = (rows: number, from: Sql, where = sql`true`): Sql => sql`(
    select * from ${from} where ${where} order by ${by} fetch first (${rows}::int) rows with ties) next`;
  const first = (rows: Sql): Promise<Match[]> =>
    runPrepared(ctx.db, sql`${rows} order by chord, id limit ${count}`.compile(ctx.db));
  const glance = (rows: number): Promise<Match[]> =>
    first(sql`select member_id as id, chord from ${next(count, next(rows, everyone), isMatch)}`);

  let glanced = await glance(sizes.glanced);
  // Two matches hint at how far to look for the rest.
  if (glanced.length >= 2 && glanced.length < count)
    glanced = await glance(Math.ceil((2 * sizes.glanced * count) / glanced.length));
  if (glanced.length === count) return glanced;
  const isLarge = sql`(select count(*) = ${sql.lit(sizes.fetched)} from fetched)`;
  return first(sql`
    with matched as materialized (select member_id, place from people where ${isIndexed}),
      fetched as (select * from matched limit ${sql.lit(sizes.fetched)})
    select member_id as id, ${chord} as chord from fetched where not ${isLarge} and ${isRest}
    union all
    select member_id, chord from ${next(count, everyone, isMatch)} where ${isLarge}`);
}
