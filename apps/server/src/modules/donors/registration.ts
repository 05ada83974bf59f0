import { randomUUID } from 'node:crypto';
import { fold, todayIn } from '@community/domain/core';
import {
  CONSENT_VERSION,
  donorDateProblems,
  languageKey,
  MIN_REST_DAYS,
  type DonorChanges,
  type DonorRegistration,
  type ListedDonor,
} from '@community/domain/donors';
import type { EducationInput } from '@community/domain/members';
import { phoneProblem } from '@community/domain/phone';
import { dropAlerts } from '#modules/alerts';
import { addEntries, lockMember, readEntries, saveProfile } from '#modules/members';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { found, requireNoProblems } from '#platform/errors';
import { runHooks } from '#platform/feature';
import { announceDonor, confirmation, type Confirmation } from './changes';
import { insertDonation } from './donations';
import { notRegistered } from './own-view';
import { readPublicDonor } from './public-view';
import type { DonorRow } from './tables';

function withoutRepeats(languages: string[]): string[] {
  return [...new Map(languages.map((language) => [languageKey(language), language])).values()];
}

type Member = Awaited<ReturnType<typeof lockMember>>;
type Place = Pick<DonorRow, 'country' | 'city'>;

/** Checks a save, and makes the part of it that belongs to her profile. */
async function checkAndSavePhone(tx: Context, member: Member, changes: DonorChanges): Promise<void> {
  const { contactPhone, phoneVisible } = changes;
  requireNoProblems({
    ...donorDateProblems(changes, todayIn(member.timeZone, tx.clock.now())),
    contactPhone: phoneProblem(contactPhone, member.country),
  });
  if (contactPhone === undefined && phoneVisible === undefined) return;
  await saveProfile(tx, member.id, { contactPhone, phoneVisible });
}

/** The columns that a save sets; an undefined one stays as it is. A save also confirms that she is still there. */
function columnsOf(
  tx: Context,
  member: Member,
  changes: DonorChanges,
  place: Place,
): Partial<DonorRow> & Pick<DonorRow, 'cityKey'> & Confirmation {
  const { bloodGroup, geo, available, pausedUntil, area, callHours, note, restDays, languages } = changes;
  return {
    ...{ bloodGroup, geo, available, pausedUntil, area, callHours, note },
    ...place,
    ...confirmation(tx),
    cityKey: cityKeyOf(place.country, place.city),
    profileCityKey: changes.city && member.cityKey,
    restDays: restDays === null ? MIN_REST_DAYS : restDays,
    languages: languages === undefined ? undefined : withoutRepeats(languages ?? []),
  };
}

async function finishSave(tx: Context, memberId: string, { lastDonation }: DonorChanges): Promise<void> {
  if (lastDonation) await insertDonation(tx, memberId, lastDonation, 'lastDonation');
  await announceDonor(tx, memberId);
}

/** Saves the given fields and leaves the rest as they are. */
export function changeDonor(ctx: Context, memberId: string, changes: DonorChanges): Promise<void> {
  return ctx.transaction(async (tx) => {
    const member = await lockMember(tx, memberId);
    const saved = await tx.db
      .selectFrom('donors')
      .select(['country', 'city'])
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    if (!saved) throw notRegistered();
    await checkAndSavePhone(tx, member, changes);
    const { country = saved.country, city = saved.city } = changes;
    const columns = columnsOf(tx, member, changes, { country, city });
    await tx.db.updateTable('donors').set(columns).where('memberId', '=', memberId).execute();
    await finishSave(tx, memberId, changes);
  });
}

async function addInstitute(tx: Context, memberId: string, entry: EducationInput): Promise<void> {
  const { education } = await readEntries(tx, memberId);
  if (education.some(({ institute }) => fold(institute) === fold(entry.institute))) return;
  await addEntries(tx, memberId, 'education', [{ ...entry, id: randomUUID() }]);
}

/** Registers her, or registers her afresh. Optional fields that are left out keep their values. */
export function registerDonor(
  ctx: Context,
  memberId: string,
  registration: DonorRegistration,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    const member = await lockMember(tx, memberId);
    const {
      bloodGroup,
      city,
      country = member.country,
      available = true,
      institute,
      batchYear,
    } = registration;
    // The profile goes first, so that her place in search is written once.
    await checkAndSavePhone(tx, member, registration);
    if (institute) await addInstitute(tx, memberId, { institute, batchYear });
    const columns = {
      ...columnsOf(tx, member, registration, { country, city }),
      ...{ bloodGroup, country, city, available },
      consentAt: tx.now(),
      consentVersion: CONSENT_VERSION,
    };
    await tx.db
      .insertInto('donors')
      .values({ ...columns, memberId })
      .onConflict((conflict) => conflict.column('memberId').doUpdateSet(columns))
      .execute();
    await finishSave(tx, memberId, registration);
  });
}

/** Deletes her donor record, history and reminders at once. */
export function removeDonor(ctx: Context, memberId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    await tx.db.deleteFrom('donors').where('memberId', '=', memberId).execute();
    await announceDonor(tx, memberId);
    await dropAlerts(tx, memberId, ['donor:ready', 'donor:confirm']);
    await runHooks(tx, (feature) => feature.onDonorLeft?.(tx, memberId));
  });
}

class Rehearsal extends Error {
  constructor(readonly shown: ListedDonor) {
    super('Rolled back');
  }
}

/** What others would see after this registration: it is really made and read back, then rolled back. */
export function rehearseRegistration(
  ctx: Context,
  memberId: string,
  draft: Omit<DonorRegistration, 'consent'>,
): Promise<ListedDonor> {
  return ctx
    .transaction(async (tx) => {
      await registerDonor(tx, memberId, { ...draft, consent: true });
      throw new Rehearsal(found(await readPublicDonor(tx, memberId)));
    })
    .catch((error: unknown) => {
      if (error instanceof Rehearsal) return error.shown;
      throw error;
    });
}
