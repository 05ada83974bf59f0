import { MINUTE_MS } from '@community/domain/core';
import type { Context } from '#platform/context';
import { refuse } from '#platform/errors';
import { networkOf, spend, type Limit } from '#platform/limits';
import { digest } from './secrets';

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = MINUTE_MS;
const REMEMBERED_MS = 30 * MINUTE_MS;

/** Bounds many addresses guessing at one username, and one address guessing at many. */
const TRIES: Limit = { name: 'signInTries', windowMs: MINUTE_MS, perAccount: 30, perAddress: 600 };

/** Who is trying to prove that a username is hers. */
export interface Guesser {
  username: string;
  ip: string;
}

const waitAfter = (tries: number): number =>
  tries < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (tries - FREE_TRIES), LONGEST_WAIT_MS);

/** Counts a try before it is checked, so that parallel guesses gain nothing. */
async function takeTry(tx: Context, hash: string): Promise<void> {
  const fresh = { lastTryAt: tx.now(), expiresAt: tx.fromNow(REMEMBERED_MS) };
  const { tries, lastTryAt } = await tx.db
    .insertInto('guesses')
    .values({ hash, tries: 0, ...fresh })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ hash }))
    .returning(['tries', 'lastTryAt'])
    .executeTakeFirstOrThrow();
  const wait = waitAfter(tries) / tx.settings.limitScale;
  const seconds = wait && Math.ceil((Date.parse(lastTryAt) + wait - tx.clock.now().getTime()) / 1000);
  if (seconds > 0) throw refuse(429, 'rateLimited', 'accounts.slowDown', { seconds });
  await tx.db
    .updateTable('guesses')
    .set({ tries: tries + 1, ...fresh })
    .where('hash', '=', hash)
    .execute();
}

/**
 * Runs a check of a password or code, which gives null for a wrong one. Wrong tries slow only the address that
 * made them, for a minute at most, so nobody can lock a member out. Unknown usernames are slowed alike.
 */
export async function slowingGuesses<T>(
  ctx: Context,
  { username, ip }: Guesser,
  check: () => Promise<T | null>,
): Promise<T | null> {
  const hash = digest(`${networkOf(ip)} ${username}`);
  await ctx.transaction(async (tx) => {
    await takeTry(tx, hash);
    await spend(tx, TRIES, { viewer: { id: digest(username) }, ip });
  });
  const proof = await check();
  if (proof) await ctx.db.deleteFrom('guesses').where('hash', '=', hash).execute();
  return proof;
}
