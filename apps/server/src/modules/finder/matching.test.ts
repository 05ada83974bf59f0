import { randomUUID } from 'node:crypto';
import { BLOOD_GROUPS, type BloodGroup } from '@community/domain/blood';
import {
  addDays,
  distanceKm,
  fold,
  snapToGrid,
  todayIn,
  type GeoPoint,
  type Page,
} from '@community/domain/core';
import { readyInstant } from '@community/domain/donors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cityKeyOf } from '#modules/places';
import { insertRows } from '#platform/database/bulk';
import type { Viewer } from '#platform/viewer';
import { allItems, ok } from '#testing/client';
import { serverForFile } from '#testing/suite';
import { findRecipients, listDonors, pageDonorsFor } from '.';
import type { DonorKey } from './matching';
import { donorSearch } from './search';

const server = await serverForFile({ env: { LIMIT_SCALE: '100' } });

/** The specification's table, written out so that it checks the domain's rule too. */
const GIVERS: Record<BloodGroup, string> = {
  'O-': 'O-',
  'O+': 'O+ O-',
  'A-': 'A- O-',
  'A+': 'A+ A- O+ O-',
  'B-': 'B- O-',
  'B+': 'B+ B- O+ O-',
  'AB-': 'AB- A- B- O-',
  'AB+': BLOOD_GROUPS.join(' '),
};
const PLACES = [
  { lat: 23.8, lng: 90.4 },
  { lat: 0, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 89.9, lng: 20 },
  { lat: -90, lng: 0 },
  { lat: 69.6, lng: -179.9 },
];

const hundredths = (span: number): fc.Arbitrary<number> =>
  fc.noBias(fc.integer({ min: -span * 100, max: span * 100 })).map((value) => value / 100);
const oneOf = <T>(...values: T[]): fc.Arbitrary<T> => fc.noBias(fc.constantFrom(...values));
const sometimes = <T>(value: fc.Arbitrary<T>, absentIn = 2): fc.Arbitrary<T | null> =>
  fc.noBias(fc.option(value, { freq: absentIn }));
const rarely = <T>(value: T, oneIn: number): fc.Arbitrary<T | null> =>
  oneOf(value, ...Array<null>(oneIn - 1).fill(null));

/** Crowded at each place, so that cells tie, and thinning out past the widest radius. */
const point: fc.Arbitrary<GeoPoint> = fc
  .tuple(oneOf(...PLACES), oneOf(0.03, 0.1, 0.5, 1.2), hundredths(1), hundredths(1))
  .map(([place, span, north, east]) => ({
    lat: Math.max(-90, Math.min(90, place.lat + span * north)),
    lng: ((place.lng + (Math.abs(place.lat) > 89 ? 180 : span) * east + 540) % 360) - 180,
  }));
const anywhere = fc.record({ lat: hundredths(90), lng: hundredths(180) });
const city = oneOf(
  { country: 'BD', city: 'Dhaka' },
  { country: 'IN', city: 'Hyderabad' },
  { country: 'PK', city: 'Hyderabad' },
);
const institute = oneOf('Dhaka College', 'Dhaka University', 'Rajshahi University');
const batchYear = oneOf(2015, 2018);

const donor = fc.record({
  bloodGroup: oneOf(...BLOOD_GROUPS),
  home: city,
  geo: sometimes(
    fc.oneof({ arbitrary: point, weight: 12 }, { arbitrary: anywhere, weight: 1 }).map(snapToGrid),
    10,
  ),
  off: rarely(true, 10),
  daysSinceDonation: oneOf(null, null, null, 30, 89, 90, 91),
  confirmedMonth: oneOf(660, 680, 683),
  hidden: rarely(true, 20),
  muted: rarely(true, 10),
  block: oneOf('blocks', 'blocked', ...Array<null>(30).fill(null)),
  profession: oneOf('Teacher', 'Teacher', 'Teacher', 'Civil Engineer'),
  education: fc.array(fc.record({ institute, batchYear, onProfile: oneOf(true, true, false) }), {
    maxLength: 2,
  }),
});

const searcher = await server.member();
const viewer = { id: searcher.id } as Viewer;
const today = todayIn('UTC', server.clock.now());
/** Teachers and engineers who are all switched off. Behind such a crowd, a filtered search gives up walking and uses the index. */
const crowd = [{ lat: -16.7, lng: 180 }, { lat: -16.7, lng: -179.98 }, null].flatMap((geo) =>
  fc.sample(donor, 200).map((traits) => ({
    ...traits,
    geo,
    home: { country: 'BD', city: 'Dhaka' },
    bloodGroup: 'O-' as const,
    off: true,
    hidden: null,
    block: null,
    confirmedMonth: 670,
    profession: 'Teaching Engineer',
  })),
);
const donors = [...fc.sample(donor, 1200), ...crowd].map((traits) => ({ ...traits, id: randomUUID() }));
type Donor = (typeof donors)[number];

