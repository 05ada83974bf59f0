import { distanceKm } from '@community/domain/core';
import { RADII_KM, sharedFilters } from '@community/domain/search';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { requestDeletion } from '#modules/deletion';
import type { Viewer } from '#platform/viewer';
import { allItems, ok } from '#testing/client';
import { serverForFile } from '#testing/suite';
import { bandsOf, type Band } from './bands';
import { readBand, type Match } from './matches';
import { regionOf, regionsAround } from './regions';
import { oneSlipApart, shortenings } from './typos';

const server = await serverForFile();
const viewer = await server.member({ displayName: 'Viewer' });

type Found = { id: string; type: string; displayName: string };
const pathOf = (filters: Record<string, string>): string =>
  `/search?${new URLSearchParams({ type: 'people', ...filters })}`;
const names = async (filters: Record<string, string>): Promise<string[]> =>
  (await ok(viewer.get(pathOf(filters)))).items.map(({ displayName }: Found) => displayName);
const suggested = async (q: string): Promise<string[]> =>
  (await ok(viewer.get(`/people/suggestions?field=institute&q=${q}`))).items;

describe('a profile', () => {
  it('shows only public entries and no contact value, and is gone after a block', async () => {
    const member = await server.member({ contactPhone: '01712345678', contactEmail: 'a@example.org' });
    await ok(member.patch('/me', { phoneVisible: true }));
    await ok(member.post('/me/education', { institute: 'Open College', description: 'Secretnote' }));
    await ok(member.post('/me/education', { institute: 'Secretschool', onProfile: false }));
    await ok(member.post('/me/work', { company: 'Secretfirm', role: 'Clerk', onProfile: false }));
    const profile = await ok(viewer.get(`/users/${member.id}`));
    expect(profile).toMatchObject({ hasPhone: true, hasEmail: false, donor: null, work: [] });
    expect(JSON.stringify(profile)).not.toMatch(/Secret|1712345678|example\.org/);
    expect([await names({ q: 'secret' }), await suggested('secret')]).toEqual([[], []]);
    expect(await names({ q: 'open college' })).toHaveLength(1);

    await ok(member.put(`/me/blocks/${viewer.id}`));
    expect((await viewer.get(`/users/${member.id}`)).status).toBe(404);
    expect(await names({ q: 'open college' })).toEqual([]);
  });
});

