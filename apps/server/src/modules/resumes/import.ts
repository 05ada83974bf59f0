import { randomUUID } from 'node:crypto';
import { todayIn } from '@community/domain/core';
import type { Translate } from '@community/domain/messages';
import { planImport, Reading, type ImportPlan } from '@community/domain/resume';
import { addEntries, lockMember, readOwnProfile } from '#modules/members';
import { readSeeker, saveSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';

/** Works out an import and saves nothing. */
export async function previewImport(
  ctx: Context,
  memberId: string,
  document: unknown,
  translate: Translate,
): Promise<ImportPlan> {
  const profile = await readOwnProfile(ctx, memberId);
  const today = todayIn(profile.timeZone, ctx.clock.now());
  const reading = new Reading(translate, {
    year: Number(today.slice(0, 4)),
    month: Number(today.slice(5, 7)),
  });
  return planImport(document, profile, await readSeeker(ctx, memberId), reading);
}

const withId = <Entry>(entry: Entry): Entry & { id: string } => ({ ...entry, id: randomUUID() });

/** Saves all of the plan or none. It is made under her lock, so a file sent twice at once adds nothing twice. */
export function saveImport(
  ctx: Context,
  memberId: string,
  document: unknown,
  translate: Translate,
): Promise<ImportPlan> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    const plan = await previewImport(tx, memberId, document, translate);
    await addEntries(tx, memberId, 'work', plan.work.map(withId));
    await addEntries(tx, memberId, 'education', plan.education.map(withId));
    await saveSeeker(tx, memberId, plan.changes);
    return plan;
  });
}
