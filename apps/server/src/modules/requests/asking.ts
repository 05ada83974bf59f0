import type { Page, PageQuery } from '@community/domain/core';
import { obstacleToGiving, type AskableDonor } from '@community/domain/requests';
import type { FastifyRequest } from 'fastify';
import { readDonor } from '#modules/donors';
import { pageDonorsFor } from '#modules/finder';
import { canSee, lockMember } from '#modules/members';
import type { Context } from '#platform/context';
import { found, refuse } from '#platform/errors';
import { spend, type Caller } from '#platform/limits';
import { ASKS } from './limits';
import { alertedIds, notify, refreshScreens, responderIds } from './notices';
import { requireListed } from './offers';
import { findRequest, lockRequest, requireOpen, requireOwner } from './queries';

/** The donors who match a request. Only its owner learns who was asked and who has offered. */
export async function listMatchingDonors(
  ctx: Context,
  call: FastifyRequest,
  id: string,
  query: PageQuery,
): Promise<Page<AskableDonor>> {
  const request = found(await findRequest(ctx, call.viewer.id, id));
  const page = await pageDonorsFor(ctx, call, request, query);
  const [asked, responded] =
    request.ownerId === call.viewer.id
      ? [await alertedIds(ctx, id, ['request:ask']), await responderIds(ctx, id)]
      : [];
  const items = page.items.map((donor) => ({
    ...donor,
    asked: asked?.includes(donor.id) ?? false,
    responded: responded?.includes(donor.id) ?? false,
  }));
  return { ...page, items };
}

/** Asks one donor by name, once for each request. It reaches her even if her phone is hidden. */
export function askDonor(ctx: Context, caller: Caller, id: string, donorId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const owner = requireListed(await lockMember(tx, caller.viewer.id));
    const request = requireOwner(await lockRequest(tx, owner.id, id), owner.id);
    requireOpen(tx, request);
    if (request.hidden) throw refuse(403, 'underReview', 'requests.underReview');
    if ((await alertedIds(tx, id, ['request:ask'])).includes(donorId)) return;
    // One answer for every cause, so that asking reveals nothing of her record or her blocks.
    const donor =
      donorId !== owner.id && (await canSee(tx, owner.id, donorId)) ? await readDonor(tx, donorId) : null;
    if (obstacleToGiving(donor, request.bloodGroup)) throw refuse(403, 'notEligible', 'requests.cannotAsk');
    await spend(tx, ASKS, caller);
    const told = await notify(tx, request, 'request:ask', [donorId], { occasion: 'asked' });
    if (told.length === 0) throw refuse(403, 'notEligible', 'requests.alertsOff');
    refreshScreens(tx, id);
  });
}
