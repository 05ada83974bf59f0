import { randomUUID } from 'node:crypto';
import { BLOOD_GROUPS, donorGroupsFor } from '@community/domain/blood';
import { addDays, todayIn } from '@community/domain/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setStanding } from '#modules/members';
import { allItems, ok } from '#testing/client';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const PHONE = '+8801812345678';
const day = (days = 0) => addDays(todayIn('Asia/Dhaka', server.clock.now()), days);
const alertsOf = async (member, kind) =>
  (await allItems(member, '/me/alerts')).filter((alert) => alert.kind === kind);
const told = async (member) => (await alertsOf(member, 'request:new')).length;

/** A town of its own, so that tests do not see each other's donors. */
async function town() {
  const city = `Town ${randomUUID()}`;
  const owner = await server.member({ city });
  const send = (fields = {}, headers) =>
    owner.post(
      '/requests',
      {
        bloodGroup: 'A+',
        units: 1,
        place: 'General Hospital',
        city,
        neededBy: day(1),
        contactPhone: '01812-345678',
        ...fields,
      },
      headers,
    );
  async function donor(fields = {}, member) {
    member ??= await server.member({ city });
    await ok(member.put('/me/donor', { bloodGroup: 'O-', city, consent: true, ...fields }));
    return member;
  }
  return { city, owner, donor, send, post: (fields) => ok(send(fields)) };
}

