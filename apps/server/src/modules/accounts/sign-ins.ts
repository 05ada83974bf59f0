import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@community/domain/core';
import type { Context } from '#platform/context';
import { signInRoom } from '#platform/realtime';
import { digest, newSecret } from './secrets';

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
/** Each refresh renews it. A donor may not open the app between two donations. */
export const REFRESH_TOKEN_LIFE_MS = 180 * DAY_MS;
/** A rotated token works this much longer, for a reply that was lost or a second browser tab. */
const GRACE_MS = MINUTE_MS;
/** How long a rotated token is kept, so that its reuse is noticed. */
const ROTATED_KEPT_MS = 30 * DAY_MS;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface SignIn {
  memberId: string;
  signInId: string;
}

export async function issueTokens(ctx: Context, signInId: string): Promise<TokenPair> {
  const [accessToken, refreshToken] = [newSecret(), newSecret()];
  await ctx.db
    .insertInto('accessTokens')
    .values({ hash: digest(accessToken), signInId, expiresAt: ctx.fromNow(ACCESS_TOKEN_LIFE_MS) })
    .execute();
  await ctx.db
    .insertInto('refreshTokens')
    .values({ hash: digest(refreshToken), signInId, expiresAt: ctx.fromNow(REFRESH_TOKEN_LIFE_MS) })
    .execute();
  return { accessToken, refreshToken };
}

/** Signs a member in. The caller has checked who she is, or is a test, the demo or a benchmark. */
export async function openSignIn(ctx: Context, memberId: string): Promise<TokenPair> {
  const id = randomUUID();
  await ctx.db.insertInto('signIns').values({ id, memberId, createdAt: ctx.now() }).execute();
  return issueTokens(ctx, id);
}

/** Ends a member's sign-ins, with their tokens and sockets: all of them, `only` one, or all `except` one. */
export async function endSignIns(
  ctx: Context,
  memberId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let query = ctx.db.deleteFrom('signIns').where('memberId', '=', memberId);
  if (only) query = query.where('id', '=', only);
  else await ctx.db.deleteFrom('authorizationCodes').where('memberId', '=', memberId).execute();
  if (except) query = query.where('id', '<>', except);
  const ended = await query.returning('id').execute();
  ctx.afterCommit(() => {
    ctx.realtime.signal('memberChanged', memberId);
    for (const { id } of ended) ctx.realtime.disconnect(signInRoom(id));
  });
}

/** Finds a refresh token's sign-in and holds it until commit, so that its refreshes take turns. */
export function lockSignIn(tx: Context, refreshToken: string): Promise<SignIn | undefined> {
  return tx.db
    .selectFrom('signIns')
    .innerJoin('refreshTokens as token', 'token.signInId', 'signIns.id')
    .select(['memberId', 'signInId'])
    .where('token.hash', '=', digest(refreshToken))
    .where('token.expiresAt', '>', tx.now())
    .forUpdate('signIns')
    .executeTakeFirst();
}

/** Uses a refresh token up. False if it was used before its grace period: a copy exists, so the sign-in ends. */
export async function rotate(
  tx: Context,
  { memberId, signInId }: SignIn,
  refreshToken: string,
): Promise<boolean> {
  const { rotatedAt } = await tx.db
    .selectFrom('refreshTokens')
    .select('rotatedAt')
    .where('hash', '=', digest(refreshToken))
    .executeTakeFirstOrThrow();
  if (rotatedAt) {
    const inGrace = rotatedAt > tx.fromNow(-GRACE_MS);
    if (!inGrace) await endSignIns(tx, memberId, { only: signInId });
    return inGrace;
  }
  // Tokens issued during a grace period retire with this one, so a sign-in never forks.
  await tx.db
    .updateTable('refreshTokens')
    .set({ rotatedAt: tx.now(), expiresAt: tx.fromNow(ROTATED_KEPT_MS) })
    .where('signInId', '=', signInId)
    .where('rotatedAt', 'is', null)
    .execute();
  return true;
}

/** Deletes what has expired. A sign-in goes with its newest refresh token. */
export async function sweepExpired(ctx: Context): Promise<void> {
  const abandoned = ctx.db
    .selectFrom('refreshTokens')
    .select('signInId')
    .where('expiresAt', '<', ctx.now())
    .where('rotatedAt', 'is', null);
  await ctx.db.deleteFrom('signIns').where('id', 'in', abandoned).execute();
  for (const table of [
    'accessTokens',
    'refreshTokens',
    'authorizationCodes',
    'resetLinks',
    'guesses',
  ] as const)
    await ctx.db.deleteFrom(table).where('expiresAt', '<', ctx.now()).execute();
}
