import { isDeepStrictEqual } from 'node:util';
import { endOfDayIn, todayIn } from '@community/domain/core';
import { parsePhone } from '@community/domain/phone';
import {
  MAX_OPEN_REQUESTS,
  requestProblems,
  type Closing,
  type RequestChanges,
  type RequestInput,
} from '@community/domain/requests';
import type { FastifyRequest } from 'fastify';
import { muteAlerts, recallAlerts } from '#modules/alerts';
import { lockMember } from '#modules/members';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { invalid, refuse, requireNoProblems } from '#platform/errors';
import { createOnce } from '#platform/idempotency';
import { spend, type Caller } from '#platform/limits';
import { closeRequest } from './closing';
import { EDITS, POSTS } from './limits';
import { alertNewDonors, notify, refreshScreens, responderIds } from './notices';
import { dropUnsuitableOffers, requireListed } from './offers';
import { CALLS_FOR_HELP, isOpen, lockRequest, requireOpen, requireOwner } from './queries';
import type { RequestRow } from './tables';

type Fields = Pick<RequestRow, keyof RequestInput | 'cityKey' | 'expiresAt'>;

/** Checks a whole request, and gives its columns. The phone is read with the owner's country. */
function checkedFields(
  ctx: Context,
  owner: { country: string; timeZone: string },
  input: RequestInput,
): Fields {
  const { bloodGroup, units, place, city, neededBy, geo = null, notes = null } = input;
  const { country = owner.country, timeZone = owner.timeZone } = input;
  const today = todayIn(timeZone, ctx.clock.now());
  requireNoProblems(requestProblems(input, { today, country: owner.country }));
  return {
    ...{ bloodGroup, units, place, city, country, geo, neededBy, timeZone, notes },
    cityKey: cityKeyOf(country, city),
    expiresAt: endOfDayIn(timeZone, neededBy).toISOString(),
    contactPhone: parsePhone(input.contactPhone, owner.country) ?? input.contactPhone,
  };
}

async function requireRoomForAnother(tx: Context, ownerId: string): Promise<void> {
  const open = await tx.db
    .selectFrom('requests')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(isOpen(tx))
    .execute();
  if (open.length >= MAX_OPEN_REQUESTS) {
    throw refuse(409, 'openRequestLimit', 'requests.openLimit', { limit: MAX_OPEN_REQUESTS });
  }
}

/** Saves a request and its alerts in one transaction, and returns its id. */
export function postRequest(ctx: Context, call: FastifyRequest, input: RequestInput): Promise<string> {
  return createOnce(ctx, call, async (tx, id) => {
    // The owner's lock makes parallel posts count her open requests one at a time.
    const owner = requireListed(await lockMember(tx, call.viewer.id));
    const fields = checkedFields(tx, owner, input);
    await requireRoomForAnother(tx, owner.id);
    await spend(tx, POSTS, call);
    const request = await tx.db
      .insertInto('requests')
      .values({ ...fields, id, ownerId: owner.id, createdAt: tx.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await alertNewDonors(tx, request);
  });
}

function editRequest(ctx: Context, caller: Caller, id: string, edits: Partial<RequestInput>): Promise<void> {
  return ctx.transaction(async (tx) => {
    const owner = await lockMember(tx, caller.viewer.id);
    const saved = requireOwner(await lockRequest(tx, owner.id, id), owner.id);
    requireOpen(tx, saved);
    const fields = checkedFields(tx, owner, { ...saved, ...edits });
    const request = { ...saved, ...fields };
    if (isDeepStrictEqual(request, saved)) return;
    await spend(tx, EDITS, caller);
    const groupChanged = request.bloodGroup !== saved.bloodGroup;
    const moved = request.cityKey !== saved.cityKey || !isDeepStrictEqual(request.geo, saved.geo);
    // Alerts that are still waiting name the wrong group or place, so their places go to the right donors.
    if (groupChanged || moved) request.alertsSent -= await recallAlerts(tx, id, 'request:new');
    await tx.db
      .updateTable('requests')
      .set({ ...fields, alertsSent: request.alertsSent })
      .where('id', '=', id)
      .execute();
    if (groupChanged) {
      await muteAlerts(tx, id, CALLS_FOR_HELP);
      await dropUnsuitableOffers(tx, request);
    }
    await notify(tx, request, 'request:changed', await responderIds(tx, id));
    if (owner.listed && !request.hidden) await alertNewDonors(tx, request);
    refreshScreens(tx, id);
  });
}

/** Closing twice in the same way is harmless, so a lost reply can be sent again. */
function closeOwnRequest(ctx: Context, viewerId: string, id: string, status: Closing): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, viewerId);
    const request = requireOwner(await lockRequest(tx, viewerId, id), viewerId);
    if (request.status === status) return;
    requireOpen(tx, request);
    await closeRequest(tx, request, status);
  });
}

export function changeRequest(
  ctx: Context,
  caller: Caller,
  id: string,
  changes: RequestChanges,
): Promise<void> {
  const { status, ...edits } = changes;
  if (!status) return editRequest(ctx, caller, id, edits);
  if (Object.keys(edits).length > 0) throw invalid({ status: 'requests.closeAlone' });
  return closeOwnRequest(ctx, caller.viewer.id, id, status);
}
