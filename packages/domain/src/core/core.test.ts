import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  calendarDate,
  cleanLine,
  daysBetween,
  distanceKm,
  endOfDayIn,
  fold,
  instantIn,
  optional,
  snapToGrid,
  todayIn,
  wallClockIn,
  wholeNumber,
} from '.';

const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const zone = fc.constantFrom(
  'Asia/Dhaka',
  'America/Los_Angeles',
  'Europe/Berlin',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
);
const moment = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });

describe('distance', () => {
  it.each([
    [0, 0, 0, 0, 0],
    [0, 0, 1, 1, 157.25],
    [-12, -94, 12, 86, 20015.11],
    [0, 179.99, 0, -179.99, 2.22],
  ])('from (%d, %d) to (%d, %d) is %d km', (lat, lng, toLat, toLng, km) => {
    expect(distanceKm({ lat, lng }, { lat: toLat, lng: toLng })).toBeCloseTo(km, 1);
  });

  it('rounds a home by at most 1.6 km, to a point that rounding leaves alone', () => {
    fc.assert(
      fc.property(point, (home) => {
        expect(distanceKm(home, snapToGrid(home))).toBeLessThan(1.6);
        expect(snapToGrid(snapToGrid(home))).toEqual(snapToGrid(home));
      }),
    );
  });
});

describe('the calendar', () => {
  it('ends a day at the first instant of the next, in every zone', () => {
    fc.assert(
      fc.property(zone, moment, (timeZone, now) => {
        const today = todayIn(timeZone, now);
        const end = endOfDayIn(timeZone, today);
        expect(todayIn(timeZone, new Date(end.getTime() - 1))).toBe(today);
        expect(daysBetween(today, todayIn(timeZone, end))).toBe(1);
      }),
    );
  });

  it('reads back the wall clock that it wrote', () => {
    fc.assert(
      fc.property(zone, moment, (timeZone, now) => {
        const shown = wallClockIn(timeZone, now);
        expect(wallClockIn(timeZone, instantIn(timeZone, shown))).toBe(shown);
      }),
    );
  });

  it('follows the change to summer time', () => {
    expect(instantIn('Europe/Berlin', '2027-03-28T18:00').toISOString()).toBe('2027-03-28T16:00:00.000Z');
    expect(wallClockIn('Europe/Berlin', instantIn('Europe/Berlin', '2027-03-28T02:30'))).toBe(
      '2027-03-28T03:30',
    );
    expect(addDays('2026-01-01', 90)).toBe('2026-04-01');
  });
});

describe('typed text', () => {
  it.each([
    ['José', ' JOSE '],
    ['D’Costa', "d'costa"],
    ['أحمد', 'احمد'],
    ['বগু\u09DCা', 'বগু\u09A1\u09BCা'],
    ['İstanbul', 'istanbul'],
  ])('folds %s and %s alike', (one, other) => expect(fold(one)).toBe(fold(other)));

  it('keeps Bengali vowels apart', () => expect(fold('কাল')).not.toBe(fold('কুল')));

  it('cleans any text into one storable line', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (typed) => !/[\0\n]| {2}|^ | $/.test(cleanLine(typed))),
    );
  });

  it('reads numbers and dates in any digits, and treats zero as a value', () => {
    expect(['২০', ' ٢٠ ', '２０'].map((typed) => wholeNumber(0, 40).parse(typed))).toEqual([20, 20, 20]);
    expect([0, '0', '', undefined].map((typed) => optional(wholeNumber(0, 40)).parse(typed))).toEqual([
      0,
      0,
      null,
      undefined,
    ]);
    expect(calendarDate.parse('২০২৭–০১–০৬')).toBe('2027-01-06');
    expect(calendarDate.safeParse('2027-02-30').success).toBe(false);
  });
});

it("reads the device's own clock for a zone that it does not know", () => {
  const own = Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect(wallClockIn('Europe/Renamed', new Date(0))).toBe(wallClockIn(own, new Date(0)));
});
