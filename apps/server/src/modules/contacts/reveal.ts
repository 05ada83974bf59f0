import { DAY_MS, HOUR_MS } from '@community/domain/core';
import type { RevealedContact } from '@community/domain/donors';
import { sql } from 'kysely';
import { visibleTo } from '#modules/members';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { spend, type Caller, type Limit } from '#platform/limits';

/** Room for a relative who rings every donor in reach, and for a campus behind one address, but not for a harvest. */
const REVEAL_LIMITS: Limit[] = [
  { name: 'reveals-hour', windowMs: HOUR_MS, perAccount: 60, perAddress: 600 },
  { name: 'reveals-day', windowMs: DAY_MS, perAccount: 150, perAddress: 3000 },
];

async function readVisibleContact(ctx: Context, viewerId: string, ownerId: string): Promise<RevealedContact> {
  const owner = found(
    await ctx.db
      .selectFrom('members')
      .select(['contactPhone', 'phoneVisible', 'contactEmail', 'contactEmailVisible'])
      .where('id', '=', ownerId)
      .where(visibleTo(viewerId, 'members.id'))
      .executeTakeFirst(),
  );
  return {
    contactPhone: (owner.phoneVisible && owner.contactPhone) || undefined,
    contactEmail: (owner.contactEmailVisible && owner.contactEmail) || undefined,
  };
}

async function sawWithinHour(ctx: Context, viewerId: string, ownerId: string): Promise<boolean> {
  const view = await ctx.db
    .selectFrom('contactViews')
    .select('lastSeenAt')
    .where('ownerId', '=', ownerId)
    .where('viewerId', '=', viewerId)
    .executeTakeFirst();
  return view !== undefined && ctx.clock.now().getTime() - Date.parse(view.lastSeenAt) < HOUR_MS;
}

async function logView(
  tx: Context,
  viewerId: string,
  ownerId: string,
  contact: RevealedContact,
): Promise<void> {
  const [sawPhone, sawEmail] = [Boolean(contact.contactPhone), Boolean(contact.contactEmail)];
  await tx.db
    .insertInto('contactViews')
    .values({ ownerId, viewerId, sawPhone, sawEmail, times: 1, lastSeenAt: tx.now() })
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'viewerId']).doUpdateSet({
        sawPhone: sql`contact_views.saw_phone or excluded.saw_phone`,
        sawEmail: sql`contact_views.saw_email or excluded.saw_email`,
        times: sql`contact_views.times + 1`,
        lastSeenAt: tx.now(),
      }),
    )
    .execute();
}

/** Gives what the owner has made visible, and logs it for her. Ringing the same member again costs nothing. */
export function revealContact(ctx: Context, caller: Caller, ownerId: string): Promise<RevealedContact> {
  const viewerId = caller.viewer.id;
  return ctx.transaction(async (tx) => {
    const contact = await readVisibleContact(tx, viewerId, ownerId);
    if (viewerId === ownerId || !(contact.contactPhone ?? contact.contactEmail)) return contact;
    if (!(await sawWithinHour(tx, viewerId, ownerId))) {
      for (const limit of REVEAL_LIMITS) await spend(tx, limit, caller);
    }
    await logView(tx, viewerId, ownerId, contact);
    return contact;
  });
}
