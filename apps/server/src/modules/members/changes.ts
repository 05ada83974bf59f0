import { randomUUID } from 'node:crypto';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found } from '#platform/errors';
import { runHooks } from '#platform/feature';

export type MemberRow = Selectable<Tables['members']>;

/** Makes a member who has yet to finish onboarding, and returns her id. */
export async function createMember(ctx: Context): Promise<string> {
  const id = randomUUID();
  await ctx.db.insertInto('members').values({ id, createdAt: ctx.now() }).execute();
  return id;
}

/** Reads a member and holds her row until commit, so that her parallel saves take turns. */
export async function lockMember(tx: Context, memberId: string): Promise<MemberRow> {
  return found(
    await tx.db
      .selectFrom('members')
      .selectAll()
      .where('id', '=', memberId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** Lets the other modules and servers refresh what they hold of a member. */
export async function announceChange(tx: Context, memberId: string): Promise<void> {
  await runHooks(tx, (feature) => feature.onMemberChanged?.(tx, memberId));
  tx.afterCommit(() => tx.realtime.signal('memberChanged', memberId));
}

/** Changes whether a member is active, hidden, suspended or a moderator. */
export function setStanding(
  ctx: Context,
  memberId: string,
  standing: Pick<Updateable<Tables['members']>, 'status' | 'hidden' | 'suspended' | 'moderator'>,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    await tx.db.updateTable('members').set(standing).where('id', '=', memberId).execute();
    await announceChange(tx, memberId);
  });
}
