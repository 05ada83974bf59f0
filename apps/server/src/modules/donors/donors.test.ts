import { addDays } from '@community/domain/core';
import { describe, expect, it } from 'vitest';
import { allItems, ok, type Json } from '#testing/client';
import type { TestMember } from '#testing/server';
import { serverForFile } from '#testing/suite';
import { readPublicDonor } from '.';

const server = await serverForFile();
const BASICS = { bloodGroup: 'O-', city: 'Dhaka', consent: true };

async function donor(fields = {}, profile = {}): Promise<TestMember> {
  const member = await server.member(profile);
  await ok(member.put('/me/donor', { ...BASICS, ...fields }));
  return member;
}
const own = (member: TestMember): Promise<Json> => ok(member.get('/me/donor'));
const shownReady = async ({ id }: TestMember): Promise<boolean | undefined> =>
  (await readPublicDonor(server.ctx, id))?.ready;

async function inboxAfterSweep(member: TestMember): Promise<string[]> {
  await server.sweep();
  return (await allItems(member, '/me/alerts')).map(({ kind }) => kind).sort();
}

describe('registering', () => {
  it.each(['O−', 'O–', 'o-', 'O-ve', 'O negative'])('reads %s as O negative', async (bloodGroup) => {
    expect(await own(await donor({ bloodGroup }))).toMatchObject({
      bloodGroup: 'O-',
      status: 'ready',
      eligibleFrom: null,
      country: 'BD',
      consentVersion: 1,
    });
  });

  it('names the field at fault and saves nothing', async () => {
    const member = await server.member();
    const faults = [
      { consent: false },
      { consent: undefined },
      { bloodGroup: 'C+' },
      { lastDonation: '2199-01-01' },
      { lastDonation: '2026-02-30' },
      { restDays: 89 },
      { pausedUntil: '2020-01-01' },
      { pausedUntil: '2199-01-01' },
      { contactPhone: 'abc' },
      { contactPhone: '123' },
      { callHours: { from: 9, to: 9 } },
      { note: 'x'.repeat(141) },
    ];
    for (const fault of faults) {
      const { status, body } = await member.put('/me/donor', { ...BASICS, ...fault });
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(fault)]);
    }
    expect((await member.get('/me/donor')).status).toBe(404);
    expect((await member.patch('/me/donor', { available: true })).status).toBe(404);
    expect((await member.post('/me/donations/today')).status).toBe(404);
  });

  it.each([
    ['01412-345678', '+8801412345678'],
    ['০১৮১২৩৪৫৬৭৮', '+8801812345678'],
  ])('stores %s in E.164, hidden', async (typed, contactPhone) => {
    const member = await donor({ contactPhone: typed });
    expect(await ok(member.get('/me'))).toMatchObject({ contactPhone, phoneVisible: false });
  });

  it('adds an invitation’s institute once, however often it is sent', async () => {
    const member = await donor({ institute: 'BUET', batchYear: 2015 });
    await ok(member.put('/me/donor', { ...BASICS, institute: ' buet ' }));
    expect((await ok(member.get('/me'))).education).toMatchObject([{ institute: 'BUET', batchYear: 2015 }]);
  });

  it('changes only the fields sent, and never clears a donation', async () => {
    const member = await donor({
      lastDonation: '2026-01-01',
      area: 'Mirpur',
      languages: ['Bangla', 'bn', 'en'],
    });
    await ok(member.put('/me/donor', BASICS));
    const saved = await ok(
      member.patch('/me/donor', { lastDonation: null, note: 'Evenings', readyAt: null }),
    );
    expect(saved).toMatchObject({
      lastDonation: '2026-01-01',
      area: 'Mirpur',
      languages: ['bn', 'en'],
      note: 'Evenings',
    });
  });

  it('offers a move only after the profile has changed to another city', async () => {
    const member = await donor({ city: 'Sylhet' });
    const movedAfter = async (city: string): Promise<boolean> => {
      await ok(member.patch('/me', { city }));
      return (await own(member)).profileMoved;
    };
    expect([await movedAfter('ঢাকা'), await movedAfter('Sylhet'), await movedAfter('Khulna')]).toEqual([
      false,
      false,
      true,
    ]);
    expect((await ok(member.patch('/me/donor', { city: 'Sylhet' }))).profileMoved).toBe(false);
  });
});

