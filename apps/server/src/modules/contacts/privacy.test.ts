import { HOUR_MS } from '@community/domain/core';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { setStanding } from '#modules/members';
import { allItems, ok, type Json } from '#testing/client';
import type { TestMember } from '#testing/server';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const VISIBLE = { contactPhone: '01712345678', phoneVisible: true };
const registration = (fields: object): object => ({
  bloodGroup: 'O-',
  city: 'Dhaka',
  consent: true,
  ...fields,
});
const reveal = (viewer: TestMember, owner: TestMember): ReturnType<TestMember['post']> =>
  viewer.post(`/users/${owner.id}/contact`);

async function wholeDatabase(): Promise<string> {
  const { db } = server.ctx;
  const tables = await db.introspection.getTables();
  const dumps = tables.map(({ name }) => sql`select whole::text from ${sql.table(name)} whole`.execute(db));
  return JSON.stringify(await Promise.all(dumps));
}

describe('a donor’s privacy', () => {
  it('keeps her exact point nowhere, and her hidden phone and dates out of others’ replies', async () => {
    const [donor, seeker] = [await server.member(), await server.member()];
    const sockets = [await donor.connect(), await seeker.connect()] as const;
    const geo = { lat: 23.7519753, lng: 90.3918642 };
    const fields = registration({ geo, contactPhone: '01899887766', lastDonation: '2021-03-17' });
    const hers = [
      await ok(donor.post('/me/donor/preview', fields)),
      await ok(donor.put('/me/donor', fields)),
      await ok(donor.patch('/me', { geo })),
    ];
    const need = {
      bloodGroup: 'A+',
      units: 1,
      place: 'City Hospital',
      city: 'Dhaka',
      contactPhone: '01712345678',
    };
    const { id } = await ok(seeker.post('/requests', { ...need, neededBy: hers[1].today }));
    await sockets[0].next('request:new');
    await ok(donor.post(`/requests/${id}/respond`));
    await sockets[1].next('request:response');

    const paths = [
      `/users/${donor.id}`,
      '/search?type=donors&lat=23.7&lng=90.4&radiusKm=25',
      '/search?type=all&q=Test',
      `/requests/${id}/donors`,
      `/requests/${id}/responses`,
    ];
    const replies = await Promise.all(paths.map((path) => ok(seeker.get(path))));
    for (const reply of replies) expect(JSON.stringify(reply)).toContain(donor.id);
    const others = JSON.stringify([
      replies,
      await ok(reveal(seeker, donor)),
      await ok(seeker.get('/me/alerts')),
      sockets[1].frames,
      server.logs,
    ]);
    const everything = others + JSON.stringify([hers, sockets[0].frames]) + (await wholeDatabase());
    sockets.forEach((socket) => socket.close());

    expect(everything).toContain('1899887766');
    expect(everything).not.toMatch(/23\.75197|90\.39186/);
    expect(others).not.toMatch(/1899887766|2021-03-17|2021-06-1[45]/);
  });

  it('previews, without saving, exactly the card that search then serves', async () => {
    const [donor, seeker] = [await server.member(), await server.member()];
    const fields = registration({
      ...VISIBLE,
      city: 'Barishal',
      area: 'Rupatali',
      languages: ['bn'],
      callHours: { from: 18, to: 1 },
    });
    const preview = await ok(donor.post('/me/donor/preview', fields));
    expect((await donor.get('/me/donor')).status).toBe(404);
    expect(await ok(reveal(seeker, donor))).toEqual({});
    await ok(donor.put('/me/donor', fields));
    const search = (): Promise<Json[]> => allItems(seeker, '/search?type=donors&city=Barishal');
    expect(await search()).toEqual([{ ...preview, type: 'donors', inCommon: [] }]);
    await ok(donor.delete('/me/donor'));
    expect(await search()).toEqual([]);
  });

  it('gives two homes in one grid cell the same point, and drops it when location is switched off', async () => {
    const [one, other] = [await server.member(), await server.member()];
    const saved = [
      await ok(one.put('/me/donor', registration({ geo: { lat: 0.009, lng: -0.009 } }))),
      await ok(other.put('/me/donor', registration({ geo: { lat: -0.004, lng: 0.006 } }))),
    ];
    expect(saved.map(({ geo }) => geo)).toEqual([
      { lat: 0, lng: 0 },
      { lat: 0, lng: 0 },
    ]);
    await ok(one.patch('/me', { locationEnabled: false }));
    expect(
      (await allItems(other, '/search?type=donors&lat=0&lng=0&radiusKm=5')).map(({ id }) => id),
    ).not.toContain(one.id);
    expect((await ok(one.get('/me/donor'))).geo).toBeNull();
    expect((await ok(one.patch('/me/donor', { geo: { lat: 1, lng: 1 } }))).geo).toBeNull();
  });
});

describe('revealing a contact', () => {
  it('gives only what is visible, and names the viewer to its owner alone', async () => {
    const owner = await server.member({ ...VISIBLE, contactEmail: 'hidden@example.org' });
    const viewer = await server.member({ displayName: 'Rafiq Islam' });
    for (const caller of [viewer, viewer, owner])
      expect(await ok(reveal(caller, owner))).toEqual({ contactPhone: '+8801712345678' });
    expect(await allItems(owner, '/me/contact-views')).toMatchObject([
      { displayName: 'Rafiq Islam', sawPhone: true, sawEmail: false, times: 2, blocked: false },
    ]);
    expect(await allItems(viewer, '/me/contact-views')).toEqual([]);
  });

  it('is refused across a block either way, for a hidden member, and signed out', async () => {
    const [owner, viewer, hidden] = [
      await server.member(VISIBLE),
      await server.member(VISIBLE),
      await server.member(VISIBLE),
    ];
    await ok(reveal(viewer, owner));
    await ok(reveal(owner, viewer));
    await ok(owner.put(`/me/blocks/${viewer.id}`));
    await setStanding(server.ctx, hidden.id, { hidden: true });
    const calls = [
      reveal(viewer, owner),
      reveal(owner, viewer),
      reveal(viewer, hidden),
      server.signedOut.post(`/users/${owner.id}/contact`),
    ];
    expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([404, 404, 404, 401]);
    expect(await allItems(owner, '/me/contact-views')).toMatchObject([{ id: viewer.id, blocked: true }]);
    expect(await allItems(viewer, '/me/contact-views')).toMatchObject([{ id: owner.id, blocked: false }]);
  });

  it('lets a relative ring 30 donors, twice over, and stops one account well short of 100 in an hour', async () => {
    const viewer = await server.member();
    const owners = await Promise.all(Array.from({ length: 62 }, () => server.member(VISIBLE)));
    const allowed = async (some: TestMember[]): Promise<number> =>
      (await Promise.all(some.map((owner) => reveal(viewer, owner)))).filter(({ status }) => status === 200)
        .length;
    expect([
      await allowed(owners.slice(0, 30)),
      await allowed(owners.slice(0, 30)),
      await allowed(owners.slice(30)),
    ]).toEqual([30, 30, 30]);
    server.clock.advance({ ms: HOUR_MS });
    expect(await allowed(owners.slice(30))).toBe(32);
  });
});
