import {
  newPassword,
  newUsername,
  usernameKey,
  type AccountSummary,
  type PasswordChange,
} from '@community/domain/accounts';
import { hash, verify } from '@node-rs/argon2';
import { createMember } from '#modules/members';
import type { Context } from '#platform/context';
import { invalid, refuse } from '#platform/errors';
import type { Viewer } from '#platform/viewer';
import { slowingGuesses, type Guesser } from './guesses';
import { endSignIns } from './sign-ins';

/** A signed-in member's call. A Fastify request is one. */
export interface MemberCall {
  viewer: Viewer;
  ip: string;
}

/** Argon2id with the library's defaults: 19 MiB, two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Makes an account, whose member has yet to finish onboarding. Returns her id. */
export async function createAccount(ctx: Context, username: string, password: string): Promise<string> {
  const account = {
    username: newUsername.parse(username),
    passwordHash: await hashPassword(newPassword.parse(password)),
  };
  return ctx.transaction(async (tx) => {
    const memberId = await createMember(tx);
    const saved = await tx.db
      .insertInto('accounts')
      .values({ ...account, memberId })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returning('memberId')
      .executeTakeFirst();
    if (!saved) throw invalid({ username: 'accounts.usernameTaken' });
    return memberId;
  });
}

/** The id of the member with this username, however it is typed. */
export async function findAccount(ctx: Context, username: string): Promise<string | undefined> {
  const query = ctx.db
    .selectFrom('accounts')
    .select('memberId')
    .where('username', '=', usernameKey(username));
  return (await query.executeTakeFirst())?.memberId;
}

export async function describeAccount(ctx: Context, memberId: string): Promise<AccountSummary> {
  const account = await ctx.db
    .selectFrom('accounts')
    .select('username')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  const codes = await ctx.db
    .selectFrom('recoveryCodes')
    .select('hash')
    .where('memberId', '=', memberId)
    .execute();
  return { username: account?.username ?? null, recoveryCodesLeft: codes.length };
}

function checkPassword(ctx: Context, guesser: Guesser, password: string): Promise<string | null> {
  return slowingGuesses(ctx, guesser, async () => {
    const account = await ctx.db
      .selectFrom('accounts')
      .selectAll()
      .where('username', '=', guesser.username)
      .executeTakeFirst();
    // An unknown username takes as long as a wrong password.
    if (!account) return hashPassword(password).then(() => null);
    return (await verify(account.passwordHash, password)) ? account.memberId : null;
  });
}

/** The id of the member whose username and password these are. */
export async function proveAccount(ctx: Context, guesser: Guesser, password: string): Promise<string> {
  const memberId = await checkPassword(ctx, guesser, password);
  if (!memberId) throw refuse(400, 'invalid', 'accounts.wrongSignIn');
  return memberId;
}

/** Refuses unless this is the caller's password, so that a borrowed phone cannot take the account over. */
export async function confirmPassword(
  ctx: Context,
  { viewer, ip }: MemberCall,
  field: string,
  password: string,
): Promise<void> {
  const { username } = await describeAccount(ctx, viewer.id);
  const right = username && (await checkPassword(ctx, { username, ip }, password));
  if (!right) throw invalid({ [field]: 'accounts.wrongPassword' });
}

/** Saves a new password, and ends reset links and every sign-in but `except`. */
export async function replacePassword(
  tx: Context,
  memberId: string,
  passwordHash: string,
  except?: string,
): Promise<void> {
  await tx.db.updateTable('accounts').set({ passwordHash }).where('memberId', '=', memberId).execute();
  await tx.db.deleteFrom('resetLinks').where('memberId', '=', memberId).execute();
  await endSignIns(tx, memberId, { except });
}

export async function changePassword(ctx: Context, call: MemberCall, change: PasswordChange): Promise<void> {
  await confirmPassword(ctx, call, 'currentPassword', change.currentPassword);
  const passwordHash = await hashPassword(change.newPassword);
  await ctx.transaction((tx) => replacePassword(tx, call.viewer.id, passwordHash, call.viewer.signInId));
}

/** Removes every way into an account, and frees its username. */
export async function closeAccount(tx: Context, memberId: string): Promise<void> {
  for (const table of ['accounts', 'recoveryCodes', 'resetLinks'] as const)
    await tx.db.deleteFrom(table).where('memberId', '=', memberId).execute();
  await endSignIns(tx, memberId);
}
