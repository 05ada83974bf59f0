import { canGive, type BloodGroup } from '../blood';
import { addDays, type CalendarDate, type Problems } from '../core';
import type { DonorStatus } from '../donors';
import type { MessageKey } from '../messages';
import { phoneProblem } from '../phone';
import type { RequestInput } from './inputs';

export const MAX_OPEN_REQUESTS = 3;
/** The most donors that one request alerts, over its posting and all its edits. */
export const MAX_ALERTED = 200;
const MAX_DAYS_AHEAD = 365;

export function latestNeededBy(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_DAYS_AHEAD);
}

function neededByProblem(neededBy: CalendarDate, today: CalendarDate): MessageKey | null {
  if (neededBy < today) return 'requests.pastDate';
  return neededBy > latestNeededBy(today) ? 'requests.tooFarAhead' : null;
}

/** `today` is the day in the request's zone; `country` is the member's, with which her phone is read. */
export function requestProblems(
  { neededBy, contactPhone }: Pick<RequestInput, 'neededBy' | 'contactPhone'>,
  { today, country }: { today: CalendarDate; country: string },
): Problems {
  return { neededBy: neededByProblem(neededBy, today), contactPhone: phoneProblem(contactPhone, country) };
}

export type Obstacle = 'notDonor' | 'incompatible' | Exclude<DonorStatus, 'ready'>;

/** Why a member cannot give to this patient now, or null if she can. */
export function obstacleToGiving(
  donor: { bloodGroup: BloodGroup; status: DonorStatus } | null | undefined,
  patient: BloodGroup,
): Obstacle | null {
  if (!donor) return 'notDonor';
  if (!canGive(donor.bloodGroup, patient)) return 'incompatible';
  return donor.status === 'ready' ? null : donor.status;
}
