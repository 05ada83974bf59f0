import { randomInt } from 'node:crypto';
import { recoveryCodeKey } from '@community/domain/accounts';
import { DAY_MS } from '@community/domain/core';
import { lockMember } from '#modules/members';
import type { Context } from '#platform/context';
import { refuse } from '#platform/errors';
import { findAccount, hashPassword, replacePassword } from './accounts';
import { slowingGuesses, type Guesser } from './guesses';
import { digest, newSecret } from './secrets';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_COUNT = 8;
const RESET_LINK_LIFE_MS = DAY_MS;

const codeGroup = (): string =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const newCode = (): string => Array.from({ length: 4 }, codeGroup).join('-');
const codeHash = (memberId: string, code: string): string => digest(`${memberId} ${recoveryCodeKey(code)}`);

/** Makes a member's one-time codes, in place of any that she had. They cannot be read again. */
export function issueRecoveryCodes(ctx: Context, memberId: string): Promise<string[]> {
  const codes = Array.from({ length: CODE_COUNT }, newCode);
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    await tx.db.deleteFrom('recoveryCodes').where('memberId', '=', memberId).execute();
    await tx.db
      .insertInto('recoveryCodes')
      .values(codes.map((code) => ({ memberId, hash: codeHash(memberId, code) })))
      .execute();
    return codes;
  });
}

/** Spends a recovery code on a new password, and returns the member's id. */
export async function recoverAccount(
  ctx: Context,
  guesser: Guesser,
  { code, password }: { code: string; password: string },
): Promise<string> {
  const recovered = await slowingGuesses(ctx, guesser, async () => {
    const passwordHash = await hashPassword(password);
    const memberId = await findAccount(ctx, guesser.username);
    if (!memberId) return null;
    return ctx.transaction(async (tx) => {
      const { numDeletedRows } = await tx.db
        .deleteFrom('recoveryCodes')
        .where('memberId', '=', memberId)
        .where('hash', '=', codeHash(memberId, code))
        .executeTakeFirst();
      if (!numDeletedRows) return null;
      await replacePassword(tx, memberId, passwordHash);
      return memberId;
    });
  });
  if (!recovered) throw refuse(400, 'invalid', 'accounts.wrongRecoveryCode');
  return recovered;
}

/** A link with which a member can set a new password once, within a day. It replaces her earlier link. */
export function issueResetLink(ctx: Context, memberId: string): Promise<string> {
  const token = newSecret();
  return ctx.transaction(async (tx) => {
    await tx.db.deleteFrom('resetLinks').where('memberId', '=', memberId).execute();
    await tx.db
      .insertInto('resetLinks')
      .values({ hash: digest(token), memberId, expiresAt: tx.fromNow(RESET_LINK_LIFE_MS) })
      .execute();
    return `${tx.publicUrl()}/api/auth/reset?token=${token}`;
  });
}

/** The id of the member whom a live reset link is for. In a transaction, the link is held until commit. */
export async function readResetLink(ctx: Context, token: string): Promise<string> {
  const link = await ctx.db
    .selectFrom('resetLinks')
    .select('memberId')
    .where('hash', '=', digest(token))
    .where('expiresAt', '>', ctx.now())
    .forUpdate()
    .executeTakeFirst();
  if (!link) throw refuse(400, 'invalid', 'accounts.badResetLink');
  return link.memberId;
}

/** Spends a reset link on a new password, and returns the member's id. */
export async function resetPassword(ctx: Context, token: string, password: string): Promise<string> {
  const passwordHash = await hashPassword(password);
  return ctx.transaction(async (tx) => {
    const memberId = await readResetLink(tx, token);
    await replacePassword(tx, memberId, passwordHash);
    return memberId;
  });
}
