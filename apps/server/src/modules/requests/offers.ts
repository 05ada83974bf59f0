import { canGive, donorGroupsFor } from '@community/domain/blood';
import type { Page, PageQuery } from '@community/domain/core';
import { parsePhone, phoneProblem } from '@community/domain/phone';
import {
  obstacleToGiving,
  type OfferInput,
  type OfferReceipt,
  type ReceivedOffer,
} from '@community/domain/requests';
import type { SelectQueryBuilder } from 'kysely';
import { markSeen } from '#modules/alerts';
import { confirmDonor, readDonor } from '#modules/donors';
import { lockMember, notBlocked, summaryOf } from '#modules/members';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found, notFound, refuse, requireNoProblems } from '#platform/errors';
import { spend, type Caller } from '#platform/limits';
import { pageInTimeOrder } from '#platform/paging';
import { OFFERS } from './limits';
import { notify, refreshScreens } from './notices';
import {
  findRequest,
  isOpen,
  lockRequest,
  OFFER_COLUMNS,
  readOffer,
  requireOpen,
  selectRequest,
  stillOpen,
} from './queries';
import type { RequestRow } from './tables';

/** A member hidden for review could reach nobody, so she is told that instead. */
export function requireListed<Member extends { listed: boolean }>(member: Member): Member {
  if (!member.listed) throw refuse(403, 'underReview', 'requests.memberUnderReview');
  return member;
}

async function requireAbleToGive(tx: Context, donorId: string, request: RequestRow): Promise<void> {
  const obstacle =
    request.ownerId === donorId
      ? 'ownRequest'
      : obstacleToGiving(await readDonor(tx, donorId), request.bloodGroup);
  if (obstacle) throw refuse(403, 'notEligible', `requests.${obstacle}`);
}

/** Records "I can help" and gives the request's number. A repeat only updates her message and number. */
export function respond(ctx: Context, caller: Caller, id: string, input: OfferInput): Promise<OfferReceipt> {
  return ctx.transaction(async (tx) => {
    const donor = await lockMember(tx, caller.viewer.id);
    const request = await lockRequest(tx, donor.id, id);
    if (!request) throw refuse(404, 'notFound', 'requests.unavailable');
    requireOpen(tx, request);
    requireNoProblems({ phone: phoneProblem(input.phone, donor.country) });
    const earlier = await readOffer(tx, id, donor.id);
    if (!earlier) {
      await requireAbleToGive(tx, requireListed(donor).id, request);
      await spend(tx, OFFERS, caller);
    }
    const { message = earlier?.message, phone = earlier?.phone } = input;
    const words = { message: message ?? null, phone: phone ? parsePhone(phone, donor.country) : null };
    const offer = await tx.db
      .insertInto('responses')
      .values({ ...words, requestId: id, donorId: donor.id, createdAt: tx.now() })
      .onConflict((conflict) => conflict.columns(['requestId', 'donorId']).doUpdateSet(words))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!earlier) {
      await notify(tx, request, 'request:response', [request.ownerId], { actorId: donor.id });
      await markSeen(tx, donor.id, { targetId: id });
      await confirmDonor(tx, donor.id);
    }
    refreshScreens(tx, id);
    return { ...offer, contactPhone: request.contactPhone };
  });
}

/** Removes an offer, and tells the owner if she is still counting on it. The lock lets a closing finish first. */
async function removeOffer(tx: Context, id: string, donorId: string): Promise<void> {
  const request = await selectRequest(tx, id).forNoKeyUpdate().executeTakeFirst();
  if (!request) return;
  const removed = await tx.db
    .deleteFrom('responses')
    .where('requestId', '=', request.id)
    .where('donorId', '=', donorId)
    .returning('id')
    .executeTakeFirst();
  if (!removed || !stillOpen(tx, request)) return;
  await notify(tx, request, 'request:withdrawn', [request.ownerId], { actorId: donorId });
  refreshScreens(tx, request.id);
}

export function withdraw(ctx: Context, donorId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    found(await findRequest(tx, donorId, id));
    await removeOffer(tx, id, donorId);
  });
}

function answeredBy(tx: Context, donorId: string): SelectQueryBuilder<Tables, 'requests', RequestRow> {
  const ids = tx.db.selectFrom('responses').select('requestId').where('donorId', '=', donorId);
  return tx.db.selectFrom('requests').selectAll().where('id', 'in', ids).orderBy('id');
}

export async function withdrawEverywhere(tx: Context, donorId: string): Promise<void> {
  for (const request of await answeredBy(tx, donorId).execute()) await removeOffer(tx, request.id, donorId);
}

/** A block ends the offers that either member has made to the other. */
export async function withdrawBetween(tx: Context, one: string, other: string): Promise<void> {
  for (const [donorId, ownerId] of [
    [one, other],
    [other, one],
  ] as const) {
    const requests = await answeredBy(tx, donorId).where('ownerId', '=', ownerId).execute();
    for (const request of requests) await removeOffer(tx, request.id, donorId);
  }
}

/** After a donor has corrected her group. */
export async function withdrawIfUnsuitable(tx: Context, donorId: string): Promise<void> {
  const requests = await answeredBy(tx, donorId).where(isOpen(tx)).execute();
  const donor = requests.length > 0 ? await readDonor(tx, donorId) : null;
  for (const request of requests) {
    if (donor && !canGive(donor.bloodGroup, request.bloodGroup)) await removeOffer(tx, request.id, donorId);
  }
}

/** After an owner has corrected the patient's group. */
export async function dropUnsuitableOffers(tx: Context, request: RequestRow): Promise<void> {
  const dropped = await tx.db
    .deleteFrom('responses')
    .using('donors')
    .whereRef('donors.memberId', '=', 'responses.donorId')
    .where('responses.requestId', '=', request.id)
    .where('donors.bloodGroup', 'not in', donorGroupsFor(request.bloodGroup))
    .returning('responses.donorId')
    .execute();
  const donorIds = dropped.map(({ donorId }) => donorId);
  await notify(tx, request, 'request:unsuitable', donorIds);
}

/** The owner's list, in the order of arrival. */
export async function listOffers(
  ctx: Context,
  viewerId: string,
  id: string,
  page: PageQuery,
): Promise<Page<ReceivedOffer>> {
  if ((await findRequest(ctx, viewerId, id))?.ownerId !== viewerId) throw notFound();
  const offers = ctx.db
    .selectFrom('responses')
    .innerJoin('donors', 'donors.memberId', 'responses.donorId')
    .select([...OFFER_COLUMNS, 'donors.bloodGroup', summaryOf('responses.donorId').as('donor')])
    .where('requestId', '=', id)
    .where(notBlocked(viewerId, 'responses.donorId'));
  return pageInTimeOrder(offers, { time: 'responses.createdAt', id: 'responses.id', direction: 'asc' }, page);
}
