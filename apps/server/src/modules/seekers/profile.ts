import {
  BLANK_SEEKER,
  ownSeeker,
  seekerProblems,
  skillKey,
  type OwnSeeker,
  type SeekerChanges,
} from '@community/domain/seekers';
import type { Insertable } from 'kysely';
import { dropAlertsFrom } from '#modules/alerts';
import { lockMember, readOwnProfile } from '#modules/members';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { refuse, requireNoProblems, type Refusal } from '#platform/errors';
import { oncePerSave } from '#platform/feature';
import { termsOf } from './terms';

declare module '#platform/realtime' {
  interface Signals {
    /** The id of a member whose seeker profile was saved or deleted. */
    seekerChanged: string;
  }
}

const announce = (tx: Context, memberId: string): void =>
  tx.afterCommit(() => tx.realtime.signal('seekerChanged', memberId));

export function noSeekerProfile(status = 404): Refusal {
  return refuse(status, 'noSeekerProfile', 'seekers.none');
}

/** The whole record, hidden or not, with the private salary. */
export async function readSeeker(ctx: Context, memberId: string): Promise<OwnSeeker | null> {
  const query = ctx.db.selectFrom('seekers').selectAll().where('memberId', '=', memberId);
  const row = await query.executeTakeFirst();
  return row ? ownSeeker.parse({ ...row, ...row.details, userId: memberId }) : null;
}

/** Drops what no longer applies: the level of a removed skill, or the date of another availability. */
function tidy(seeker: OwnSeeker): OwnSeeker {
  const levels = new Map(seeker.skillLevels.map(({ name, level }) => [skillKey(name), level]));
  return {
    ...seeker,
    skillLevels: seeker.skills.flatMap((name) => {
      const level = levels.get(skillKey(name));
      return level ? [{ name, level }] : [];
    }),
    availableFrom: seeker.availability === 'fromDate' ? seeker.availableFrom : null,
    noticeWeeks: seeker.availability === 'afterNotice' ? seeker.noticeWeeks : null,
  };
}

/** A seeker's own columns, without those that search derives. */
export function rowOf(seeker: OwnSeeker): Omit<Insertable<Tables['seekers']>, 'createdAt'> {
  const { userId, visible, categories, types, experienceYears, skills, titles, ...rest } = seeker;
  const { availability, availableFrom, noticeWeeks, remote, ...details } = rest;
  const wanted = { categories, types, titles, remote, availability, availableFrom, noticeWeeks };
  return { memberId: userId, visible, experienceYears, skills, ...wanted, details };
}

/** Rebuilds what search holds of her. It follows every change to her seeker profile, name, place or entries. */
export const refreshTerms = oncePerSave('seekers', async (tx, memberId) => {
  const seeker = await readSeeker(tx, memberId);
  if (!seeker) return;
  const terms = termsOf(seeker, await readOwnProfile(tx, memberId));
  await tx.db.updateTable('seekers').set(terms).where('memberId', '=', memberId).execute();
  announce(tx, memberId);
});

/** Saves the given fields and leaves the rest as they are. A first save makes a hidden profile. */
export function saveSeeker(ctx: Context, memberId: string, changes: SeekerChanges): Promise<OwnSeeker> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    const saved = (await readSeeker(tx, memberId)) ?? { ...BLANK_SEEKER, userId: memberId };
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    const seeker = tidy({ ...saved, ...Object.fromEntries(given) });
    requireNoProblems(seekerProblems(seeker));
    const row = rowOf(seeker);
    await tx.db
      .insertInto('seekers')
      .values({ ...row, createdAt: tx.now() })
      .onConflict((conflict) => conflict.column('memberId').doUpdateSet(row))
      .execute();
    await refreshTerms(tx, memberId);
    return seeker;
  });
}

/** Like `saveSeeker`, but never brings back a profile that she has deleted. */
export function changeSeeker(ctx: Context, memberId: string, changes: SeekerChanges): Promise<OwnSeeker> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    if (!(await readSeeker(tx, memberId))) throw noSeekerProfile();
    return saveSeeker(tx, memberId, changes);
  });
}

export function removeSeeker(ctx: Context, memberId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    await tx.db.deleteFrom('seekers').where('memberId', '=', memberId).execute();
    announce(tx, memberId);
    await dropAlertsFrom(tx, { kind: 'job:interest', actorId: memberId });
  });
}
