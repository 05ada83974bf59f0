import type { Page, PageQuery } from '@community/domain/core';
import {
  fitterFor,
  isMatch,
  jobWords,
  type CandidateView,
  type FittingCandidate,
  type JobDetail,
  type JobToFit,
} from '@community/domain/jobs';
import { skillKey, type Candidate } from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { readOwnJob } from '#modules/jobs';
import { cityKeyOf } from '#modules/places';
import { candidatesFor, sharedCandidatesFor } from '#modules/seekers';
import type { Context } from '#platform/context';
import { pageInTimeOrder } from '#platform/paging';
import { pageByFit } from './ranking';

const NEWEST_OF_EACH = 75;
const MAX_SKILL_PHRASES = 600;

type Job = JobDetail & JobToFit;
type Row = Candidate & { cityKeys: string[]; invited: boolean };

/** Any word of the job, or pair of words, may be a skill. */
function skillTags({ words }: Job): string[] {
  const phrases = [...words].flatMap((word, at, all) => [word, all.slice(at, at + 2).join(' ')]);
  return phrases.slice(0, MAX_SKILL_PHRASES).map((phrase) => `skill:${skillKey(phrase)}`);
}

/** The ids worth scoring: the newest seekers of the job's category or with its skills, in its city or anywhere. */
function shortlist(job: Job): RawBuilder<string> {
  const inCategory = sql`tags @> ${[`category:${job.category}`]}::text[]`;
  const hasSkill = sql`tags && ${skillTags(job)}::text[]`;
  const inReach = job.remote
    ? sql`(remote or 'remote' = any (types))`
    : sql`tags @> ${[`city:${job.cityKey}`]}::text[]`;
  const routes = [
    sql`${inReach} and ${inCategory}`,
    sql`${inReach} and ${hasSkill}`,
    sql`${inCategory} and ${hasSkill}`,
    inCategory,
  ];
  const newest = routes.map(
    (route) => sql`(select member_id from seekers where visible and availability <> 'notLooking' and ${route}
      order by created_at desc, member_id desc limit ${NEWEST_OF_EACH})`,
  );
  return sql`array(${sql.join(newest, sql` union all `)})`;
}

/** For the poster: the visible seekers who fit, best first, or those who shared a profile for this job, newest first. */
export async function listJobCandidates(
  ctx: Context,
  posterId: string,
  jobId: string,
  query: PageQuery & { view?: CandidateView | null },
): Promise<Page<FittingCandidate>> {
  const saved = await readOwnJob(ctx, posterId, jobId);
  const job: Job = {
    ...saved,
    cityKey: saved.city && cityKeyOf(saved.country, saved.city),
    words: new Set(jobWords(`${saved.title} ${saved.description}`)),
  };
  const invited = sql<boolean>`exists (
    select from job_invites where job_id = ${jobId} and job_invites.member_id = seekers.member_id)`.as(
    'invited',
  );
  const withFit = (row: Row): FittingCandidate => ({ ...row, fit: fitterFor(row)(job) });

  if (query.view === 'shared') {
    const sharers = sharedCandidatesFor(ctx, posterId)
      .innerJoin('jobInterests', 'jobInterests.memberId', 'seekers.memberId')
      .select(['seekers.cityKeys', invited])
      .where('jobInterests.jobId', '=', jobId)
      .where('jobInterests.shared', '=', true);
    const page = await pageInTimeOrder(
      sharers,
      { time: 'jobInterests.createdAt', id: 'jobInterests.memberId', direction: 'desc' },
      query,
    );
    return { ...page, items: page.items.map(withFit) };
  }
  const rows = await candidatesFor(ctx, posterId)
    .select(['seekers.cityKeys', invited])
    .where(sql<boolean>`seekers.member_id = any (${shortlist(job)})`)
    .where('seekers.memberId', '<>', posterId)
    .execute();
  return pageByFit(
    rows.map(withFit).filter(({ fit }) => isMatch(fit)),
    ({ id }) => id,
    query,
  );
}
