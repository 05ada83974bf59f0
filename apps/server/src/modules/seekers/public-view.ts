import { publicSeeker, type Candidate, type PublicSeeker } from '@community/domain/seekers';
import type { SelectQueryBuilder } from 'kysely';
import { notBlocked, readOwnProfile } from '#modules/members';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { readSeeker } from './profile';

export type CandidateQuery = SelectQueryBuilder<Tables, 'seekers' | 'members', Candidate>;

function listedSeekers(ctx: Context, viewerId: string): CandidateQuery {
  return ctx.db
    .selectFrom('seekers')
    .innerJoin('members', 'members.id', 'seekers.memberId')
    .select(['members.id', 'members.displayName', 'members.photoUrl', 'members.headline'])
    .select(['members.country', 'members.city', 'seekers.categories', 'seekers.types', 'seekers.titles'])
    .select(['seekers.experienceYears', 'seekers.skills', 'seekers.remote', 'seekers.availability'])
    .select(['seekers.availableFrom', 'seekers.noticeWeeks'])
    .where('members.listed', '=', true)
    .where(notBlocked(viewerId, 'seekers.memberId'));
}

/** The visible seekers whom this member may find. */
export function candidatesFor(ctx: Context, viewerId: string): CandidateQuery {
  return listedSeekers(ctx, viewerId).where((where) => where.ref('seekers.visible'));
}

/** The seekers, hidden or not, who have shared their profile with this member. */
export function sharedCandidatesFor(ctx: Context, viewerId: string): CandidateQuery {
  const sharers = ctx.db.selectFrom('seekerShares').select('seekerId').where('posterId', '=', viewerId);
  return listedSeekers(ctx, viewerId).where('seekers.memberId', 'in', sharers);
}

/** False alike for a hidden profile and for none. */
export async function canSeeSeeker(ctx: Context, viewerId: string, seekerId: string): Promise<boolean> {
  for (const seekers of [candidatesFor(ctx, viewerId), sharedCandidatesFor(ctx, viewerId)]) {
    if (await seekers.where('seekers.memberId', '=', seekerId).executeTakeFirst()) return true;
  }
  return false;
}

/** The profile as employers get it. She gets the very same, so that she can check it. */
export async function readPublicSeeker(
  ctx: Context,
  viewerId: string,
  seekerId: string,
): Promise<PublicSeeker | null> {
  if (viewerId !== seekerId && !(await canSeeSeeker(ctx, viewerId, seekerId))) return null;
  const seeker = await readSeeker(ctx, seekerId);
  if (!seeker) return null;
  const member = await readOwnProfile(ctx, seekerId);
  return publicSeeker.parse({
    ...member,
    ...seeker,
    salary: seeker.salaryVisible ? seeker.salary : null,
    hasPhone: member.phoneVisible && member.contactPhone !== null,
    hasEmail: member.contactEmailVisible && member.contactEmail !== null,
  });
}