describe('her status', () => {
  it('is out 89 days after a donation, in on days 90 and 91, and refuses tomorrow', async () => {
    server.clock.set('2026-07-01T06:00:00Z');
    const donors = await Promise.all(
      [-89, -90, -91].map((days) => donor({ lastDonation: addDays('2026-07-01', days) })),
    );
    expect((await Promise.all(donors.map(own))).map(({ status }) => status)).toEqual([
      'resting',
      'ready',
      'ready',
    ]);
    expect(await Promise.all(donors.map(shownReady))).toEqual([false, true, true]);
    expect(
      (await (await donor()).post('/me/donations', { date: '2026-07-02' })).body.error.fields,
    ).toHaveProperty('date');
  });

  it('returns on 1 April after 1 January, or on 1 May with a 120-day rest', async () => {
    server.clock.set('2026-01-02T06:00:00Z');
    const member = await donor({ lastDonation: '2026-01-01' });
    expect((await own(member)).eligibleFrom).toBe('2026-04-01');
    expect((await ok(member.patch('/me/donor', { restDays: '১২০' }))).eligibleFrom).toBe('2026-05-01');
  });

  it('ends a pause at her own midnight with no sweep, and follows her to another zone', async () => {
    server.clock.set('2026-06-10T17:59:00Z');
    const member = await donor({ pausedUntil: '2026-06-10' });
    expect([(await own(member)).status, await shownReady(member)]).toEqual(['paused', false]);
    server.clock.set('2026-06-10T18:00:00Z');
    expect(await own(member)).toMatchObject({ status: 'ready', pausedUntil: null });
    expect(await shownReady(member)).toBe(true);
    await ok(member.patch('/me', { timeZone: 'Europe/London' }));
    expect([(await own(member)).status, await shownReady(member)]).toEqual(['paused', false]);
  });

  it.each([
    ['Asia/Dhaka', '2026-03-09T19:00:00Z'],
    ['America/Los_Angeles', '2026-03-11T01:00:00Z'],
  ])('takes today from her own calendar in %s', async (timeZone, now) => {
    server.clock.set(now);
    const member = await donor({ lastDonation: '2026-03-10' }, { timeZone });
    await ok(member.post('/me/donations/today'));
    expect(await allItems(member, '/me/donations')).toMatchObject([{ date: '2026-03-10' }]);
  });
});

describe('her history', () => {
  it('records a day once, pages newest first, and follows corrections', async () => {
    const member = await donor();
    const dates = Array.from({ length: 22 }, (_, index) => addDays('2026-01-01', -100 * index));
    await Promise.all(
      [...dates, ...dates.slice(0, 3)].map((date) => ok(member.post('/me/donations', { date }))),
    );
    const history = await allItems(member, '/me/donations');
    expect(history.map(({ date }) => date)).toEqual(dates);
    const newest = `/me/donations/${history[0].id}`;
    expect((await member.patch(newest, { date: dates[1] })).status).toBe(400);
    expect((await (await donor()).delete(newest)).status).toBe(404);
    await ok(member.patch(newest, { date: '2025-12-25' }));
    expect((await own(member)).lastDonation).toBe('2025-12-25');
    await ok(member.delete(newest));
    expect(await own(member)).toMatchObject({ lastDonation: dates[1], donationCount: 21 });
  });
});

describe('reminders', () => {
  it('tell her once that she is ready again, and leave her alone until then', async () => {
    server.clock.set('2026-01-01T06:00:00Z');
    const [member, off] = [
      await donor({ lastDonation: '2026-01-01' }),
      await donor({ lastDonation: '2026-01-01', available: false }),
    ];
    server.clock.set('2026-03-31T06:00:00Z');
    expect(await inboxAfterSweep(member)).toEqual([]);
    server.clock.set('2026-04-01T06:00:00Z');
    await ok(member.post('/me/donor/confirm'));
    await server.sweep();
    expect([await inboxAfterSweep(member), await inboxAfterSweep(off)]).toEqual([['donor:ready'], []]);
  });

  it('ask "Still available?" after 60 days, and never change her eligibility', async () => {
    server.clock.set('2026-01-15T06:00:00Z');
    const member = await donor();
    server.clock.advance({ days: 59 });
    expect([(await own(member)).confirmationDue, await inboxAfterSweep(member)]).toEqual([false, []]);
    server.clock.advance({ days: 1 });
    expect([(await own(member)).confirmationDue, await inboxAfterSweep(member)]).toEqual([
      true,
      ['donor:confirm'],
    ]);
    expect(await ok(member.get('/me/donor/preview'))).toMatchObject({ ready: true, monthsSinceConfirmed: 2 });
    expect((await ok(member.post('/me/donor/confirm'))).confirmationDue).toBe(false);
    expect((await ok(member.get('/me/donor/preview'))).monthsSinceConfirmed).toBe(0);
  });

  it('go with the record and the history when she leaves', async () => {
    const member = await donor({ lastDonation: '2020-01-01' });
    server.clock.advance({ days: 61 });
    expect(await inboxAfterSweep(member)).toEqual(['donor:confirm']);
    await ok(member.delete('/me/donor'));
    expect([await inboxAfterSweep(member), await allItems(member, '/me/donations')]).toEqual([[], []]);
    expect(await ok(member.put('/me/donor', BASICS))).toMatchObject({ lastDonation: null, donationCount: 0 });
  });
});
