import type { Page, PageQuery } from '@community/domain/core';
import {
  fitterFor,
  idealJob,
  scoreOf,
  skillPhrase,
  skillsByPhrase,
  skillWords,
  wantedTitleWords,
  type FittingJob,
  type JobFacts,
} from '@community/domain/jobs';
import { BLANK_SEEKER, isKnownSkill } from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { isOpen, onShowTo, selectJobs } from '#modules/jobs';
import { cityKeyOf } from '#modules/places';
import { readSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import { anyOf, asQuery, quoted, tagsFrom } from '#platform/tags';
import type { Viewer } from '#platform/viewer';
import type { IndexSource, LiveIndex } from './live-index';
import { pageByFit } from './ranking';

export const OPEN_JOBS: IndexSource = {
  signal: 'jobChanged',
  rows: sql`
    select id, created_at, to_json(traits) as traits, json_build_object(
      'type', type, 'remote', remote, 'minExperience', min_experience, 'currency', currency,
      'salaryMin', salary_min, 'salaryMax', salary_max, 'salaryPeriod', salary_period)::text as facts
    from jobs where status = 'open'`,
};

interface TextSkills {
  /** For a query on `jobs`: the phrases of those that the job names. */
  named: RawBuilder<string[]>;
  /** Finds the jobs that name any; empty if she has none. */
  anyQuery: string;
}

/** A well-known skill is one of a job's traits. Any other is looked for in the jobs' texts, as a phrase. */
function textSkills(skills: string[]): TextSkills {
  const own = skills.filter((skill) => !isKnownSkill(skill) && skillWords(skill).length > 0);
  const inPost = (word: string): string => `${quoted(word)}:A`;
  const queries = own.map((skill) => `(${skillWords(skill).map(inPost).join(' <-> ')})`);
  const named = sql<string[]>`array(
    select phrase from unnest(${own.map(skillPhrase)}::text[], ${queries}::tsquery[]) hers (phrase, query)
    where words @@ query)`;
  return { named, anyQuery: anyOf(queries) };
}

/** How many of these skills each open job names, by the job's id. */
async function countNamed({ db }: Context, { named, anyQuery }: TextSkills): Promise<[string, number][]> {
  if (!anyQuery) return [];
  const { rows } = await sql<{ counts: [string, number][] | null }>`
    select json_agg(json_build_array(id, cardinality(${named}))) as counts
    from jobs where status = 'open' and words @@ (select ${asQuery(anyQuery)})`.execute(db);
  return rows[0]?.counts ?? [];
}

export async function listJobsForMe(
  ctx: Context,
  openJobs: LiveIndex<JobFacts>,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<FittingJob>> {
  const own = (await readSeeker(ctx, viewer.id)) ?? BLANK_SEEKER;
  const wantedCities = own.cities.map(({ country, city }) => cityKeyOf(country, city));
  const seeker = { ...own, cityKeys: [viewer.cityKey, ...wantedCities] };
  const skills = skillsByPhrase(own.skills);
  const inText = textSkills([...skills.values()]);
  const [index, counts] = await Promise.all([openJobs(), countNamed(ctx, inText)]);
  const overlaps = {
    title: index.hasAnySet(own.titles.map((title) => tagsFrom({ title: wantedTitleWords(title) }))),
    skills: index.count(skills.keys()),
    category: index.count(tagsFrom({ category: own.categories })),
    city: index.count(tagsFrom({ city: seeker.cityKeys })),
  };
  index.addTo(overlaps.skills, counts);

  const page = await pageByFit(
    {
      index,
      overlaps,
      score: (job, overlap) => scoreOf(seeker, job, overlap),
      ideal: idealJob(seeker),
      read: (ids) =>
        selectJobs(ctx)
          .select(['cityKey', 'traits', inText.named.as('named')])
          .where(sql<boolean>`id = any (${ids}) and owner_id <> ${viewer.id} and ${isOpen(ctx)}`)
          .where(onShowTo(viewer.id))
          .execute(),
    },
    query,
  );
  const fitOf = fitterFor(seeker);
  const items = page.items.map((job) => {
    const phrases = new Set([...job.traits, ...job.named]);
    return { ...job, fit: fitOf({ ...job, phrases }) };
  });
  return { ...page, items };
}
