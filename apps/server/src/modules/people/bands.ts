// Results come band by band: by how well the text matches or, around a point, first those with a
// distance and then the rest of the city. Within a band they are ordered by distance and id.
import { circleOf, type Circle, type SharedFilters } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { chordOf, cityOf, onSphere } from '#modules/finder';
import { notBlocked } from '#modules/members';
import type { Context } from '#platform/context';
import type { Viewer } from '#platform/viewer';
import { coded, filterConditions, textConditions } from './conditions';

/** A common word fills a page within this many members. A rarer one is left to the index of terms. */
const SCANNED = 3000;

export interface Band {
  where: RawBuilder<unknown>;
  circle?: Circle;
}

export interface Match {
  id: string;
  chord: number;
}

function having(conditions: (string | undefined)[]): RawBuilder<unknown> {
  const query = conditions.filter(Boolean).join(' & ');
  return query ? sql`terms @@ ${query}::tsquery` : sql`true`;
}

export async function bandsOf(ctx: Context, viewer: Viewer, filters: SharedFilters): Promise<Band[]> {
  const circle = circleOf(filters);
  const cityKey = cityOf(viewer, filters, circle);
  const inCity = cityKey ? coded('city', cityKey) : undefined;
  const asked = filterConditions(filters);
  const ways = filters.q ? await textConditions(ctx, filters.q) : [undefined];
  if (circle) {
    const near = { where: having([...asked, ways.at(-1)]), circle };
    const unplaced = { where: sql`place is null and ${having([...asked, ways.at(-1), inCity])}` };
    return inCity ? [near, unplaced] : [near];
  }
  return ways.map((way, at) => {
    const better = ways[at - 1];
    const where = having([...asked, inCity, way]);
    return { where: better ? sql`${where} and not ${having([better])}` : where };
  });
}

async function readInOrder(
  ctx: Context,
  where: RawBuilder<unknown>,
  after: Match | null,
  count: number,
): Promise<Match[]> {
  const rest = after ? sql`member_id > ${after.id}::uuid` : sql`true`;
  const { rows: early } = await sql<Match>`
    select member_id as id, 0 as chord
    from (select * from people where ${rest} order by member_id limit ${SCANNED}) next
    where ${where} order by member_id limit ${count}`.execute(ctx.db);
  if (early.length === count) return early;
  const { rows } = await sql<Match>`
    with matched as materialized (select member_id from people where ${where})
    select member_id as id, 0 as chord from matched where ${rest}
    order by member_id limit ${count}`.execute(ctx.db);
  return rows;
}

async function readNearest(
  ctx: Context,
  where: RawBuilder<unknown>,
  { centre, radiusKm }: Circle,
  after: Match | null,
  count: number,
): Promise<Match[]> {
  const [middle, reach] = [sql`${onSphere(centre)}::cube`, sql`${chordOf(radiusKm)}::float8`];
  const rest = after ? sql`(chord, id) > (${after.chord}::float8, ${after.id}::uuid)` : sql`true`;
  const { rows } = await sql<Match>`
    select * from (
      select member_id as id, cube_distance(place, ${middle}) as chord from people
      where place <@ cube_enlarge(${middle}, ${reach}, 3) and ${where}) boxed
    where chord <= ${reach} and ${rest} order by chord, id limit ${count}`.execute(ctx.db);
  return rows;
}

/** The first matches of a band after `after`, leaving out blocked members. */
export function readBand(
  ctx: Context,
  viewerId: string,
  band: Band,
  after: Match | null,
  count: number,
): Promise<Match[]> {
  const where = sql`${band.where} and ${notBlocked(viewerId, 'memberId')}`;
  return band.circle
    ? readNearest(ctx, where, band.circle, after, count)
    : readInOrder(ctx, where, after, count);
}
