import type { Page, PageQuery } from '@community/domain/core';
import { fitterFor, isMatch, skillWords, type FittingJob, type SeekerToFit } from '@community/domain/jobs';
import { wordsOf } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { isOpen, onShowTo, selectJobs } from '#modules/jobs';
import { cityKeyOf } from '#modules/places';
import { readSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import type { Viewer } from '#platform/viewer';
import { pageByFit } from './ranking';

const NEWEST_OF_EACH = 75;

/** The ids worth scoring: the newest jobs in her categories or with her words, in her cities, remote, or anywhere. */
function shortlist(ctx: Context, viewerId: string, seeker: SeekerToFit): RawBuilder<string> {
  const phrases = [...seeker.titles.map(wordsOf), ...seeker.skills.map(skillWords)].filter(
    (words) => words.length > 0,
  );
  // A word holds only letters, digits, + and #, so quoting it needs no escapes.
  const anyPhrase = phrases.map((words) => words.map((word) => `'${word}'`).join(' & ')).join(' | ');
  const inCategory = sql`category = any (${seeker.categories}::text[])`;
  const hasWords = anyPhrase ? sql`words @@ ${anyPhrase}::tsquery` : sql`false`;
  const inCity = sql`city_key = any (${seeker.cityKeys}::text[])`;
  const routes = [
    sql`${inCity} and ${inCategory}`,
    sql`${inCity} and ${hasWords}`,
    sql`remote and ${seeker.categories.length > 0 ? inCategory : hasWords}`,
    seeker.categories.length > 0 ? inCategory : hasWords,
  ];
  const newest = routes.map(
    (route) => sql`(select id from jobs where ${isOpen(ctx)} and owner_id <> ${viewerId} and ${route}
      order by created_at desc, id desc limit ${NEWEST_OF_EACH})`,
  );
  return sql`array(${sql.join(newest, sql` union all `)})`;
}

async function findFitting(ctx: Context, viewer: Viewer): Promise<FittingJob[]> {
  const own = await readSeeker(ctx, viewer.id);
  if (!own) return [];
  const seeker = {
    ...own,
    cityKeys: [viewer.cityKey, ...own.cities.map(({ country, city }) => cityKeyOf(country, city))],
  };
  // Only her own words travel back: those left after deleting every other word of the job.
  const hers = sql<string[]>`tsvector_to_array(ts_delete(words,
    tsvector_to_array(ts_delete(words, ${seeker.skills.flatMap(skillWords)}::text[]))))`;
  const jobs = await selectJobs(ctx)
    .select(['cityKey', hers.as('words')])
    .where(sql<boolean>`jobs.id = any (${shortlist(ctx, viewer.id, seeker)})`)
    .where(onShowTo(viewer.id))
    .execute();
  const fitOf = fitterFor(seeker);
  return jobs
    .map((job) => ({ ...job, fit: fitOf({ ...job, words: new Set(job.words) }) }))
    .filter(({ fit }) => isMatch(fit));
}

export async function listJobsForMe(
  ctx: Context,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<FittingJob>> {
  return pageByFit(await findFitting(ctx, viewer), ({ createdAt, id }) => createdAt + id, page);
}
