import { addDays, todayIn } from '@community/domain/core';
import { io } from 'socket.io-client';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { ok } from '#testing/client';
import { newInstallation } from '#testing/installation';
import { startPostgres } from '#testing/postgres';
import { connectSocket } from '#testing/socket';
import { auditWrites, becomeDonor, clientOf, postRequest, startWriting } from '#testing/writers';

const postgres = await startPostgres();
const site = await newInstallation(postgres.url);
afterAll(() => site.remove().then(postgres.stop));
// Both start on an empty database at once, so they race to migrate it.
const [first, second] = await Promise.all([site.serve(), site.serve()]);

async function newDonor() {
  const [donor] = await site.signUp(1);
  await becomeDonor(clientOf(first.url, donor));
  return donor;
}

async function postOnFirst(): Promise<string> {
  const [relative] = await site.signUp(1);
  return (await ok(postRequest(clientOf(first.url, relative)))).id;
}

it('alerts a socket on one server to a request posted on the other', async () => {
  const socket = await connectSocket(second.url, (await newDonor()).token);
  onTestFinished(socket.close);
  const id = await postOnFirst();
  expect(await socket.next('request:new')).toMatchObject({ id });
});

it('keeps the limit of three open requests through ten parallel posts across both', async () => {
  const [relative] = await site.signUp(1);
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      postRequest(clientOf((index % 2 ? first : second).url, relative)),
    ),
  );
  const outcomes = replies.map(({ body }) => body.error?.code ?? 'saved').sort();
  expect(outcomes).toEqual([...Array(7).fill('openRequestLimit'), ...Array(3).fill('saved')]);
});

it('ranks on one server a job that was posted on the other', async () => {
  const [poster, seeker] = await site.signUp(2);
  const hers = clientOf(second.url, seeker);
  await ok(hers.put('/me/seeker', { categories: ['health'], types: [], experienceYears: 0, skills: [] }));
  const ranked = async () => (await ok(hers.get('/me/job-matches'))).items;
  expect(await ranked()).toEqual([]);
  const { id } = await ok(
    clientOf(first.url, poster).post('/jobs', {
      title: 'Nurse',
      company: 'Example Clinic',
      category: 'health',
      type: 'fullTime',
      city: 'Dhaka',
      minExperience: 0,
      description: 'Night shifts.',
      applyContact: 'jobs@example.org',
      expiresAt: addDays(todayIn('Asia/Dhaka', new Date()), 30),
    }),
  );
  await expect.poll(ranked, { timeout: 5000 }).toMatchObject([{ id }]);
});

it('ends a sign-in on both, sockets included', async () => {
  const [member] = await site.signUp(1);
  await ok(clientOf(second.url, member).get('/me'));
  const { socket } = await connectSocket(second.url, member.token);
  await ok(clientOf(first.url, member).delete('/auth/session'));
  await vi.waitUntil(() => socket.disconnected, 5000);
  await expect
    .poll(async () => (await clientOf(second.url, member).get('/me')).status, { timeout: 5000 })
    .toBe(401);
});

it('lets the clients of a killed server reconnect and catch up', async () => {
  const doomed = await site.serve();
  const socket = io(doomed.url, {
    auth: { token: (await newDonor()).token },
    transports: ['websocket'],
    reconnectionDelay: 100,
  });
  onTestFinished(() => void socket.close());
  const alerted: string[] = [];
  socket.on('request:new', ({ id }) => alerted.push(id));
  await vi.waitUntil(() => socket.connected, 10_000);

  await doomed.stop('SIGKILL');
  const id = await postOnFirst();
  const successor = await site.serve({ PORT: new URL(doomed.url).port });
  await expect.poll(() => alerted, { timeout: 20_000 }).toEqual([id]);
  await successor.stop();
});

it('refuses to restore under a running server', async () => {
  const refusal = await site.admin('restore', await site.backUp(), '--overwrite');
  expect(refusal).toMatchObject({ status: 1, output: expect.stringContaining('Stop every server') });
});

it('answers 503 while PostgreSQL is down, and recovers without a restart or a loss', async () => {
  const members = await site.signUp(20);
  const [relative] = await site.signUp(1);
  const socket = await connectSocket(second.url, (await newDonor()).token);
  onTestFinished(socket.close);
  const writers = startWriting(first.url, members, 10);
  onTestFinished(writers.stop);
  await writers.progress(30);

  await postgres.crash();
  const probes = await Promise.all(['health', 'ready'].map((path) => fetch(`${first.url}/api/${path}`)));
  expect(probes.map(({ status }) => status)).toEqual([200, 503]);
  await postgres.resume();
  // Posted before the other server is listening to the database again.
  const { id } = await ok(postRequest(clientOf(first.url, relative)));
  await writers.progress(30);
  await writers.stop();

  expect([...writers.statuses].sort()).toEqual([201, 503]);
  expect(await socket.next('request:new')).toMatchObject({ id });
  expect((await site.open((ctx) => auditWrites(ctx, writers.acknowledged))).lost).toEqual([]);
  expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
});
