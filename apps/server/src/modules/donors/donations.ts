import { calendarDate, todayIn, type CalendarDate, type Page, type PageQuery } from '@community/domain/core';
import { donationProblem, type Donation } from '@community/domain/donors';
import { lockMember } from '#modules/members';
import type { Context } from '#platform/context';
import { found, invalid, requireNoProblems } from '#platform/errors';
import { readPage } from '#platform/paging';
import { announceDonor } from './changes';
import { notRegistered } from './own-view';

const MAX_DONATIONS = 1000;

function historyOf(ctx: Context, memberId: string): Promise<Donation[]> {
  return ctx.db.selectFrom('donations').select(['id', 'date']).where('memberId', '=', memberId).execute();
}

/** A day is recorded once, so a repeated call gives the first entry. `field` names the date in an error. */
export async function insertDonation(
  tx: Context,
  memberId: string,
  date: CalendarDate,
  field = 'date',
): Promise<Donation> {
  const history = await historyOf(tx, memberId);
  const recorded = history.find((donation) => donation.date === date);
  if (recorded) return recorded;
  if (history.length >= MAX_DONATIONS)
    throw invalid({ [field]: 'donors.historyLimit' }, { limit: MAX_DONATIONS });
  return tx.db
    .insertInto('donations')
    .values({ memberId, date })
    .returning(['id', 'date'])
    .executeTakeFirstOrThrow();
}

/** Runs a change to a donor's history, after checking the date that it brings. */
function changeHistory<T>(
  ctx: Context,
  memberId: string,
  date: CalendarDate | null,
  change: (tx: Context) => Promise<T>,
): Promise<T> {
  return ctx.transaction(async (tx) => {
    const { timeZone } = await lockMember(tx, memberId);
    const donor = await tx.db
      .selectFrom('donors')
      .select('memberId')
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    if (!donor) throw notRegistered();
    requireNoProblems({ date: donationProblem(date, todayIn(timeZone, tx.clock.now())) });
    const result = await change(tx);
    await announceDonor(tx, memberId);
    return result;
  });
}

export function addDonation(ctx: Context, memberId: string, date: CalendarDate): Promise<Donation> {
  return changeHistory(ctx, memberId, date, (tx) => insertDonation(tx, memberId, date));
}

export function correctDonation(ctx: Context, memberId: string, { id, date }: Donation): Promise<Donation> {
  return changeHistory(ctx, memberId, date, async (tx) => {
    const history = await historyOf(tx, memberId);
    if (history.some((other) => other.date === date && other.id !== id))
      throw invalid({ date: 'donors.sameDay' });
    const query = tx.db.updateTable('donations').set({ date }).where('memberId', '=', memberId);
    return found(await query.where('id', '=', id).returning(['id', 'date']).executeTakeFirst());
  });
}

export function deleteDonation(ctx: Context, memberId: string, id: string): Promise<void> {
  return changeHistory(ctx, memberId, null, async (tx) => {
    const query = tx.db.deleteFrom('donations').where('memberId', '=', memberId);
    found(await query.where('id', '=', id).returning('id').executeTakeFirst());
  });
}

/** Newest first. Only she reads this list, so its cursor may hold a date. */
export function listDonations(ctx: Context, memberId: string, page: PageQuery): Promise<Page<Donation>> {
  return readPage(page, calendarDate, async ({ after, offset, limit }) => {
    const all = ctx.db.selectFrom('donations').select(['id', 'date']).where('memberId', '=', memberId);
    const rest = after ? all.where('date', '<', after) : all;
    const rows = await rest.orderBy('date', 'desc').offset(offset).limit(limit).execute();
    return rows.map((item) => ({ item, key: item.date }));
  });
}
