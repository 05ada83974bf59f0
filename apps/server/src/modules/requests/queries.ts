import type { AlertKind } from '@community/domain/alerts';
import type { RequestDetail, RequestStatus, RequestSummary } from '@community/domain/requests';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { notBlocked, summaryOf, visibleTo } from '#modules/members';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found, notYours, refuse } from '#platform/errors';
import type { RequestRow } from './tables';

/** The alerts that tell a donor of a request for the first time. */
export const CALLS_FOR_HELP: AlertKind[] = ['request:new', 'request:ask'];
export const OFFER_COLUMNS = [
  'responses.id',
  'responses.requestId',
  'responses.donorId',
  'responses.message',
  'responses.phone',
  'responses.createdAt',
] as const;

export function isOpen(ctx: Context): RawBuilder<boolean> {
  return sql`(requests.status = 'open' and requests.expires_at > ${ctx.now()})`;
}

function hasResponded(viewerId: string): RawBuilder<boolean> {
  return sql`exists (select from responses own where own.request_id = requests.id and own.donor_id = ${viewerId})`;
}

/** Whether the request is on show to members at large, and to this one. */
export function onShowTo(viewerId: string): RawBuilder<boolean> {
  return sql`(not requests.hidden and ${visibleTo(viewerId, 'requests.ownerId')})`;
}

/** Its owner and its responders also keep a request that is hidden for review. */
export function readableBy(viewerId: string): RawBuilder<boolean> {
  return sql`(requests.owner_id = ${viewerId} or ${onShowTo(viewerId)} or (
    ${hasResponded(viewerId)} and ${notBlocked(viewerId, 'requests.ownerId')}
    and (select status from members where id = requests.owner_id) = 'active'))`;
}

export type SummaryQuery = SelectQueryBuilder<Tables, 'requests', RequestSummary>;

export function selectSummaries(ctx: Context, viewerId: string): SummaryQuery {
  return ctx.db
    .selectFrom('requests')
    .select([
      'requests.id',
      'requests.createdAt',
      'ownerId',
      'bloodGroup',
      'units',
      'place',
      'city',
      'country',
      'geo',
      'neededBy',
      'timeZone',
      'notes',
      'hidden',
      sql<RequestStatus>`case when status = 'open' and expires_at <= ${ctx.now()} then 'expired' else status end`.as(
        'status',
      ),
      sql<number>`(select count(*) from responses made where made.request_id = requests.id)`.as('offerCount'),
      hasResponded(viewerId).as('responded'),
    ]);
}

const reach = sql<RequestDetail['reach']>`(
  select json_build_object(
    'alerted', count(distinct member_id), 'seen', count(distinct member_id) filter (where seen_at is not null))
  from alerts where target_id = requests.id and kind = any (${CALLS_FOR_HELP}))`;

export async function readOffer(
  ctx: Context,
  requestId: string,
  donorId: string,
): Promise<RequestDetail['myResponse']> {
  const offer = await ctx.db
    .selectFrom('responses')
    .select(OFFER_COLUMNS)
    .where('requestId', '=', requestId)
    .where('donorId', '=', donorId)
    .executeTakeFirst();
  return offer ?? null;
}

/** A request as this member may see it. */
export async function readRequest(ctx: Context, viewerId: string, id: string): Promise<RequestDetail> {
  const request = found(
    await selectSummaries(ctx, viewerId)
      .select([
        'contactPhone',
        summaryOf('requests.ownerId').as('owner'),
        sql<RequestDetail['reach']>`case when owner_id = ${viewerId} then ${reach} end`.as('reach'),
      ])
      .where('id', '=', id)
      .where(readableBy(viewerId))
      .executeTakeFirst(),
  );
  const mayCall = request.ownerId === viewerId || (request.responded && request.status === 'open');
  return {
    ...request,
    contactPhone: mayCall ? request.contactPhone : null,
    myResponse: request.responded ? await readOffer(ctx, id, viewerId) : null,
  };
}

export function selectRequest(ctx: Context, id: string): SelectQueryBuilder<Tables, 'requests', RequestRow> {
  return ctx.db.selectFrom('requests').selectAll().where('id', '=', id);
}

/** The whole row, for the server's own use; undefined if the member may not read the request. */
export function findRequest(ctx: Context, viewerId: string, id: string): Promise<RequestRow | undefined> {
  return selectRequest(ctx, id).where(readableBy(viewerId)).executeTakeFirst();
}

/** Holds the row until commit, so that offers, edits and closing take turns. */
export function lockRequest(tx: Context, viewerId: string, id: string): Promise<RequestRow | undefined> {
  return selectRequest(tx, id).where(readableBy(viewerId)).forNoKeyUpdate().executeTakeFirst();
}

export function requireOwner(request: RequestRow | undefined, viewerId: string): RequestRow {
  if (found(request).ownerId !== viewerId) throw notYours();
  return found(request);
}

export function stillOpen(ctx: Context, request: RequestRow): boolean {
  return request.status === 'open' && request.expiresAt > ctx.now();
}

export function requireOpen(ctx: Context, request: RequestRow): void {
  if (!stillOpen(ctx, request)) throw refuse(409, 'requestClosed', 'requests.closed');
}
