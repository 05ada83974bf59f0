import type { ModerationAction } from '@community/domain/trust';
import { lockMember, setStanding } from '#modules/members';
import { readSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import { runHooks, type Reportable } from '#platform/feature';
import { record } from './log';

/** Signs a member out, hides her and closes her open posts. It deletes nothing. */
export async function suspend(tx: Context, memberId: string): Promise<void> {
  if ((await lockMember(tx, memberId)).suspended) return;
  await setStanding(tx, memberId, { suspended: true });
  await runHooks(tx, (feature) => feature.onMemberWithdrawn?.(tx, memberId));
}

/** What she has written for employers, unless it is hidden from them. */
async function seekerTexts(ctx: Context, memberId: string): Promise<(string | null | undefined)[]> {
  const seeker = await readSeeker(ctx, memberId);
  if (!seeker?.visible) return [];
  const { titles, summary, skills, links, projects, certificates } = seeker;
  const entries = [...links, ...projects, ...certificates].flatMap((entry) => Object.values(entry).join(' '));
  return [titles.join(', '), summary, skills.join(', '), ...entries];
}

export const reportableMember: Reportable = {
  type: 'user',
  async describe(ctx, id) {
    const member = await ctx.db
      .selectFrom('members')
      .select(['displayName', 'headline', 'profession', 'city'])
      .where('id', '=', id)
      .where('onboarded', '=', true)
      .executeTakeFirst();
    if (!member) return null;
    const text = [member.headline, member.profession, member.city, ...(await seekerTexts(ctx, id))]
      .filter(Boolean)
      .join('\n');
    return { ownerId: id, title: member.displayName, text };
  },
  setHidden: (tx, id, hidden) => setStanding(tx, id, { hidden }),
  remove: suspend,
};

function asOperator(
  ctx: Context,
  action: ModerationAction,
  memberId: string,
  change: (tx: Context) => Promise<void>,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    await change(tx);
    await record(tx, 'operator', action, { targetType: 'user', targetId: memberId, ownerId: memberId });
  });
}

/** The operator appoints or dismisses a moderator. */
export function setModerator(ctx: Context, memberId: string, moderator: boolean): Promise<void> {
  return asOperator(ctx, moderator ? 'appoint' : 'dismiss', memberId, (tx) =>
    setStanding(tx, memberId, { moderator }),
  );
}

/** The operator suspends or reinstates a member. */
export function setSuspended(ctx: Context, memberId: string, suspended: boolean): Promise<void> {
  return asOperator(ctx, suspended ? 'suspend' : 'reinstate', memberId, (tx) =>
    suspended ? suspend(tx, memberId) : setStanding(tx, memberId, { suspended }),
  );
}