async function store(): Promise<void> {
  const { db } = server.ctx;
  const createdAt = server.ctx.now();
  const placeOf = ({ home }: Donor): object => ({ ...home, cityKey: cityKeyOf(home.country, home.city) });
  const toMember = (one: Donor): object => {
    const { id, profession, hidden, muted } = one;
    return {
      id,
      displayName: 'Donor',
      profession,
      hidden: !!hidden,
      alertRequests: !muted,
      createdAt,
      ...placeOf(one),
    };
  };
  const toDonor = (one: Donor): object => {
    const { id: memberId, bloodGroup, geo, confirmedMonth, daysSinceDonation: days } = one;
    const lastDonation = days === null ? null : addDays(today, -days);
    const readyAt = readyInstant(
      { available: !one.off, lastDonation, restDays: 90, pausedUntil: null },
      'UTC',
    );
    const consent = { consentAt: createdAt, consentVersion: 1, confirmedAt: createdAt };
    return { memberId, bloodGroup, geo, confirmedMonth, readyAt, ...consent, ...placeOf(one) };
  };
  const toEntries = ({ id: memberId, education }: Donor): object[] =>
    education.map((entry) => ({
      ...entry,
      id: randomUUID(),
      memberId,
      instituteKey: fold(entry.institute),
      createdAt,
    }));
  const toBlock = ({ id, block }: Donor): object =>
    block === 'blocks'
      ? { blockerId: id, blockedId: searcher.id, createdAt }
      : { blockerId: searcher.id, blockedId: id, createdAt };
  await insertRows(db, 'members', donors.map(toMember));
  await insertRows(db, 'donors', donors.map(toDonor));
  await insertRows(db, 'education', donors.flatMap(toEntries));
  await insertRows(db, 'blocks', donors.filter(({ block }) => block).map(toBlock));
  await listDonors(
    server.ctx,
    donors.map(({ id }) => id),
  );
}
await store();

interface Where {
  centre: GeoPoint | null;
  radiusKm: number;
  home: Donor['home'];
}

const isEligible = ({ off, daysSinceDonation }: Donor): boolean => !off && (daysSinceDonation ?? 90) >= 90;
const gives = (one: Donor, patient: BloodGroup): boolean =>
  GIVERS[patient].split(' ').includes(one.bloodGroup);

