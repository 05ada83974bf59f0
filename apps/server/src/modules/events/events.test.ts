import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@community/domain/core';
import { describe, expect, it } from 'vitest';
import { allItems, ok, type Json, type Reply } from '#testing/client';
import { photoForm } from '#testing/photo-form';
import type { TestMember } from '#testing/server';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const inHours = (hours: number): string =>
  new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
const titlesAt = async (member: TestMember, path: string): Promise<string[]> =>
  (await allItems(member, path)).map(({ title }) => title);
const alertsOf = async (member: TestMember): Promise<string[]> =>
  (await allItems(member, '/me/alerts')).map(({ kind }) => kind).sort();

function send(owner: TestMember, fields: Json = {}): Promise<Reply> {
  const words = {
    title: 'Friday adda',
    kind: 'adda',
    venue: 'Lake café',
    details: 'Tea and talk',
    contactInfo: 'Ask for Mitu',
  };
  return owner.post('/events', { ...words, startAt: inHours(1), endAt: inHours(3), ...fields });
}

/** Two members in a town of their own. */
async function pair(): Promise<{ city: string; owner: TestMember; guest: TestMember }> {
  const city = randomUUID();
  return { city, owner: await server.member({ city }), guest: await server.member({ city }) };
}

async function attended(): Promise<Awaited<ReturnType<typeof pair>> & { id: string; path: string }> {
  const members = await pair();
  const { id } = await ok(send(members.owner));
  await ok(members.guest.post(`/events/${id}/rsvp`, { going: true }));
  return { ...members, id, path: `/events/${id}` };
}

describe('an event', () => {
  it('starts in the future and ends after its start', async () => {
    const { owner, city } = await pair();
    const faults = async (fields: Json): Promise<string[]> =>
      Object.keys((await send(owner, fields)).body.error.fields);
    expect(await faults({ startAt: inHours(-1) })).toEqual(['startAt']);
    expect(await faults({ startAt: inHours(4) })).toEqual(['endAt']);
    const event = await ok(send(owner));
    expect(event).toMatchObject({ city, status: 'scheduled', goingCount: 0, going: false });
    expect((await owner.patch(`/events/${event.id}`, { endAt: event.startAt })).status).toBe(400);
  });

  it('tells those going of a move or a cancellation, but not of new wording', async () => {
    const { owner, guest, path } = await attended();
    await ok(owner.patch(path, { details: 'Bring biscuits', venue: 'Lake café' }));
    expect(await alertsOf(guest)).toEqual([]);
    await ok(owner.patch(path, { venue: 'The roof' }));
    const socket = await guest.connect();
    expect((await guest.patch(path, { status: 'cancelled' })).status).toBe(403);
    await ok(owner.patch(path, { status: 'cancelled' }));
    await ok(owner.patch(path, { status: 'cancelled' }));
    expect(path).toContain((await socket.next('event:cancelled')).id);
    socket.close();
    expect(await alertsOf(guest)).toEqual(['event:cancelled', 'event:changed']);
    expect((await guest.post(`${path}/rsvp`, { going: true })).status).toBe(409);
  });

  it('takes only its organiser’s photo, and drops it when deleted', async () => {
    const { owner, guest, path } = await attended();
    const { url: coverUrl } = await ok(owner.post('/media', await photoForm()));
    expect((await send(guest, { coverUrl })).status).toBe(400);
    expect(await ok(owner.patch(path, { coverUrl }))).toMatchObject({ coverUrl });
    await ok(owner.delete(path));
    expect(await alertsOf(guest)).toEqual(['event:cancelled']);
    expect((await guest.get(coverUrl.replace('/api', ''))).status).toBe(404);
  });

  it('is found by word, soonest first, and by distance, nearest first', async () => {
    const { owner, guest, city } = await pair();
    const titles = Array.from({ length: 22 }, (_, at) => `Picnic ${at}`);
    for (const [at, title] of titles.entries())
      await ok(send(owner, { title, startAt: inHours(2 - at / 100), geo: { lat: 10 + at / 1000, lng: 10 } }));
    await ok(send(owner, { title: 'No point' }));
    await ok(send(owner, { title: 'Far', geo: { lat: 10, lng: 11 } }));
    expect(await titlesAt(guest, `/search?type=events&q=picn&city=${city}`)).toEqual([...titles].reverse());
    expect(await titlesAt(guest, '/search?type=events&lat=10&lng=10&radiusKm=5')).toEqual([
      ...titles,
      'No point',
    ]);
  });

  it('comes soonest first among those at one venue, across pages and the 180th meridian', async () => {
    const { owner, guest } = await pair();
    const titles = Array.from({ length: 25 }, (_, at) => `Regatta ${at}`);
    for (const [at, title] of [...titles.entries()].reverse())
      await ok(
        send(owner, {
          title,
          startAt: inHours(1 + at / 100),
          geo: at < 23 ? { lat: 0, lng: -179.99 } : null,
        }),
      );
    const path = '/search?type=events&lat=0&lng=179.99&radiusKm=5&q=regatta';
    expect(await titlesAt(guest, path)).toEqual(titles);
    expect((await ok(guest.get(`${path}&page=2`))).items.map(({ title }: Json) => title)).toEqual(
      titles.slice(20),
    );
  });
});

