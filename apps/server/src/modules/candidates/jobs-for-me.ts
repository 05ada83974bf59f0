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
import { sql } from 'kysely';
import { isOpen, onShowTo, selectJobs } from '#modules/jobs';
import { cityKeyOf } from '#modules/places';
import { readSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import { quoted, tagsFrom } from '#platform/tags';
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

/** A well-known skill is one of a job's traits. Any other is looked for in the open jobs' texts, as a phrase. */
async function jobsNaming({ db }: Context, skills: string[]): Promise<{ phrase: string; ids: string[] }[]> {
  const own = skills.filter((skill) => !isKnownSkill(skill) && skillWords(skill).length > 0);
  if (own.length === 0) return [];
  const queries = own.map((skill) =>
    skillWords(skill)
      .map((word) => `${quoted(word)}:A`)
      .join(' <-> '),
  );
  const { rows } = await sql<{ phrase: string; ids: string[] }>`
    select phrase, to_json(array(select id from jobs where status = 'open' and words @@ query)) as ids
    from unnest(${own.map(skillPhrase)}::text[], ${queries}::tsquery[]) hers (phrase, query)`.execute(db);
  return rows;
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
  const [index, named] = await Promise.all([openJobs(), jobsNaming(ctx, [...skills.values()])]);
  const overlaps = {
    title: index.hasAnySet(own.titles.map((title) => tagsFrom({ title: wantedTitleWords(title) }))),
    skills: index.count(skills.keys()),
    category: index.count(tagsFrom({ category: own.categories })),
    city: index.count(tagsFrom({ city: seeker.cityKeys })),
  };
  for (const { ids } of named) index.countIn(overlaps.skills, ids);

  const page = await pageByFit(
    {
      index,
      overlaps,
      score: (job, overlap) => scoreOf(seeker, job, overlap),
      ideal: idealJob(seeker),
      read: (ids) =>
        selectJobs(ctx)
          .select(['cityKey', 'traits'])
          .where(sql<boolean>`id = any (${ids}) and owner_id <> ${viewer.id} and ${isOpen(ctx)}`)
          .where(onShowTo(viewer.id))
          .execute(),
    },
    query,
  );
  const fitOf = fitterFor(seeker);
  const items = page.items.map((job) => {
    const inText = named.filter(({ ids }) => ids.includes(job.id)).map(({ phrase }) => phrase);
    return { ...job, fit: fitOf({ ...job, phrases: new Set([...job.traits, ...inText]) }) };
  });
  return { ...page, items };
}
