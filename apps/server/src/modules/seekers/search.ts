import { recordId, todayIn } from '@community/domain/core';
import { circleOf, type Circle } from '@community/domain/search';
import {
  candidate,
  candidateFilters,
  type Candidate,
  type CandidateFilters,
} from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { chordOf, onSphere } from '#modules/finder';
import { visibleTo } from '#modules/members';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import { firstMatches, type IndexedOrder, type Matching } from '#platform/first-matches';
import { timeKey, type Keyed, type Window } from '#platform/paging';
import { typedWords } from '#platform/text-search';
import type { Viewer } from '#platform/viewer';
import { candidatesFor } from './public-view';
import { tagsWanted } from './terms';
import { wantedWords } from './wanted-words';

/** The chord of the unit sphere to her rounded point, and her id. */
const distanceKey = z.tuple([z.number().min(0).max(2), recordId]);
const key = z.union([timeKey, distanceKey]);
type Key = z.output<typeof key>;
const item = candidate.extend({ type: z.literal('seekers') });

type Condition = RawBuilder<boolean>;
const allHold = (conditions: (Condition | false | '' | null | undefined)[]): Condition =>
  sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;

/** Tags pool the words of all her entries, so this checks that a single entry holds those asked for. */
function inOneEntry(
  table: 'education' | 'work',
  name: string,
  batchYear?: number | null,
): RawBuilder<boolean> {
  const column = sql.ref(table === 'work' ? 'entry.companyKey' : 'entry.instituteKey');
  const asInitials = (word: string): string | null =>
    /^[a-z]{2,8}$/.test(word) ? `\\m${[...word].join('.*\\m')}` : null;
  const checks = typedWords(name).map(
    (word) => sql`and (strpos(${column}, ${word}) > 0 or ${column} ~ ${asInitials(word)})`,
  );
  if (batchYear != null) checks.push(sql`and entry.batch_year = ${batchYear}`);
  return sql`(select count(*) > 0 from ${sql.table(table)} entry
    where entry.member_id = seekers.member_id ${sql.join(checks, sql` `)})`;
}

/** The tags narrow the search, and `shown` settles what they cannot. Someone whose first day has come is available now. */
function matchingOf(ctx: Context, viewer: Viewer, filters: CandidateFilters): Matching {
  const { q, experience, availability, institute, batchYear, workplace } = filters;
  const today = todayIn(viewer.timeZone, ctx.clock.now());
  return {
    words: wantedWords(q, tagsWanted(filters, viewer.country)),
    shown: allHold([
      experience != null && sql`experience_years >= ${experience}`,
      availability &&
        sql`case when available_from <= ${today} then 'now' else availability end = ${availability}`,
      institute && inOneEntry('education', institute, batchYear),
      workplace && inOneEntry('work', workplace),
      visibleTo(viewer.id, 'seekers.memberId'),
    ]),
  };
}

/** An order that an index serves, with the rows that it still has to give after the cursor. */
interface Order extends Omit<IndexedOrder, 'id'> {
  first: RawBuilder<string | number>;
  rest: Condition;
}

function newestFirst(after: Key | null): Order {
  const last = timeKey.safeParse(after).data;
  const first = sql<string>`seekers.created_at`;
  const rest = last ? sql<boolean>`(${first}, member_id) < (${sql.join(last)})` : sql<boolean>`true`;
  return { first, rest, keys: [first, sql`member_id`], direction: 'desc' };
}

function nearestFirst({ centre, radiusKm }: Circle, after: Key | null): Order {
  const last = distanceKey.safeParse(after).data;
  const [middle, reach] = [sql`${onSphere(centre)}::cube`, sql`${chordOf(radiusKm)}::float8`];
  const first = sql<number>`(place <-> ${middle})`;
  const rest = allHold([sql`${first} <= ${reach}`, last && sql`(${first}, member_id) > (${sql.join(last)})`]);
  return {
    first,
    rest,
    keys: [first],
    direction: 'asc',
    bound: sql`place <@ cube_enlarge(${middle}, ${reach}, 3)`,
  };
}

async function findSeekers(
  ctx: Context,
  viewer: Viewer,
  filters: CandidateFilters,
  { after, offset, limit }: Window<Key>,
): Promise<Keyed<Candidate, Key>[]> {
  const circle = circleOf(filters);
  const order = circle ? nearestFirst(circle, after) : newestFirst(after);
  const seekers = ctx.db.selectFrom('seekers').where(allHold([sql`visible`, order.rest]));
  const ids = firstMatches(
    seekers,
    { ...order, id: 'seekers.memberId' },
    matchingOf(ctx, viewer, filters),
    offset + limit,
  );
  const direction = sql.raw(order.direction);
  const byOrder = sql`${order.first} ${direction}, member_id ${direction}`;
  const rows = await candidatesFor(ctx, viewer.id)
    .select(order.first.as('first'))
    .where(
      sql<boolean>`member_id = any (array(select member_id from seekers where member_id = any (${ids}::uuid[])
        order by ${byOrder} offset ${offset} limit ${limit}))`,
    )
    .orderBy(byOrder)
    .execute();
  return rows.map(({ first, ...seeker }) => ({ item: seeker, key: [first, seeker.id] as Key }));
}

export const seekerSearch: SearchSource<CandidateFilters, Key, z.output<typeof item>> = {
  type: 'seekers',
  filters: candidateFilters,
  item,
  key,
  async find(ctx, viewer, filters, window) {
    const rows = await findSeekers(ctx, viewer, filters, window);
    return rows.map((row) => ({ key: row.key, item: { ...row.item, type: 'seekers' } }));
  },
};
