/** A day as `YYYY-MM-DD`. Such strings compare in calendar order. */
export type CalendarDate = string;
/** A reading of a wall clock as `YYYY-MM-DDTHH:mm`. */
export type WallClock = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone?: string): Intl.DateTimeFormat {
  const key = timeZone?.toLowerCase() ?? '';
  const two = '2-digit';
  const clock =
    clocks.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: two,
      day: two,
      hour: two,
      minute: two,
    });
  clocks.set(key, clock);
  return clock;
}

export function isTimeZone(name: string): boolean {
  try {
    return /^[a-z]/i.test(name) && Boolean(clockOf(name));
  } catch {
    return false;
  }
}

/** The zone, or undefined for the device's own where an old phone lacks it, such as `Europe/Kyiv`, and would throw. */
function knownZone(timeZone: string): string | undefined {
  return isTimeZone(timeZone) ? timeZone : undefined;
}

/** What the clocks of a zone show at an instant. */
export function wallClockIn(timeZone: string, instant: Date): WallClock {
  const [month, day, year, hour, minute] = clockOf(knownZone(timeZone)).format(instant).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function todayIn(timeZone: string, now: Date): CalendarDate {
  return wallClockIn(timeZone, now).slice(0, 10);
}

/** When a zone's clocks show this time. A repeated time is its first occurrence; a skipped one moves forward. */
export function instantIn(timeZone: string, wallClock: WallClock): Date {
  const asUtc = Date.parse(`${wallClock}:00Z`);
  const withOffsetAt = (sample: number): Date =>
    new Date(asUtc - (Date.parse(`${wallClockIn(timeZone, new Date(sample))}:00Z`) - sample));
  const [before, after] = [withOffsetAt(asUtc - DAY_MS), withOffsetAt(asUtc + DAY_MS)];
  return [before, after].find((instant) => wallClockIn(timeZone, instant) === wallClock) ?? before;
}

export function startOfDayIn(timeZone: string, date: CalendarDate): Date {
  return instantIn(timeZone, `${date}T00:00`);
}

/** The first instant after the day, so `now < endOfDayIn(…)` holds all through it. */
export function endOfDayIn(timeZone: string, date: CalendarDate): Date {
  return startOfDayIn(timeZone, addDays(date, 1));
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
