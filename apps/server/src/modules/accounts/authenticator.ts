import { LRUCache } from 'lru-cache';
import type { Context } from '#platform/context';
import type { Authenticate, Viewer } from '#platform/viewer';
import { digest } from './secrets';

/** Bounds how long a server that missed a signal goes on trusting a token. */
const CACHE_LIFE_MS = 10_000;

type Holder = Viewer & { expiresAt: string };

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
    .where('token.hash', '=', digest(accessToken))
    .where('members.status', '=', 'active')
    .where('members.suspended', '=', false)
    .executeTakeFirst();
}

/** Looks access tokens up, remembering each for a few seconds or until its member changes. */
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
