import { z } from 'zod';
import { cityName, instant, instantIn, timeZoneName, withRules, type Problems } from '../core';
import { rule } from '../messages';
import { eventInput, type EventInput } from './inputs';

type Times = Pick<EventInput, 'startAt' | 'endAt'>;

/** An event that is under way may keep its start, so `savedStart` is exempt from being in the future. */
export function scheduleProblems({ startAt, endAt }: Times, now: string, savedStart?: string): Problems {
  return {
    startAt: startAt !== savedStart && startAt <= now && 'events.startPassed',
    endAt:
      endAt <= startAt
        ? 'events.endBeforeStart'
        : startAt === savedStart && endAt <= now && 'events.endPassed',
  };
}

const wallClock = z
  .string()
  .refine((typed) => instant.safeParse(`${typed}:00Z`).success, { error: rule('events.dateAndTime') });

const atVenue = eventInput
  .extend({ startAt: wallClock, endAt: wallClock, timeZone: timeZoneName, city: cityName })
  .transform((typed) => ({
    ...typed,
    startAt: instantIn(typed.timeZone, typed.startAt).toISOString(),
    endAt: instantIn(typed.timeZone, typed.endAt).toISOString(),
  }));
export type EventFormSchema = typeof atVenue;

/** The form takes times as the venue's clocks show them, and gives instants. */
export function eventFormSchema(now: () => Date, savedStart?: string): EventFormSchema {
  // The form shows whole minutes.
  const shownStart = savedStart && `${savedStart.slice(0, 16)}:00.000Z`;
  return withRules(atVenue, (times) => scheduleProblems(times, now().toISOString(), shownStart));
}
