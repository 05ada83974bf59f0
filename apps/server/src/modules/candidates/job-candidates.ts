import type { Page, PageQuery } from '@community/domain/core';
import {
  fitterFor,
  idealSeeker,
  scoreOf,
  skillPhrasesIn,
  titlePhrasesIn,
  type CandidateView,
  type FittingCandidate,
  type JobToFit,
  type SeekerFacts,
} from '@community/domain/jobs';
import type { Candidate } from '@community/domain/seekers';
import { sql, type AliasedRawBuilder } from 'kysely';
import { readOwnJob } from '#modules/jobs';
import { cityKeyOf } from '#modules/places';
import { candidatesFor, sharedCandidatesFor } from '#modules/seekers';
import type { Context } from '#platform/context';
import { pageInTimeOrder } from '#platform/paging';
import { tagsFrom } from '#platform/tags';
import type { IndexSource, LiveIndex } from './live-index';
import { pageByFit } from './ranking';

export const SEEKERS_LOOKING: IndexSource = {
  signal: 'seekerChanged',
  rows: sql`
    select member_id as id, created_at, to_json(traits) as traits, json_build_object(
      'categories', categories, 'types', types, 'remote', remote, 'experienceYears', experience_years)::text as facts
    from seekers where visible and availability <> 'notLooking'
      and (select listed from members where id = member_id)`,
};

type Row = Candidate & { cityKeys: string[]; invited: boolean };

const invitedTo = (jobId: string): AliasedRawBuilder<boolean, 'invited'> =>
  sql<boolean>`exists (
    select from job_invites where job_id = ${jobId} and job_invites.member_id = seekers.member_id)`.as(
    'invited',
  );

function listSharers(ctx: Context, job: JobToFit, query: PageQuery): Promise<Page<Row>> {
  const sharers = sharedCandidatesFor(ctx, job.ownerId)
    .innerJoin('jobInterests', 'jobInterests.memberId', 'seekers.memberId')
    .select(['seekers.cityKeys', invitedTo(job.id)])
    .where('jobInterests.jobId', '=', job.id)
    .where('jobInterests.shared', '=', true);
  return pageInTimeOrder(
    sharers,
    { time: 'jobInterests.createdAt', id: 'jobInterests.memberId', direction: 'desc' },
    query,
  );
}

async function listMatching(
  ctx: Context,
  seekers: LiveIndex<SeekerFacts>,
  job: JobToFit,
  query: PageQuery,
): Promise<Page<Row>> {
  const index = await seekers();
  return pageByFit(
    {
      index,
      overlaps: {
        title: index.count(titlePhrasesIn(job.title)),
        skills: index.count(job.phrases),
        category: index.count(tagsFrom({ category: [job.category] })),
        city: index.count(tagsFrom({ city: [job.cityKey] })),
      },
      score: (seeker, overlap) => scoreOf(seeker, job, overlap),
      ideal: idealSeeker(job),
      read: (ids) =>
        candidatesFor(ctx, job.ownerId)
          .select(['seekers.cityKeys', invitedTo(job.id)])
          .where(sql<boolean>`seekers.member_id = any (${ids}) and seekers.member_id <> ${job.ownerId}`)
          .where('seekers.availability', '<>', 'notLooking')
          .execute(),
    },
    query,
  );
}

/** For the poster: the visible seekers who fit, best first, or those who shared a profile for this job, newest first. */
export async function listJobCandidates(
  ctx: Context,
  seekers: LiveIndex<SeekerFacts>,
  { posterId, jobId }: { posterId: string; jobId: string },
  query: PageQuery & { view?: CandidateView | null },
): Promise<Page<FittingCandidate>> {
  const saved = await readOwnJob(ctx, posterId, jobId);
  const cityKey = saved.city && cityKeyOf(saved.country, saved.city);
  const job = { ...saved, cityKey, phrases: skillPhrasesIn(saved) };
  const page = await (query.view === 'shared'
    ? listSharers(ctx, job, query)
    : listMatching(ctx, seekers, job, query));
  return { ...page, items: page.items.map((row) => ({ ...row, fit: fitterFor(row)(job) })) };
}