/** The rules read plainly: look at everyone, then sort. */
function bruteForce({ centre, radiusKm, home }: Where, wanted: (one: Donor) => boolean): string[] {
  const kmTo = ({ geo }: Donor): number | null => centre && geo && distanceKm(centre, geo);
  const metres = (one: Donor): number => Math.round((kmTo(one) ?? 1e6) * 1000);
  const inReach = (one: Donor): boolean =>
    kmTo(one) === null ? one.home.country === home.country : Number(kmTo(one)) <= radiusKm;
  return donors
    .filter((one) => !one.hidden && !one.block && wanted(one) && inReach(one))
    .sort((a, b) => metres(a) - metres(b) || b.confirmedMonth - a.confirmedMonth || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

const centre = sometimes(
  fc.oneof(point, point.map(snapToGrid), oneOf(...PLACES), oneOf({ lat: -16.8, lng: -180 })),
  5,
);
const search = fc.record({
  where: fc.record({ centre, radiusKm: oneOf(5, 25, 100, 100), home: city }),
  filters: fc.record({
    forPatient: sometimes(oneOf(...BLOOD_GROUPS, 'AB+' as const), 4),
    bloodGroup: oneOf<BloodGroup | null>('O-', 'A+', 'AB+', null, null, null, null, null, null),
    includeUnavailable: rarely(true, 4),
    profession: oneOf('teach', 'engineer', null, null, null),
    institute: oneOf('Dhaka University', 'university', null, null, null, null),
    batchYear: rarely(2018, 5),
  }),
});

test('a search equals brute force in members and order, by cursor and by page number', async () => {
  const property = fc.asyncProperty(search, async ({ where, filters }) => {
    // Paging through a whole crowd would be slow.
    fc.pre(!filters.includeUnavailable || filters.profession !== null);
    const { forPatient, bloodGroup, includeUnavailable, profession, institute, batchYear } = filters;
    const studied = (entry: Donor['education'][number]): boolean =>
      entry.onProfile &&
      fold(entry.institute).includes(fold(institute ?? '')) &&
      entry.batchYear === (batchYear ?? entry.batchYear);
    const expected = bruteForce(
      where,
      (one) =>
        (!!includeUnavailable || isEligible(one)) &&
        gives(one, forPatient ?? 'AB+') &&
        one.bloodGroup === (bloodGroup ?? one.bloodGroup) &&
        fold(one.profession).includes(profession ?? '') &&
        (!(institute || batchYear) || one.education.some(studied)),
    );
    const place = { ...where.home, ...(where.centre && { ...where.centre, radiusKm: where.radiusKm }) };
    const given = Object.entries({ ...filters, ...place }).filter(([, value]) => value !== null);
    const path = `/search?type=donors&${new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]))}`;
    expect((await allItems(searcher, path)).map(({ id }) => id)).toEqual(expected);
    const second: Page<Donor> = await ok(searcher.get(`${path}&page=2`));
    expect(second.items.map(({ id }) => id)).toEqual(expected.slice(20, 40));
  });
  await fc.assert(property, { numRuns: 60 });
});

test('a filtered search resumes after any donor, whether it then walks or uses the index', async () => {
  const where = { centre: { lat: -16.8, lng: 180 }, radiusKm: 100, home: { country: 'BD', city: 'Dhaka' } };
  const expected = bruteForce(where, (one) => isEligible(one) && one.profession === 'Civil Engineer');
  const filters = { ...where.centre, ...where.home, radiusKm: 100 as const, profession: 'engineer' };
  const read = (after: DonorKey | null, limit: number) =>
    donorSearch.find(server.ctx, viewer, filters, { after, offset: 0, limit });
  const all = await read(null, 200);
  expect(all.map(({ item }) => item.id)).toEqual(expected);
  expect(all.length).toBeGreaterThan(20);
  for (const [at, { key }] of all.entries())
    expect((await read(key, 21)).map(({ item }) => item.id)).toEqual(expected.slice(at + 1, at + 22));
});

test("a request's list and its alerts equal brute force in members and order", async () => {
  const caller = { viewer, ip: '127.0.0.1' };
  const request = fc.record({
    centre,
    home: city,
    bloodGroup: oneOf(...BLOOD_GROUPS),
    limit: oneOf(1, 30, 200),
  });
  const property = fc.asyncProperty(request, async ({ centre, home, bloodGroup, limit }) => {
    const need = {
      ownerId: searcher.id,
      bloodGroup,
      geo: centre,
      cityKey: cityKeyOf(home.country, home.city),
    };
    const where = { centre, home, radiusKm: 50 };
    const matches = (one: Donor): boolean => isEligible(one) && gives(one, bloodGroup);

    const listed: string[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<{ id: string }> = await pageDonorsFor(server.ctx, caller, need, { cursor });
      listed.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(listed).toEqual(bruteForce(where, matches));

    const alertable = bruteForce(where, (one) => matches(one) && !one.muted);
    expect(await findRecipients(server.ctx, need, { limit })).toEqual(alertable.slice(0, limit));
    const except = alertable.slice(0, 3);
    expect(await findRecipients(server.ctx, need, { limit, except })).toEqual(alertable.slice(3, 3 + limit));
  });
  await fc.assert(property, { numRuns: 40 });
});

test('"I can answer" equals brute force in members and order', async () => {
  const need = fc.record({
    bloodGroup: oneOf(...BLOOD_GROUPS),
    home: city,
    geo: sometimes(point, 12),
    neededBy: oneOf(addDays(today, 1), addDays(today, 2)),
    owner: oneOf(...donors.slice(0, 100)),
    state: oneOf('fulfilled', 'expired', 'hidden', ...Array<string>(12).fill('open')),
  });
  const needs = fc.sample(need, 400).map((traits) => ({ ...traits, id: randomUUID() }));
  type Need = (typeof needs)[number];
  const toRow = ({ home, owner, state, ...rest }: Need): object => ({
    ...{ ...rest, ...home, cityKey: cityKeyOf(home.country, home.city), ownerId: owner.id },
    ...{ units: 1, place: 'Clinic', timeZone: 'UTC', contactPhone: '', createdAt: server.ctx.now() },
    expiresAt: state === 'expired' ? server.ctx.now() : `${rest.neededBy}T23:59:59Z`,
    status: state === 'fulfilled' ? state : 'open',
    hidden: state === 'hidden',
  });
  await insertRows(server.ctx.db, 'requests', needs.map(toRow));

  const property = fc.asyncProperty(oneOf(...donors.slice(0, 100).filter(isEligible)), async (giver) => {
    const kmTo = ({ geo }: Need): number | null => geo && giver.geo && distanceKm(giver.geo, geo);
    const metres = (one: Need): number => Math.round((kmTo(one) ?? 1e6) * 1000);
    const expected = needs
      .filter(({ state, owner }) => state === 'open' && !owner.hidden && owner !== giver)
      .filter((one) => gives(giver, one.bloodGroup))
      .filter((one) =>
        kmTo(one) === null ? one.home.country === giver.home.country : Number(kmTo(one)) <= 50,
      )
      .sort(
        (a, b) => metres(a) - metres(b) || a.neededBy.localeCompare(b.neededBy) || (a.id < b.id ? -1 : 1),
      );
    const listed = await allItems(server.actAs(giver.id), '/requests?view=answerable');
    expect(listed.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  await fc.assert(property, { numRuns: 25 });
});
