import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { reapplyDeletions } from '#modules/deletion';
import type { Feature } from '#platform/feature';
import { ledgerIn } from '#platform/ledger';
import { networkOf } from '#platform/limits';
import { runSweeps } from '#platform/sweeps';
import { allItems, createClient, ok, type Json, type Reply } from '#testing/client';
import type { TestMember } from '#testing/server';
import { passThrough, startSignIn } from '#testing/sign-in';
import { serverForFile } from '#testing/suite';
import { setModerator, setSuspended } from './index';

/** At this scale an account may make 300 calls a minute and 5 reports a day. */
const server = await serverForFile({
  env: {
    LIMIT_SCALE: '0.1',
    SUPPORT_CONTACT: 'help@example.org',
    SENTRY_DSN: 'https://key@sentry.example/1',
  },
});
const { ctx } = server;

const members = (count: number): Promise<TestMember[]> =>
  Promise.all(Array.from({ length: count }, () => server.member()));
const report = (by: TestMember, targetId: string, targetType = 'user'): Promise<Reply> =>
  by.post('/reports', { targetType, targetId, reason: 'scam' });
const rowOf = (id: string): Promise<Json> =>
  ctx.db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst();
const alertKinds = async (member: TestMember): Promise<string[]> =>
  (await allItems(member, '/me/alerts')).map(({ kind }) => kind);

const moderator = await server.member({ displayName: 'Emma Moderator' });
await setModerator(ctx, moderator.id, true);
const caseOf = async (id: string): Promise<Json> =>
  (await allItems(moderator, '/moderation/cases')).find(({ targetId }) => targetId === id);
const decide = async (id: string, verdict: string): Promise<Reply> =>
  moderator.post(`/moderation/cases/${(await caseOf(id)).id}/verdict`, { verdict });

async function reportThrice(targetId: string, targetType?: string): Promise<TestMember[]> {
  const reporters = await members(3);
  await Promise.all(reporters.map((reporter) => ok(report(reporter, targetId, targetType))));
  return reporters;
}

describe('reports', () => {
  it('hides a member after three different reporters, and tells her once', async () => {
    const [target, first, second] = (await members(3)) as [TestMember, TestMember, TestMember];
    const repeats = await Promise.all([1, 2, 3].map(() => ok(report(first, target.id))));
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
    await ok(report(second, target.id));
    expect((await report(target, target.id)).status).toBe(400);
    expect((await rowOf(target.id)).listed).toBe(true);

    await reportThrice(target.id);
    expect((await rowOf(target.id)).listed).toBe(false);
    expect(await alertKinds(target)).toEqual(['report:hidden']);
    expect(await caseOf(target.id)).toMatchObject({ hidden: true, reportCount: 5 });
  });

  it('stops counting the reporters of an item once it is restored', async () => {
    const target = await server.member();
    const reporters = await reportThrice(target.id);
    await ok(decide(target.id, 'restore'));
    for (const reporter of reporters) await ok(report(reporter, target.id));
    expect([(await rowOf(target.id)).listed, await caseOf(target.id)]).toEqual([true, undefined]);
    expect(await alertKinds(target)).toEqual(['report:restored', 'report:hidden']);

    await reportThrice(target.id);
    expect((await rowOf(target.id)).listed).toBe(false);
  });

  it('refuses an unknown target, and a flood from one account', async () => {
    const reporter = await server.member();
    expect((await report(reporter, randomUUID())).status).toBe(404);
    const statuses = [];
    for (const target of await members(6)) statuses.push((await report(reporter, target.id)).status);
    expect(statuses).toEqual([201, 201, 201, 201, 201, 429]);
  });
});

