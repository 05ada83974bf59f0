import { DAY_MS, endOfDayIn, todayIn } from '@community/domain/core';
import {
  isRemote,
  jobProblems,
  type JobChanges,
  type JobDetail,
  type JobInput,
} from '@community/domain/jobs';
import { currencyOf } from '@community/domain/money';
import type { FastifyRequest } from 'fastify';
import type { InsertObject } from 'kysely';
import { muteAlerts } from '#modules/alerts';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { invalid, requireNoProblems } from '#platform/errors';
import { createOnce } from '#platform/idempotency';
import { spend, type Limit } from '#platform/limits';
import type { Viewer } from '#platform/viewer';
import { announce } from './announce';
import { readOwnJob } from './queries';
import { termsOfJob } from './terms';

const POSTS: Limit = { name: 'jobPosts', windowMs: DAY_MS, perAccount: 100, perAddress: 5000 };

type Columns = Omit<InsertObject<Tables, 'jobs'>, 'id' | 'ownerId' | 'status' | 'hidden' | 'createdAt'>;

/** Checks a whole job, and gives its columns. */
function checkedColumns(ctx: Context, owner: Viewer, input: JobInput, saved?: JobDetail): Columns {
  const { title, company, category, type, minExperience, description, applyContact, expiresAt } = input;
  const { country = owner.country, timeZone = owner.timeZone, city = null } = input;
  const { salaryMin = null, salaryMax = null, salaryPeriod = 'month' } = input;
  const currency = (salaryMin ?? salaryMax) === null ? null : (input.currency ?? currencyOf(country));
  const today = todayIn(timeZone, ctx.clock.now());
  const postedOn = saved ? todayIn(timeZone, new Date(saved.createdAt)) : today;
  requireNoProblems(jobProblems({ ...input, currency }, { today, postedOn, savedExpiry: saved?.expiresAt }));
  const job = {
    ...{ title, company, category, type, minExperience, description, applyContact, expiresAt },
    ...{ country, city, timeZone, salaryMin, salaryMax, salaryPeriod, currency },
    remote: isRemote(input),
    cityKey: city && cityKeyOf(country, city),
    endsAt: endOfDayIn(timeZone, expiresAt).toISOString(),
  };
  return { ...job, ...termsOfJob(job) };
}

export function postJob(ctx: Context, call: FastifyRequest, input: JobInput): Promise<string> {
  return createOnce(ctx, call, async (tx, id) => {
    const columns = checkedColumns(tx, call.viewer, input);
    await spend(tx, POSTS, call);
    await tx.db
      .insertInto('jobs')
      .values({ ...columns, id, ownerId: call.viewer.id, status: 'open', createdAt: tx.now() })
      .execute();
    announce(tx, id);
  });
}

/** A later last day opens an expired job again. A closed one stays closed until its poster reopens it. */
export function changeJob(ctx: Context, owner: Viewer, id: string, changes: JobChanges): Promise<void> {
  return ctx.transaction(async (tx) => {
    const saved = await readOwnJob(tx, owner.id, id, true);
    const { status = saved.status === 'closed' ? 'closed' : 'open', ...edits } = changes;
    const job = { ...saved, remote: saved.remote && saved.type !== 'remote', ...edits };
    const columns = checkedColumns(tx, owner, job, saved);
    if (changes.status === 'open' && job.expiresAt < todayIn(job.timeZone, tx.clock.now())) {
      throw invalid({ expiresAt: 'jobs.expiryPast' });
    }
    await tx.db
      .updateTable('jobs')
      .set({ ...columns, status })
      .where('id', '=', id)
      .execute();
    announce(tx, id);
    if (status === 'closed') await muteAlerts(tx, id, ['job:invite']);
  });
}
