import { BLOOD_GROUPS } from '@community/domain/blood';
import { cleanLine, HOUR_MS } from '@community/domain/core';
import { donorItem } from '@community/domain/finder';
import { describe, expect, test } from 'vitest';
import { setStanding } from '#modules/members';
import { allItems, ok, type Json } from '#testing/client';
import type { TestMember } from '#testing/server';
import { serverForFile } from '#testing/suite';
import { cellOf } from './sphere';

const server = await serverForFile();
const seeker = await server.member();

let towns = 0;
/** A city and a point that no other test uses. */
function newTown(): { city: string; geo: { lat: number; lng: number }; near: string } {
  towns += 1;
  const geo = { lat: -40, lng: towns * 4 };
  return { city: `Town ${'x'.repeat(towns)}`, geo, near: `lat=${geo.lat}&lng=${geo.lng}` };
}

async function donor(record: object, profile?: Parameters<typeof server.member>[0]): Promise<TestMember> {
  const member = await server.member(profile);
  await ok(member.put('/me/donor', { bloodGroup: 'O-', consent: true, ...record }));
  return member;
}

const find = (query: string, viewer = seeker): Promise<Json[]> =>
  allItems(viewer, `/search?type=donors&${query}`);
const ids = async (query: string, viewer = seeker): Promise<string[]> =>
  (await find(query, viewer)).map(({ id }) => id);

