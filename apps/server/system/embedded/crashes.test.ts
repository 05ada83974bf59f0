import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { ok } from '#testing/client';
import { abandonLock, newInstallation } from '#testing/installation';
import { photoForm } from '#testing/photo-form';
import { auditWrites, clientOf, startWriting } from '#testing/writers';

const site = await newInstallation();
afterAll(site.remove);
const members = await site.signUp(40);
const INTACT = { lost: [], partial: [] };

const mediaFiles = (): Promise<string[]> =>
  readdir(join(site.settings.dataDir, 'media'), { recursive: true, withFileTypes: true }).then(
    (entries) => entries.filter((entry) => entry.isFile()).map(({ name }) => name),
    () => [],
  );

// `npm run bench -- crashes` does this twenty times, and waits for each lock as a real restart does.
it('keeps every acknowledged save through kill -9', async () => {
  const acknowledged: string[] = [];
  for (const saves of [7, 25, 60]) {
    const server = await site.serve();
    const writers = startWriting(server.url, members);
    await writers.progress(saves);
    await server.stop('SIGKILL');
    await writers.stop();
    await abandonLock(site.settings.dataDir);
    acknowledged.push(...writers.acknowledged);
  }
  expect(await site.open((ctx) => auditWrites(ctx, acknowledged))).toEqual(INTACT);
});

it('refuses a second process on the same folder, and stops gracefully under writes', async () => {
  const server = await site.serve();
  await expect(site.serve()).rejects.toThrow(/Another process is using the data folder .*DATA_DIR/);

  const writers = startWriting(server.url, members);
  await writers.progress(20);
  expect(await server.stop()).toBe(0);
  await writers.stop();
  expect(writers.statuses).not.toContain(500);
  expect(await site.open((ctx) => auditWrites(ctx, writers.acknowledged))).toEqual(INTACT);
});

it.runIf(process.platform === 'linux')(
  'answers 503 while the disk takes no writes, keeps no part of them, and recovers',
  async () => {
    // A limit on file size stands in for the full disk. Unlike one, it also raises a signal.
    const server = await site.serve({
      NODE_OPTIONS: "--import=data:text/javascript,process.on('SIGXFSZ',Object)",
    });
    onTestFinished(async () => void (await server.stop()));
    const limitFileSize = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const writers = startWriting(server.url, members);
    onTestFinished(writers.stop);
    await writers.progress(10);

    limitFileSize('1000');
    await vi.waitUntil(() => writers.statuses.has(503), 30_000);
    const upload = await clientOf(server.url, members[0]).post('/media', await photoForm());
    limitFileSize('unlimited');
    await writers.progress(20);
    await writers.stop();
    await server.stop();

    expect([...writers.statuses].sort()).toEqual([201, 503]);
    expect(await site.open((ctx) => auditWrites(ctx, writers.acknowledged))).toEqual(INTACT);
    expect([upload.status, await mediaFiles()]).toEqual([503, []]);
  },
);

it('keeps nothing of an upload that breaks off', async () => {
  const server = await site.serve();
  const whole = new Response(await photoForm());
  const body = Buffer.from(await whole.arrayBuffer());
  const upload = request(`${server.url}/api/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${members[0].token}`,
      'content-type': whole.headers.get('content-type')!,
      'content-length': body.length,
    },
  });
  await new Promise((resolve) => upload.write(body.subarray(0, body.length / 2), resolve));
  await ok(clientOf(server.url, members[0]).get('/me'));
  upload.on('error', () => undefined).destroy();

  expect(await server.stop()).toBe(0);
  expect(await mediaFiles()).toEqual([]);
  expect((await site.rows()).photos).toEqual([]);
  expect(server.output()).not.toContain('"status":500');
});