describe('who is alerted', () => {
  it('alerts and lists exactly the compatible groups, for all 64 pairs', async () => {
    const { owner, donor, post } = await town();
    const donors = await Promise.all(BLOOD_GROUPS.map((bloodGroup) => donor({ bloodGroup })));
    for (const bloodGroup of BLOOD_GROUPS) {
      const { id } = await post({ bloodGroup });
      const got = await Promise.all(
        donors.map(async (one) =>
          (await alertsOf(one, 'request:new')).some(({ targetId }) => targetId === id),
        ),
      );
      expect(BLOOD_GROUPS.filter((_, at) => got[at])).toEqual(donorGroupsFor(bloodGroup));
      const listed = await allItems(owner, `/requests/${id}/donors`);
      expect(listed.map((one) => one.bloodGroup).sort()).toEqual(donorGroupsFor(bloodGroup).sort());
      await ok(owner.patch(`/requests/${id}`, { status: 'fulfilled' }));
    }
  });

  it('leaves out those resting, blocked or muted, and takes in day 90', async () => {
    const { owner, donor, post } = await town();
    const rested = await Promise.all([89, 90, 91].map((days) => donor({ lastDonation: day(-days) })));
    const [blocker, muted] = [await donor(), await donor()];
    await ok(blocker.put(`/me/blocks/${owner.id}`));
    await ok(muted.patch('/me', { alertRequests: false }));
    await post();
    expect(await Promise.all([...rested, blocker, muted].map(told))).toEqual([0, 1, 1, 0, 0]);
  });

  it('resumes on the day after a pause', async () => {
    server.clock.set('2027-06-10T17:50:00Z');
    const { donor, post } = await town();
    const paused = await donor({ pausedUntil: '2027-06-10' });
    await post();
    expect(await told(paused)).toBe(0);
    server.clock.set('2027-06-10T18:00:00Z');
    await post();
    expect(await told(paused)).toBe(1);
  });

  it('keeps Hyderabad in India apart from Hyderabad in Pakistan', async () => {
    const { donor, post } = await town();
    const donors = [
      await donor({ city: 'Hyderabad', country: 'IN' }),
      await donor({ city: 'Hyderabad', country: 'PK' }),
    ];
    await post({ city: 'Hyderabad', country: 'IN' });
    expect(await Promise.all(donors.map(told))).toEqual([1, 0]);
  });

  it('alerts the nearest 200 eligible donors, never the owner, and no more after an edit', async () => {
    const { owner, donor, post } = await town();
    const geo = { lat: -40, lng: 20 };
    const crowd = (count, fields) => Promise.all(Array.from({ length: count }, () => donor(fields)));
    await donor({ geo }, owner);
    await crowd(50, { geo, available: false });
    await crowd(50, { geo: { lat: -40.3, lng: 20 } });
    const nearest = await crowd(200, { geo: { lat: -40.1, lng: 20 } });
    const { id } = await post({ geo });
    await ok(owner.patch(`/requests/${id}`, { units: 2 }));
    const alerted = await server.ctx.db
      .selectFrom('alerts')
      .select('memberId')
      .where('targetId', '=', id)
      .execute();
    expect(alerted.map(({ memberId }) => memberId).sort()).toEqual(nearest.map((one) => one.id).sort());
  }, 180_000);

  it('tells only the new donor of an edit, and responders of the change', async () => {
    const { owner, donor, post } = await town();
    const early = await donor();
    const { id } = await post();
    await ok(early.post(`/requests/${id}/respond`));
    const late = await donor();
    const { reach } = await ok(owner.patch(`/requests/${id}`, { units: 3 }));
    expect([await told(early), await told(late), reach]).toEqual([1, 1, { alerted: 2, seen: 1 }]);
    expect(await alertsOf(early, 'request:changed')).toHaveLength(1);
  });

  it('replaces the alerts still waiting when the group is corrected', async () => {
    const { owner, donor, post } = await town();
    const donors = [
      await donor({ bloodGroup: 'A+' }),
      await donor({ bloodGroup: 'O-' }),
      await donor({ bloodGroup: 'B+' }),
    ];
    const { id } = await post({ bloodGroup: 'A+' });
    await ok(owner.patch(`/requests/${id}`, { bloodGroup: 'B+' }));
    const inboxes = await Promise.all(donors.map((one) => alertsOf(one, 'request:new')));
    expect(inboxes.map((inbox) => inbox.map(({ details }) => details.bloodGroup))).toEqual([
      [],
      ['B+'],
      ['B+'],
    ]);
  });

  it('gives the waiting alerts to the donors of a corrected city', async () => {
    const [home, hospital] = [await town(), await town()];
    const [wrong, right] = [await home.donor(), await hospital.donor()];
    const { id } = await home.post();
    const { reach } = await ok(home.owner.patch(`/requests/${id}`, { city: hospital.city }));
    expect([await told(wrong), await told(right), reach.alerted]).toEqual([0, 1, 1]);
  });

  it('tells a donor whose offer no longer suits the corrected group not to come', async () => {
    const { owner, donor, post } = await town();
    const donors = [await donor({ bloodGroup: 'A+' }), await donor()];
    const { id } = await post();
    for (const one of donors) await ok(one.post(`/requests/${id}/respond`));
    await ok(owner.patch(`/requests/${id}`, { bloodGroup: 'B+' }));
    const inboxes = await Promise.all(donors.map((one) => allItems(one, '/me/alerts')));
    expect(inboxes.map((inbox) => inbox.map(({ kind }) => kind))).toEqual([
      ['request:unsuitable', 'request:new'],
      ['request:changed', 'request:new'],
    ]);
  });

  it("holds back a hidden member's call for help", async () => {
    const [{ owner, donor, post, city }, other] = [await town(), await town()];
    const away = await donor();
    await post();
    await server.ctx.transaction((tx) => setStanding(tx, owner.id, { hidden: true }));
    const { id } = await other.post({ city });
    const socket = await away.connect();
    onTestFinished(socket.close);
    expect((await socket.next('request:new')).id).toBe(id);
  });

  it('sends again what went to a dead link, unless the request has closed since', async () => {
    const { owner, donor, post } = await town();
    const her = await donor();
    const { opts } = server.ctx.realtime.io.engine;
    const usual = { ...opts };
    onTestFinished(() => void Object.assign(opts, usual));
    Object.assign(opts, { pingInterval: 4000, pingTimeout: 500 });
    const dead = await her.connect();
    const wire = dead.socket.io.engine.transport.ws._socket;
    wire.pause().cork();
    onTestFinished(() => void wire.destroy());
    const [closed, open] = [await post(), await post()];
    await ok(owner.patch(`/requests/${closed.id}`, { status: 'cancelled' }));
    const fresh = await her.connect();
    onTestFinished(fresh.close);
    expect((await fresh.next('request:new')).id).toBe(open.id);
    expect(dead.frames).toEqual([]);
  });

  it('sends a saved alert on the next connection, once, without the phone', async () => {
    const { donor, post } = await town();
    const away = await donor();
    const missed = await post();
    const first = await away.connect();
    expect((await first.next('request:new')).id).toBe(missed.id);
    first.close();
    const second = await away.connect();
    const live = await post();
    expect((await second.next('request:new')).id).toBe(live.id);
    expect(JSON.stringify([first.frames, second.frames])).not.toContain('812345678');
    expect([await second.join(`request:${live.id}`), await second.join(`board:${live.id}`)]).toEqual([
      true,
      false,
    ]);
    second.close();
  });
});

