import { recordId } from '@community/domain/core';
import { findAccount, issueResetLink } from '#modules/accounts';
import { requestDeletion } from '#modules/deletion';
import { setModerator, setSuspended } from '#modules/moderation';
import type { Context } from '#platform/context';
import type { Operation } from './operation';

/** By id, as in the address of her profile, or by username. */
async function findMember(ctx: Context, who: string): Promise<{ id: string; displayName: string }> {
  const id = recordId.safeParse(who).data ?? (await findAccount(ctx, who));
  const active = ctx.db.selectFrom('members').select(['id', 'displayName']).where('status', '=', 'active');
  const member = id && (await active.where('id', '=', id).executeTakeFirst());
  if (!member) throw new Error(`No member has the username or id "${who}".`);
  return member;
}

function onMember(
  name: string,
  about: string,
  act: (ctx: Context, memberId: string) => Promise<string>,
): Operation {
  return {
    usage: `${name} <member>`,
    about,
    async run(ctx, who = '') {
      const { id, displayName } = await findMember(ctx, who);
      return `${displayName || who}: ${await act(ctx, id)}`;
    },
  };
}

export const memberOperations: Operation[] = [
  onMember('add-moderator', 'Let a member, given by username or id, review reports', (ctx, id) =>
    setModerator(ctx, id, true).then(() => 'now a moderator.'),
  ),
  onMember('remove-moderator', 'Take that right away', (ctx, id) =>
    setModerator(ctx, id, false).then(() => 'no longer a moderator.'),
  ),
  onMember('suspend', 'Sign a member out, hide her and close her posts', (ctx, id) =>
    setSuspended(ctx, id, true).then(() => 'suspended.'),
  ),
  onMember('reinstate', 'End a suspension', (ctx, id) =>
    setSuspended(ctx, id, false).then(() => 'reinstated.'),
  ),
  onMember('reset-link', 'Print a link with which a member sets a new password', issueResetLink),
  onMember('delete-member', 'Delete a member at her request. This cannot be undone', (ctx, id) =>
    requestDeletion(ctx, id).then(({ purgeBy }) => `hidden now, and purged by ${purgeBy}.`),
  ),
];
