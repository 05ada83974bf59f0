import { EARTH_RADIUS_KM, recordId } from '@community/domain/core';
import { circleOf, wordsOf, type Circle } from '@community/domain/search';
import {
  candidate,
  candidateFilters,
  isKnownSkill,
  skillKey,
  skillName,
  type Candidate,
  type CandidateFilters,
} from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { SearchSource } from '#platform/feature';
import { inTimeOrder, timeKey, type Keyed, type TimeKey, type Window } from '#platform/paging';
import { matchesWords } from '#platform/text-search';
import { candidatesFor, type CandidateQuery } from './public-view';
import { tagsWanted } from './terms';

const distanceKey = z.tuple([z.int().min(0).max(1e9), recordId]);
const key = z.union([timeKey, distanceKey]);
type Key = z.output<typeof key>;
const item = candidate.extend({ type: z.literal('seekers') });

const hasTags = (tags: string[]): RawBuilder<boolean> => sql`seekers.tags @> ${tags}::text[]`;

/** The name of a known skill means that skill, so that "Java" does not find JavaScript. */
function matchesText(typed: string): RawBuilder<boolean> {
  const skilled = hasTags([`skill:${skillKey(typed)}`]);
  if (!isKnownSkill(typed)) return sql`(${skilled} or ${matchesWords('seekers.words', typed)})`;
  const wholeWords = wordsOf(skillName(typed)).map((word) => `'${word}'`);
  return sql`(${skilled} or seekers.words @@ ${wholeWords.join(' & ')}::tsquery)`;
}

/** Tags pool the words of all her entries, so this checks that a single entry holds those asked for. */
function inOneEntry(
  table: 'education' | 'work',
  name: string,
  batchYear?: number | null,
): RawBuilder<boolean> {
  const column = sql.ref(table === 'work' ? 'entry.companyKey' : 'entry.instituteKey');
  const checks = wordsOf(name).map((word) => sql`and strpos(${column}, ${word}) > 0`);
  if (batchYear != null) checks.push(sql`and entry.batch_year = ${batchYear}`);
  return sql`(select count(*) > 0 from ${sql.table(table)} entry
    where entry.member_id = seekers.member_id ${sql.join(checks, sql` `)})`;
}

function narrowed(seekers: CandidateQuery, filters: CandidateFilters, homeCountry: string): CandidateQuery {
  const { q, experience, institute, batchYear, workplace } = filters;
  const tags = tagsWanted(filters, homeCountry);
  const conditions = [
    tags.length > 0 && hasTags(tags),
    experience != null && sql<boolean>`seekers.experience_years >= ${experience}`,
    q && matchesText(q),
    institute && inOneEntry('education', institute, batchYear),
    workplace && inOneEntry('work', workplace),
  ];
  return conditions.reduce((query, condition) => (condition ? query.where(condition) : query), seekers);
}

/** Orders by the distance to each member's rounded point, in whole metres. */
async function nearestFirst(
  seekers: CandidateQuery,
  { centre, radiusKm }: Circle,
  { after, offset, limit }: Window<Key>,
): Promise<Keyed<Candidate, Key>[]> {
  const [lat, lng] = [sql`(members.geo ->> 'lat')::float8`, sql`(members.geo ->> 'lng')::float8`];
  const cosine = sql`sind(${lat}) * sind(${centre.lat}) + cosd(${lat}) * cosd(${centre.lat}) * cosd(${lng} - ${centre.lng})`;
  const metres = sql<number>`(acos(greatest(-1, least(1, ${cosine}))) * ${EARTH_RADIUS_KM * 1000})::int`;
  const [lastMetres, lastId] = distanceKey.safeParse(after).data ?? [];
  const rows = await seekers
    .select(metres.as('metres'))
    .where(sql<boolean>`${lat} is not null and ${metres} <= ${radiusKm * 1000}`)
    .$if(lastId !== undefined, (rest) =>
      rest.where(sql<boolean>`(${metres}, members.id) > (${lastMetres}, ${lastId}::uuid)`),
    )
    .orderBy('metres')
    .orderBy('members.id')
    .offset(offset)
    .limit(limit)
    .execute();
  return rows.map(({ metres: away, ...seeker }) => ({ item: seeker, key: [away, seeker.id] }));
}

function newestFirst(seekers: CandidateQuery, window: Window<Key>): Promise<Keyed<Candidate, TimeKey>[]> {
  const after = timeKey.safeParse(window.after).data ?? null;
  return inTimeOrder(
    seekers,
    { time: 'seekers.createdAt', id: 'seekers.memberId', direction: 'desc' },
    { ...window, after },
  );
}

export const seekerSearch: SearchSource<CandidateFilters, Key, z.output<typeof item>> = {
  type: 'seekers',
  filters: candidateFilters,
  item,
  key,
  async find(ctx, viewer, filters, window) {
    const seekers = narrowed(candidatesFor(ctx, viewer.id), filters, viewer.country);
    const circle = circleOf(filters);
    const rows = await (circle ? nearestFirst(seekers, circle, window) : newestFirst(seekers, window));
    return rows.map((row) => ({ key: row.key, item: { ...row.item, type: 'seekers' } }));
  },
};