describe('posting', () => {
  it('saves exactly one of ten parallel posts when two are open', async () => {
    const { post, send } = await town();
    await Promise.all([post(), post()]);
    const replies = await Promise.all(Array.from({ length: 10 }, () => send()));
    expect(replies.map(({ body }) => body.error?.code ?? 'saved').sort()).toEqual([
      ...Array(9).fill('openRequestLimit'),
      'saved',
    ]);
  });

  it('answers a repeated third request with the first result, and no second alert', async () => {
    const { donor, post, send } = await town();
    await Promise.all([post(), post()]);
    const listener = await donor();
    const third = () => ok(send({}, { 'idempotency-key': 'third' }));
    expect(await third()).toEqual(await third());
    expect(await told(listener)).toBe(1);
  });

  it.each([
    ['Asia/Dhaka', '2027-03-01T19:00:00Z', '2027-03-02', '2027-03-02T18:00:00Z'],
    ['America/Los_Angeles', '2027-03-02T02:00:00Z', '2027-03-01', '2027-03-02T08:00:00Z'],
  ])(
    'takes today in %s, and expires at its midnight without a sweep',
    async (timeZone, now, neededBy, midnight) => {
      server.clock.set(now);
      const { city, owner, post, send } = await town();
      expect((await send({ timeZone, neededBy: addDays(neededBy, -1) })).body.error.fields).toHaveProperty(
        'neededBy',
      );
      const { id } = await post({ timeZone, neededBy });
      server.clock.set(new Date(Date.parse(midnight) - 60_000));
      expect(await ok(owner.get(`/requests/${id}`))).toMatchObject({ status: 'open', neededBy });
      server.clock.set(midnight);
      expect((await ok(owner.get(`/requests/${id}`))).status).toBe('expired');
      expect(await allItems(owner, `/requests?city=${city}`)).toEqual([]);
    },
  );

  it('ends a loop of posting and cancelling', async () => {
    const { owner, post, send } = await town();
    for (let turn = 0; turn < 15; turn += 1) await ok(owner.delete(`/requests/${(await post()).id}`));
    expect((await send()).body.error.code).toBe('rateLimited');
  });
});

describe('answering', () => {
  it('gives the number only while her offer stands and the request is open', async () => {
    const { city, owner, donor, post } = await town();
    const helper = await donor();
    const { id } = await post();
    const phone = async () => (await ok(helper.get(`/requests/${id}`))).contactPhone;
    expect(await phone()).toBeNull();
    expect((await ok(helper.post(`/requests/${id}/respond`, { message: 'On my way' }))).contactPhone).toBe(
      PHONE,
    );
    expect(await phone()).toBe(PHONE);
    expect(JSON.stringify(await allItems(helper, `/requests?city=${city}`))).not.toContain(PHONE);
    expect(await allItems(owner, `/requests/${id}/responses`)).toMatchObject([
      { donorId: helper.id, message: 'On my way', phone: null },
    ]);
    expect((await helper.get(`/requests/${id}/responses`)).status).toBe(404);
    await ok(helper.delete(`/requests/${id}/respond`));
    expect(await phone()).toBeNull();
    await ok(helper.post(`/requests/${id}/respond`));
    await ok(owner.patch(`/requests/${id}`, { status: 'fulfilled' }));
    expect(await phone()).toBeNull();
  });

  it('refuses the incompatible, resting, blocked and unregistered, each with a reason and no number', async () => {
    const { owner, donor, post } = await town();
    const members = [
      await donor({ bloodGroup: 'B+' }),
      await donor({ lastDonation: day(-30) }),
      await donor(),
      await server.member(),
    ];
    await ok(owner.put(`/me/blocks/${members[2].id}`));
    const { id } = await post();
    const replies = await Promise.all(members.map((member) => member.post(`/requests/${id}/respond`)));
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 404, 403]);
    expect(new Set(replies.map(({ body }) => body.error.message)).size).toBe(4);
    expect(JSON.stringify(replies)).not.toContain(PHONE);
  });

  it('settles a race with cancelling as an offer with a closing notice, or a refusal', async () => {
    const { owner, donor, post } = await town();
    const donors = await Promise.all([1, 2, 3, 4].map(() => donor()));
    const { id } = await post();
    const answer = (one) => one.post(`/requests/${id}/respond`);
    const [early, late] = [
      donors.slice(0, 2).map(answer),
      owner.patch(`/requests/${id}`, { status: 'cancelled' }),
    ];
    const replies = await Promise.all([...early, ...donors.slice(2).map(answer), late]);
    for (const [at, one] of donors.entries()) {
      const outcome = [
        replies[at].status,
        replies[at].body.contactPhone,
        (await alertsOf(one, 'request:closed')).length,
      ];
      expect([
        [201, PHONE, 1],
        [409, undefined, 0],
      ]).toContainEqual(outcome);
    }
  });

  it('lists what she can answer nearest first, within 50 km or her city', async () => {
    const { donor, post } = await town();
    const [unplaced, far, near] = [
      await post(),
      await post({ geo: { lat: 60.4, lng: 180 } }),
      await post({ geo: { lat: 60, lng: -179.9 } }),
    ];
    await (await town()).post({ geo: { lat: 60.5, lng: 180 } });
    const answerable = await allItems(
      await donor({ geo: { lat: 60, lng: 180 } }),
      '/requests?view=answerable',
    );
    expect(answerable.map(({ id }) => id)).toEqual([near.id, far.id, unplaced.id]);
  });

  it('lets only the owner ask a donor, once', async () => {
    const { owner, donor, post } = await town();
    const [asked, stranger] = [await donor(), await donor()];
    const { id } = await post();
    expect((await stranger.post(`/requests/${id}/asks`, { donorId: asked.id })).status).toBe(403);
    await Promise.all([1, 2].map(() => ok(owner.post(`/requests/${id}/asks`, { donorId: asked.id }))));
    expect(await alertsOf(asked, 'request:ask')).toHaveLength(1);
  });
});