describe('searching people', () => {
  it('forgives case, accents, order, prefixes and one typo, with the best match first', async () => {
    const cases = {
      jose: ['José Silva'],
      'SILVA jo': ['José Silva'],
      Wu: ['Wu Fan', 'Wumi Ade'],
      小明: ['王小明'],
      'anne-marie': ['Anne-Marie Roy'],
      'D’Costa': ["Leo D'Costa"],
      احمد: ['أحمد علي'],
      'nila r': ['Nila Rahman'],
      'Anne-Marie Ray': ['Anne-Marie Roy'],
      'sen omi': ['Omi Sen', 'Omi Kanti Sen', 'Omit Sen', 'Ami Sen'],
      rahmn: ['Nila Rahman'],
      rhaman: ['Nila Rahman'],
      শ্রাবন্তি: ['শ্রাবন্তী সেন'],
    };
    for (const displayName of new Set(Object.values(cases).flat())) await server.member({ displayName });
    for (const [q, expected] of Object.entries(cases)) expect(await names({ q }), q).toEqual(expected);
  });

  it('matches an institute and a batch year in the same entry', async () => {
    const member = await server.member({ displayName: 'Two Degrees' });
    const institute = 'Bangladesh University of Engineering and Technology';
    await ok(member.post('/me/education', { institute, batchYear: 2015 }));
    await ok(member.post('/me/education', { institute: 'DU', batchYear: 2018 }));
    expect(await names({ institute: 'BUET', batchYear: '2015' })).toEqual(['Two Degrees']);
    expect(await names({ q: 'buet 2015' })).toEqual(['Two Degrees']);
    expect(await names({ institute: 'BUET', batchYear: '2018' })).toEqual([]);
    expect(await names({ q: 'buet 2018' })).toEqual([]);
    expect(await suggested('buet')).toEqual([institute]);
  });

  it('lists classmates before those from an institute with a longer name', async () => {
    for (const institute of ['Tarn City College', 'Tarn College', 'Tarn Medical College', 'Tarn College']) {
      const member = await server.member({ displayName: institute });
      await ok(member.post('/me/education', { institute, batchYear: 2011 }));
    }
    const found = await names({ institute: 'tarn college', batchYear: '2011' });
    expect(found.map((name) => name === 'Tarn College')).toEqual([true, true, false, false]);
  });

  it('finds only donors by blood group, and "All" keeps to the types that have the filter', async () => {
    const donor = await server.member({ displayName: 'Rare Donor', city: 'ঢাকা' });
    await ok(donor.put('/me/donor', { bloodGroup: 'AB-', city: 'Dhaka', consent: true }));
    expect(await names({ bloodGroup: 'AB-', city: 'Dacca' })).toEqual(['Rare Donor']);
    expect(await names({ q: 'AB−' })).toEqual(['Rare Donor']);
    const { items } = await ok(viewer.get(pathOf({ type: 'all', bloodGroup: 'AB-' })));
    expect(items.map(({ type }: Found) => type)).toEqual(['people', 'donors']);
    await ok(donor.delete('/me/donor'));
    expect(await names({ bloodGroup: 'AB-' })).toEqual([]);
  });

  it('refuses a filter that the chosen type does not have', async () => {
    const { status, body } = await viewer.get(pathOf({ type: 'jobs', institute: 'BUET' }));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['institute']]);
  });

  it('lists the nearest first, and then those in the city without a point', async () => {
    const city = 'Pointville';
    for (const [displayName, lat] of Object.entries({ Far: 10.1, Near: 10.02, Outside: 11 }))
      await server.member({ displayName, city, geo: { lat, lng: 10 } });
    await server.member({ displayName: 'Unplaced', city });
    expect(await names({ city, lat: '10', lng: '10', radiusKm: '25' })).toEqual(['Near', 'Far', 'Unplaced']);
  });

  it('gives each unchanged row once while others come and go between pages', async () => {
    const ids: string[] = [];
    for (let n = 0; n < 24; n += 1)
      ids.push((await server.member({ displayName: n % 2 ? 'Pager' : 'Pagerson' })).id);
    const first = await ok(viewer.get(pathOf({ q: 'pager' })));
    await requestDeletion(server.ctx, first.items[0].id);
    await server.member({ displayName: 'Pager' });
    const second = await ok(viewer.get(pathOf({ q: 'pager', cursor: first.nextCursor })));
    const seen = [...first.items, ...second.items].map(({ id }: Found) => id);
    expect(seen.filter((id) => ids.includes(id)).sort()).toEqual(ids.sort());
    expect(await allItems(viewer, pathOf({ type: 'all', q: 'pager' }))).toHaveLength(24);
    expect((await ok(viewer.get(pathOf({ q: 'pager', page: '2' })))).items).toHaveLength(4);
  });

  it('reads a band the same way whether it counts as small, large or very large', async () => {
    const [lat, lng] = ['-30', '180'];
    for (const east of [179.98, 179.98, -179.98, 180, 180, 179.5])
      await server.member({ displayName: 'Dateliner', geo: { lat: -30, lng: east } });
    const who = { id: viewer.id } as Viewer;
    for (const [place, expected] of [
      [{}, 6],
      [{ lat, lng }, 5],
    ] as const) {
      const [band] = await bandsOf(server.ctx, who, sharedFilters.parse({ q: 'dateliner', ...place }));
      const read = (after: Match | null, count: number, glanced: number, fetched: number): Promise<Match[]> =>
        readBand(server.ctx, viewer.id, band as Band, after, count, { glanced, fetched });
      const all = await read(null, 21, 1, 1000);
      expect(all).toHaveLength(expected);
      for (const [glanced, fetched] of [
        [1, 1000],
        [1, 2],
        [1000, 2],
      ] as const)
        expect(await read(all[0] ?? null, 2, glanced, fetched)).toEqual(all.slice(1, 3));
    }
  });

  it('forgets a member and her words as soon as she asks for deletion', async () => {
    const member = await server.member({ displayName: 'Zyxwv Leaver' });
    await ok(member.post('/me/education', { institute: 'Zyxwv Academy' }));
    await requestDeletion(server.ctx, member.id);
    expect(await names({ q: 'zyxwv' })).toEqual([]);
    const words = server.ctx.db.selectFrom('vocabulary').select('text').where('text', 'ilike', '%zyxwv%');
    expect(await words.execute()).toEqual([]);
  });

  it('takes any text literally', async () => {
    const odd = ['%', "'", '"\\', 'a\u0000b', "x':* | !y", 'c++ & c#'];
    for (const q of [...odd, ...fc.sample(fc.string({ unit: 'binary' }), { numRuns: 10, seed: 1 })]) {
      expect((await viewer.get(pathOf({ type: 'all', q }))).status, q).toBe(200);
      expect((await viewer.get(pathOf({ institute: q, profession: q }))).status, q).toBe(200);
    }
    expect(await names({ q: '%' })).toEqual([]);
    expect((await viewer.get(pathOf({ page: '-1' }))).status).toBe(400);
  });
});

it('finds any word that is one slip away through its shortenings', () => {
  const word = fc.stringMatching(/^[abc]{2,5}$/);
  const property = fc.property(word, word, (a, b) => {
    expect(oneSlipApart(a, b)).toBe(oneSlipApart(b, a));
    if (oneSlipApart(a, b)) expect(shortenings(a).some((one) => shortenings(b).includes(one))).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('covers every point of a circle with its regions, at the poles and the date line too', () => {
  const within = (most: number): fc.Arbitrary<number> =>
    fc.integer({ min: -50 * most, max: 50 * most }).map((cell) => cell / 50);
  const point = (lat: number, lng: number): fc.Arbitrary<{ lat: number; lng: number }> =>
    fc.record({ lat: within(lat), lng: within(lng) });
  const property = fc.property(
    point(89, 180),
    point(1, 1),
    fc.constantFrom(...RADII_KM),
    (centre, step, radiusKm) => {
      const other = {
        lat: centre.lat + (step.lat * radiusKm) / 100,
        lng: centre.lng + (step.lng * radiusKm) / 100,
      };
      fc.pre(distanceKm(centre, other) <= radiusKm);
      expect(regionsAround({ centre, radiusKm })).toContain(regionOf(other));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