describe('my events', () => {
  it('begin with the next one, and end with those that are off, latest first', async () => {
    const { owner } = await pair();
    const titles = Array.from({ length: 23 }, (_, at) => `Mine ${at}`);
    for (const [at, title] of titles.entries()) {
      const { id } = await ok(send(owner, { title, startAt: inHours(1 + at / 100) }));
      if (at < 5) await ok(owner.patch(`/events/${id}`, { status: 'cancelled' }));
    }
    expect(await titlesAt(owner, '/events?view=mine')).toEqual([
      ...titles.slice(5),
      ...titles.slice(0, 5).reverse(),
    ]);
  });
});

describe('the going count', () => {
  it('equals the rows after 100 parallel answers with repeats and removals', async () => {
    const { id, path, owner } = await attended();
    const crowd = await Promise.all(Array.from({ length: 10 }, () => server.member()));
    await Promise.all(
      crowd.flatMap((member, who) =>
        Array.from({ length: 10 }, (_, turn) =>
          ok(member.post(`${path}/rsvp`, { going: (who + turn) % 3 > 0 })),
        ),
      ),
    );
    const rows = await server.ctx.db.selectFrom('rsvps').select('userId').where('eventId', '=', id).execute();
    expect((await ok(owner.get(path))).goingCount).toBe(rows.length);
  });

  it('falls live when a guest deletes her account', async () => {
    const { id, owner, guest } = await attended();
    const socket = await owner.connect();
    expect(await socket.join(`event:${id}`)).toBe(true);
    await ok(guest.post('/me/deletion'));
    expect(await socket.next('rsvp:count')).toEqual({ id, goingCount: 0 });
    socket.close();
  });

  it('leaves out a guest whom the organiser blocks', async () => {
    const { owner, guest, path } = await attended();
    await ok(owner.put(`/me/blocks/${guest.id}`));
    expect((await ok(owner.get(path))).goingCount).toBe(0);
    expect((await guest.get(path)).status).toBe(404);
  });
});

describe('the end of an event', () => {
  it('comes with a notice when its organiser deletes her account', async () => {
    const { owner, guest } = await attended();
    await ok(owner.post('/me/deletion'));
    expect(await alertsOf(guest)).toEqual(['event:cancelled']);
  });

  it('shows at once, before and after a sweep', async () => {
    const { owner, guest, path, city } = await attended();
    server.clock.advance({ ms: 2 * HOUR_MS });
    await ok(owner.patch(path, { title: 'Under way' }));
    expect(await titlesAt(guest, `/events?city=${city}`)).toEqual(['Under way']);
    server.clock.advance({ ms: 2 * HOUR_MS });
    expect(await titlesAt(guest, `/events?city=${city}`)).toEqual([]);
    expect((await ok(guest.get(path))).status).toBe('past');
    await server.sweep();
    expect(await allItems(guest, '/events?view=mine')).toMatchObject([{ status: 'past', going: true }]);
  });
});