describe('review', () => {
  it('is closed to other members, and names no reporter', async () => {
    const [target, reporter] = (await members(2)) as [TestMember, TestMember];
    await ok(report(reporter, target.id));
    const open = await caseOf(target.id);
    expect(JSON.stringify(open)).not.toContain(reporter.id);
    expect((await reporter.get('/moderation/cases')).status).toBe(404);
    expect((await reporter.post(`/moderation/cases/${open.id}/verdict`, { verdict: 'suspend' })).status).toBe(
      404,
    );
  });

  it('keeps the wording that was reported when its owner edits it', async () => {
    const target = await server.member({ headline: 'Blood for sale' });
    await reportThrice(target.id);
    await ok(target.patch('/me', { headline: 'Student' }));
    expect(await caseOf(target.id)).toMatchObject({
      text: expect.stringContaining('Blood for sale'),
      editedTo: expect.stringContaining('Student'),
    });
  });

  it('shows what a seeker wrote for employers, only if it was visible', async () => {
    for (const visible of [true, false]) {
      const target = await server.member();
      const links = [{ url: 'https://example.org/pay-first' }];
      await ok(
        target.put('/me/seeker', {
          categories: [],
          types: [],
          experienceYears: 0,
          skills: [],
          links,
          visible,
        }),
      );
      await reportThrice(target.id);
      expect((await caseOf(target.id)).text.includes('pay-first')).toBe(visible);
    }
  });

  it('takes one verdict for a case, and none from its subject', async () => {
    const [target, reporter] = (await members(2)) as [TestMember, TestMember];
    await ok(report(reporter, target.id));
    const path = `/moderation/cases/${(await caseOf(target.id)).id}/verdict`;
    const replies = await Promise.all(
      ['restore', 'suspend'].map((verdict) => moderator.post(path, { verdict })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
    await ok(report(reporter, moderator.id));
    expect((await decide(moderator.id, 'restore')).status).toBe(403);
  });

  it('shuts a suspended member out until the operator reinstates her, and records each step', async () => {
    const form = { username: 'suspect', password: 'three green boats', terms: 'on' };
    const tokens = await passThrough(server.signedOut, 'register', form);
    const suspect = createClient(server.url, async () => tokens.access_token);
    const { id } = await ok(
      suspect.patch('/me', { displayName: 'Sam Suspect', country: 'BD', city: 'Dhaka' }),
    );
    await reportThrice(id);
    await ok(decide(id, 'suspend'));
    expect((await suspect.get('/me')).status).toBe(401);
    expect((await startSignIn(server.signedOut).submit('authorize', form)).body).toContain('suspended');

    await setSuspended(ctx, id, false);
    await passThrough(server.signedOut, 'authorize', form);
    expect((await rowOf(id)).listed).toBe(true);
    expect(
      (await allItems(moderator, '/moderation/log')).filter(({ targetId }) => targetId === id),
    ).toMatchObject([
      { action: 'reinstate', by: 'operator' },
      { action: 'suspend', by: 'moderator', moderatorName: 'Emma Moderator', ownerName: 'Sam Suspect' },
      { action: 'hide', by: 'reports' },
    ]);
  });

  it('pages through the queue with each case once', async () => {
    const targets = await members(22);
    for (const target of targets) await ok(report(await server.member(), target.id));
    const queued = (await allItems(moderator, '/moderation/cases')).map(({ targetId }) => targetId);
    expect(queued).toEqual(expect.arrayContaining(targets.map(({ id }) => id)));
    expect(new Set(queued).size).toBe(queued.length);
  });
});

describe('deletion', () => {
  it('hides the member, ends her tokens and sockets, and notes her in the ledger', async () => {
    const member = await server.member();
    const { socket } = await member.connect();
    const closed = new Promise((resolve) => socket.once('disconnect', resolve));
    expect((await ok(member.post('/me/deletion'))).status).toBe('deletionRequested');
    await closed;
    expect([(await member.get('/me')).status, (await rowOf(member.id)).listed]).toEqual([401, false]);
    expect(await readFile(ledgerIn(ctx.settings.backupDir), 'utf8')).toContain(member.id);
  });

  it('resumes a purge that was interrupted, without holding up the others', async () => {
    const [first, second] = (await members(2)) as [TestMember, TestMember];
    for (const member of [first, second]) await ok(member.post('/me/deletion'));
    server.clock.advance({ days: 7 });
    const interruption: Feature = {
      onMemberPurged: (_tx, id) =>
        id === first.id ? Promise.reject(new Error('Cut off')) : Promise.resolve(),
    };
    const features = [...ctx.features, interruption];
    const failures = await runSweeps({
      ...ctx,
      transaction: (work) => ctx.transaction((tx) => work({ ...tx, features })),
    });
    expect([failures.length, (await rowOf(first.id)).status, await rowOf(second.id)]).toEqual([
      1,
      'deletionRequested',
      undefined,
    ]);
    await server.sweep();
    expect(await rowOf(first.id)).toBeUndefined();
  });

  it('erases a member whom a restored backup brought back', async () => {
    const [returned, bystander] = (await members(2)) as [TestMember, TestMember];
    expect(await reapplyDeletions(ctx, [returned.id, randomUUID()])).toBe(1);
    expect([await rowOf(returned.id), (await rowOf(bystander.id)).status]).toEqual([undefined, 'active']);
  });
});

describe('guards', () => {
  it('limits the calls of one account, and not her neighbour at the same address', async () => {
    const [eager, neighbour] = (await members(2)) as [TestMember, TestMember];
    const replies = await Promise.all(Array.from({ length: 301 }, () => eager.get('/me/blocks')));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
    expect((await eager.get('/me')).headers.get('retry-after')).toBe('60');
    expect((await neighbour.get('/me')).status).toBe(200);
  });

  it('counts an IPv6 subscriber as one address', () => {
    expect(networkOf('2001:db8:0:1::5')).toBe(networkOf('2001:0DB8:0000:0001:ffff::9'));
    expect(networkOf('2001:db8:0:1::5')).not.toBe(networkOf('2001:db8:0:2::5'));
    expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });

  it("gives anyone the operator's contact, under a policy that admits only this server and Sentry", async () => {
    const { body, headers } = await server.signedOut.get('/site');
    expect(body.supportContact).toBe('help@example.org');
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self';.*connect-src 'self' data: blob: https:\/\/sentry.example;/,
    );
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  });
});
