import { hash, randomBytes, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@community/domain/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '#platform/context';
import type { Authenticate, Viewer } from '#platform/viewer';

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
/** Bounds how long a server that missed a signal goes on trusting a token. */
const CACHE_LIFE_MS = 10_000;

type Holder = Viewer & { expiresAt: string };

/** Signs a member in without a password, for tests, the demo and benchmarks. */
export async function openSignIn(ctx: Context, memberId: string): Promise<{ accessToken: string }> {
  const [signInId, accessToken] = [randomUUID(), randomBytes(32).toString('base64url')];
  const expiresAt = new Date(ctx.clock.now().getTime() + ACCESS_TOKEN_LIFE_MS).toISOString();
  await ctx.db.insertInto('signIns').values({ id: signInId, memberId, createdAt: ctx.now() }).execute();
  await ctx.db
    .insertInto('accessTokens')
    .values({ hash: hash('sha256', accessToken), signInId, expiresAt })
    .execute();
  return { accessToken };
}

function findHolder(ctx: Context, accessToken: string): Promise<Holder | undefined> {
  return ctx.db
    .selectFrom('accessTokens as token')
    .innerJoin('signIns', 'signIns.id', 'token.signInId')
    .innerJoin('members', 'members.id', 'signIns.memberId')
    .select([
      'members.id',
      'signInId',
      'expiresAt',
      'onboarded',
      'moderator',
      'country',
      'city',
      'cityKey',
      'timeZone',
      'geo',
    ])
    .where('token.hash', '=', hash('sha256', accessToken))
    .where('members.status', '=', 'active')
    .where('members.suspended', '=', false)
    .executeTakeFirst();
}

export function createAuthenticator(ctx: Context): Authenticate {
  const holders = new LRUCache<string, Holder>({ max: 5000, ttl: CACHE_LIFE_MS });
  let changes = 0;
  ctx.realtime.onSignal('memberChanged', (memberId) => {
    changes += 1;
    for (const [token, holder] of [...holders]) if (holder.id === memberId) holders.delete(token);
  });
  const load = async (token: string): Promise<Holder | undefined> => {
    const before = changes;
    const holder = await findHolder(ctx, token);
    if (holder && changes === before) holders.set(token, holder);
    return holder;
  };
  return async (token) => {
    const holder = holders.get(token) ?? (await load(token));
    return holder && holder.expiresAt > ctx.now() ? holder : null;
  };
}
