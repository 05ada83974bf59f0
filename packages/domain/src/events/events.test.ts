import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { wallClockIn } from '../core';
import { eventFormSchema, scheduleProblems } from './schedule';

const NOW = '2027-01-01T00:00:00.000Z';
const schema = eventFormSchema(() => new Date(NOW));
const typed = {
  title: 'Reunion',
  kind: 'reunion',
  venue: 'Hall',
  city: 'Berlin',
  details: 'Dinner',
  contactInfo: 'Lukas',
  timeZone: 'Europe/Berlin',
  startAt: '2027-03-28T18:00',
  endAt: '2027-03-28T21:00',
};

describe('the event form', () => {
  it('keeps 18:00 in Berlin at 16:00 UTC through three saves, on the day the clocks change', () => {
    let { startAt } = typed;
    for (let save = 0; save < 3; save += 1) {
      const saved = schema.parse({ ...typed, startAt });
      expect(saved.startAt).toBe('2027-03-28T16:00:00.000Z');
      startAt = wallClockIn(saved.timeZone, new Date(saved.startAt));
    }
  });

  it.each([
    ['', 'events.dateAndTime'],
    ['2027-02-30T10:00', 'events.dateAndTime'],
    ['2027-03-28T18:00', 'events.endBeforeStart'],
  ])('refuses the end "%s"', (endAt, message) => {
    expect(schema.safeParse({ ...typed, endAt }).error?.issues).toMatchObject([{ path: ['endAt'], message }]);
  });

  it('accepts a new schedule exactly when now, start and end come in that order', () => {
    const minutes = fc.integer({ min: -5, max: 5 });
    const at = (minute: number): string => new Date(Date.parse(NOW) + minute * 60_000).toISOString();
    fc.assert(
      fc.property(minutes, minutes, (start, end) => {
        const problems = scheduleProblems({ startAt: at(start), endAt: at(end) }, NOW);
        expect(Object.values(problems).some(Boolean)).toBe(!(start > 0 && end > start));
      }),
      { seed: 7 },
    );
  });
});
