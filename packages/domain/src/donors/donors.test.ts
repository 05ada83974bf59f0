import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, daysBetween, HOUR_MS, todayIn } from '../core';
import {
  donorStatus,
  eligibleFrom,
  invitationPath,
  languageKey,
  readInvitation,
  readyInstant,
  type Availability,
} from '.';

const day = fc.integer({ min: 0, max: 500 }).map((days) => addDays('2026-01-01', days));
const availability: fc.Arbitrary<Availability> = fc.record({
  available: fc.boolean(),
  lastDonation: fc.option(day),
  restDays: fc.integer({ min: 90, max: 365 }),
  pausedUntil: fc.option(day),
});
// Santiago and Havana change their clocks at midnight.
const zone = fc.constantFrom(
  'Asia/Dhaka',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Pacific/Kiritimati',
);

describe('a donor’s status', () => {
  it('is ready exactly when she is available, rested and not paused', () => {
    fc.assert(
      fc.property(availability, day, (donor, today) => {
        const rested = !donor.lastDonation || daysBetween(donor.lastDonation, today) >= donor.restDays;
        const paused = donor.pausedUntil !== null && today <= donor.pausedUntil;
        expect(donorStatus(donor, today) === 'ready').toBe(donor.available && rested && !paused);
      }),
    );
  });

  it('agrees with the stored instant on either side of her own midnight', () => {
    const offset = fc.oneof(fc.constantFrom(-1, 0), fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS }));
    fc.assert(
      fc.property(availability, zone, offset, (donor, timeZone, ms) => {
        const readyAt = readyInstant(donor, timeZone);
        fc.pre(readyAt !== null && eligibleFrom(donor) !== null);
        const today = todayIn(timeZone, new Date(Date.parse(readyAt) + ms));
        expect(donorStatus(donor, today) === 'ready').toBe(ms >= 0);
      }),
    );
  });

  it('names the reason that ends later', () => {
    const donor = { available: true, lastDonation: '2026-01-01', restDays: 90 };
    expect(donorStatus({ ...donor, pausedUntil: '2026-02-01' }, '2026-01-15')).toBe('resting');
    expect(donorStatus({ ...donor, pausedUntil: '2026-06-01' }, '2026-01-15')).toBe('paused');
  });
});

describe('an invitation', () => {
  it('carries any script and punctuation through its link', () => {
    const invitation = { country: 'BD', city: 'ঢাকা', institute: 'A&M + C# = 100%?' };
    const query = new URL(invitationPath(invitation), 'https://example.org').searchParams;
    expect(readInvitation(Object.fromEntries(query))).toEqual(invitation);
  });

  it('leaves out a damaged part and keeps the rest', () => {
    expect(readInvitation({ country: 'XX', city: 'Khulna', institute: ['a', 'b'] })).toEqual({
      city: 'Khulna',
    });
  });
});

it('matches a language under any of its names, and an unknown one as itself', () => {
  expect(['bn', 'Bangla', ' BENGALI', 'বাংলা', 'Sylheti'].map(languageKey)).toEqual([
    'bn',
    'bn',
    'bn',
    'bn',
    'sylheti',
  ]);
});