describe('by group and place', () => {
  test('27 of the 64 pairs match, however the group is written', async () => {
    const { city } = newTown();
    for (const bloodGroup of BLOOD_GROUPS) await donor({ city, bloodGroup });
    const groups = async (query: string): Promise<string[]> =>
      (await find(`city=${city}&${query}`)).map(({ bloodGroup }) => bloodGroup).sort();
    const pairs = await Promise.all(
      BLOOD_GROUPS.map((group) => groups(`forPatient=${encodeURIComponent(group)}`)),
    );
    expect(pairs.flat()).toHaveLength(27);
    expect(await groups('forPatient=A%2B')).toEqual(['A+', 'A-', 'O+', 'O-']);
    for (const written of ['AB%2B', 'AB+']) expect(await groups(`bloodGroup=${written}`)).toEqual(['AB+']);
    for (const written of ['O−', 'o-ve', 'O negative'])
      for (const filter of ['bloodGroup', 'q']) expect(await groups(`${filter}=${written}`)).toEqual(['O-']);
  });

  test('a city matches in any spelling, within its country', async () => {
    const inChattogram = await donor({ city: 'Chittagong' });
    const inIndia = await donor({ city: 'Hyderabad', country: 'IN' });
    for (const city of ['Chattogram', ' CHITTAGONG ', 'চট্টগ্রাম'])
      expect(await ids(`city=${city}`)).toEqual([inChattogram.id]);
    expect(await ids('city=Hyderabad&country=PK')).toEqual([]);
    expect(await ids('city=Hyderabad&country=IN')).toEqual([inIndia.id]);
    expect(await ids('country=IN')).toEqual([inIndia.id]);
  });

  test('two homes in one cell are never told apart, and the fresher donor comes first', async () => {
    const { city, geo } = newTown();
    const stale = await donor({ city, geo: { lat: geo.lat + 0.009, lng: geo.lng - 0.009 } });
    server.clock.advance({ days: 395 });
    const fresh = await donor({ city, geo: { lat: geo.lat - 0.009, lng: geo.lng + 0.009 } });
    for (const north of [0.009, -0.044, 0.044])
      expect(await find(`lat=${geo.lat + north}&lng=${geo.lng}&radiusKm=5`)).toMatchObject([
        { id: fresh.id, geo, monthsSinceConfirmed: 0 },
        { id: stale.id, geo },
      ]);
    expect(await ids(`lat=${geo.lat + 0.046}&lng=${geo.lng}&radiusKm=5`)).toEqual([]);
  });

  test('donors without a point follow for the named city, or for my own when I search at home', async () => {
    const { city, geo, near } = newTown();
    const [unplaced, placed] = [await donor({ city }), await donor({ city, geo })];
    expect(await ids(`${near}&city=${city}`)).toEqual([placed.id, unplaced.id]);
    expect(await ids(near, await server.member({ city, geo }))).toEqual([placed.id, unplaced.id]);
    expect(await ids(near)).toEqual([placed.id]);
  });

  test('a cursor neither skips nor repeats while donors come and go', async () => {
    const { city, geo, near } = newTown();
    const at = (step: number): Promise<TestMember> =>
      donor({ city, geo: { ...geo, lat: geo.lat + 0.02 * step } });

    for (let count = 0; count < 23; count += 1) await at(1 + (count % 3));
    const before = await ids(near);
    const first = await ok(seeker.get(`/search?type=donors&${near}`));
    await at(0);
    await ok(server.actAs(first.items[19].id).delete('/me/donor'));
    const second = await ok(seeker.get(`/search?type=donors&${near}&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(before);
  });
});

describe('by shared details', async () => {
  const { city } = newTown();
  const phone = { contactPhone: '01812345678', phoneVisible: true };
  const record = {
    city,
    area: 'Mirpur 10',
    languages: ['Bangla'],
    note: "Evenings, near D'Costa's",
    ...phone,
  };
  const jose = await donor(record, { displayName: 'José Rahman', profession: 'Civil Engineer' });
  const institute = 'Bangladesh University of Engineering and Technology';
  await ok(jose.post('/me/education', { institute, batchYear: 2015 }));
  await ok(jose.post('/me/education', { institute: 'Dhaka College', batchYear: 2018 }));
  await ok(jose.post('/me/work', { company: 'Padma Steel', role: 'Planner' }));
  await ok(jose.post('/me/work', { company: 'Secret Labs', role: 'Planner', onProfile: false }));
  const plain = await donor({ city, contactPhone: '01812345679' });

  test.each([
    'institute=BUET&batchYear=2015',
    'institute=university of engineering',
    'batchYear=২০১৮',
    'profession=engineer',
    'workplace=PADMA',
    'area=mirpur',
    'language=বাংলা',
    'hasPhone=true',
    'q=jose rahm',
    'q=dcosta buet',
  ])('%s finds her', async (filter) => expect(await ids(`city=${city}&${filter}`)).toEqual([jose.id]));

  test.each([
    'institute=BUET&batchYear=2018',
    'institute=Dhaka University',
    'workplace=Secret',
    'q=secret',
    'q=01812345678',
    'profession=mirpur',
    'q=%25',
    "q=':* | !z",
    'language=%00\\',
  ])('%s finds nobody', async (filter) => expect(await ids(`city=${city}&${filter}`)).toEqual([]));

  test('cards say what we have in common, from her public entries only', async () => {
    const me = await server.member();
    expect(await ids(`city=${city}&inCommon=true`, me)).toEqual([]);
    await ok(me.post('/me/education', { institute: 'dhaka college', batchYear: 2018 }));
    await ok(me.post('/me/education', { institute, batchYear: 2011 }));
    await ok(me.post('/me/work', { company: 'Secret Labs', role: 'Planner' }));
    const inCommon = [
      { kind: 'batch', name: 'dhaka college' },
      { kind: 'institute', name: institute },
    ];
    expect(await find(`city=${city}&inCommon=true`, me)).toMatchObject([{ id: jose.id, inCommon }]);
  });

  test('a card is exactly what its schema allows, whatever its text holds', async () => {
    const note = '"},{"id":\\ \u2028 <b>';
    const town = newTown();
    await donor({ ...town, note });
    const [card] = await find(town.near);
    expect(card).toEqual(donorItem.parse(card));
    expect(card.note).toBe(cleanLine(note));
    expect((await ok(seeker.get(`/search?type=all&${town.near}`))).items).toContainEqual(card);
  });

  test('a card holds no phone and no date', async () => {
    await ok(plain.patch('/me/donor', { lastDonation: '2020-02-03' }));
    expect(JSON.stringify(await find(`city=${city}`))).not.toMatch(/181234567|2020-0/);
  });
});

test('search follows each change at once: rest, a new name, a block, review and leaving', async () => {
  const { city } = newTown();
  const [member, viewer] = [await donor({ city }), await server.member()];
  await ok(member.post('/me/donations', { date: server.ctx.now().slice(0, 10) }));
  expect(await ids(`city=${city}`)).toEqual([]);
  expect(await find(`city=${city}&includeUnavailable=true`)).toMatchObject([{ ready: false }]);
  server.clock.advance({ days: 91 });
  await ok(member.patch('/me', { displayName: 'New Name' }));
  expect(await find(`city=${city}`, viewer)).toMatchObject([{ ready: true, displayName: 'New Name' }]);
  await ok(member.put(`/me/blocks/${viewer.id}`));
  expect(await ids(`city=${city}`, viewer)).toEqual([]);
  await setStanding(server.ctx, member.id, { hidden: true });
  expect(await ids(`city=${city}`)).toEqual([]);
  await setStanding(server.ctx, member.id, { hidden: false });
  expect(await ids(`city=${city}`)).toEqual([member.id]);
  await ok(member.delete('/me/donor'));
  expect(await ids(`city=${city}&includeUnavailable=true`)).toEqual([]);
});

test('an empty search is offered the ways that find someone, each counted', async () => {
  const { city, geo, near } = newTown();
  const far = { city, country: 'NZ', geo: { ...geo, lat: geo.lat + 0.6 } };
  await donor({ city, country: 'NZ', geo });
  for (const profession of ['Nurse', 'Nurse', 'Chef']) await donor(far, { profession });
  const { items } = await ok(
    seeker.get(`/donors/wider?forPatient=O-&${near}&radiusKm=5&country=NZ&profession=nurse`),
  );
  expect(items).toEqual([
    { way: 'within100', count: 2 },
    { way: 'profession', count: 1 },
    { way: 'anyDetailsWithin100', count: 4 },
    { way: 'country', count: 2 },
  ]);
});

test('call marks are private, can be changed, and lapse', async () => {
  const [me, rung] = [await server.member(), await donor(newTown())];
  const list = async (member: TestMember): Promise<Json[]> => (await ok(member.get('/me/call-marks'))).items;
  for (const mark of ['rang', 'coming']) await ok(me.put(`/me/call-marks/${rung.id}`, { mark }));
  expect(await list(me)).toMatchObject([{ id: rung.id, mark: 'coming', bloodGroup: 'O-' }]);
  expect([await list(rung), await list(seeker)]).toEqual([[], []]);
  expect((await me.put(`/me/call-marks/${seeker.id}`, { mark: 'rang' })).status).toBe(404);
  await ok(me.delete(`/me/call-marks/${rung.id}`));
  expect(await list(me)).toEqual([]);

  await ok(me.put(`/me/call-marks/${rung.id}`, { mark: 'noAnswer' }));
  await ok(rung.put(`/me/blocks/${me.id}`));
  expect(await list(me)).toEqual([]);
  await ok(seeker.put(`/me/call-marks/${rung.id}`, { mark: 'cannot' }));
  server.clock.advance({ days: 15 });
  expect(await list(seeker)).toEqual([]);
  await server.sweep();
  expect(await server.ctx.db.selectFrom('callMarks').selectAll().execute()).toEqual([]);
});

const cursorOf = (key: unknown[]): string => Buffer.from(JSON.stringify([2, key])).toString('base64url');

test.each([
  'lat=91&lng=0',
  'lat=1',
  'lat=1&lng=1&radiusKm=7',
  'page=-1',
  'forPatient=C',
  'cursor=abc',
  `cursor=${cursorOf([2 ** 40, 0, seeker.id])}`,
])('%s is refused with a reason', async (query) => {
  expect(await seeker.get(`/search?type=donors&${query}`)).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid' } },
  });
});

test('an account that has read a thousand pages in an hour must wait', async () => {
  const reader = await server.member();
  const resetsAt = new Date(server.clock.now().getTime() + HOUR_MS / 2).toISOString();
  await server.ctx.db
    .insertInto('limitCounters')
    .values({ counter: `donorPages:${reader.id}`, used: 999, resetsAt })
    .execute();
  await ok(reader.get('/search?type=donors'));
  expect((await reader.get('/search?type=donors')).body.error.code).toBe('rateLimited');
  server.clock.advance({ ms: HOUR_MS });
  await ok(reader.get('/search?type=donors'));
});

test('a grid cell is forgotten within a day of its last donor leaving', async () => {
  const [{ city, geo, near }, other] = [newTown(), newTown()];
  const [staying, leaving] = [await donor({ city, geo }), await donor({ city, geo: other.geo })];
  await ok(leaving.delete('/me/donor'));
  server.clock.advance({ days: 30 });
  await server.sweep();
  const cells = await server.ctx.db.selectFrom('donorCells').select('spot').execute();
  expect(cells).not.toContainEqual({ spot: cellOf(other.geo) });
  expect(await ids(near)).toEqual([staying.id]);
});
