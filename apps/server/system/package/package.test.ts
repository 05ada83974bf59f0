import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createClient, ok } from '#testing/client';
import { runCommand, spawnServer } from '#testing/server-process';
import { passThrough } from '#testing/sign-in';
import { connectSocket } from '#testing/socket';
import { becomeDonor, clientOf, postRequest } from '#testing/writers';

const CHECKOUT = fileURLToPath(new URL('../../../..', import.meta.url));
const home = mkdtempSync(join(tmpdir(), 'community-package-'));
const command = join(home, 'node_modules/.bin/community-network');
const env = { DATA_DIR: join(home, 'data') };
afterAll(() => rmSync(home, { recursive: true, force: true }));

beforeAll(() => {
  const npm = (args: string, cwd: string) =>
    execSync(`npm ${args} --loglevel=error`, {
      cwd,
      env: { ...process.env, npm_config_local_prefix: undefined },
    });
  npm(`pack --pack-destination "${home}"`, CHECKOUT);
  const [tarball] = readdirSync(home);
  writeFileSync(join(home, 'package.json'), '{}');
  npm(`install ./${tarball} --prefer-offline --no-audit --no-fund`, home);
}, 600_000);

async function signUp(url: string, username: string) {
  const tokens = await passThrough(createClient(url), 'register', {
    username,
    password: 'a long password',
    terms: 'on',
  });
  const client = clientOf(url, { token: tokens.access_token });
  await ok(client.patch('/me', { displayName: username, country: 'BD', city: 'Dhaka' }));
  return { ...client, token: tokens.access_token };
}

it('runs the main job from a tarball installed outside the checkout', async () => {
  const server = await spawnServer(env, command);
  onTestFinished(async () => void (await server.stop()));
  const page = await (await fetch(`${server.url}/requests/new`)).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)![1], server.url), {
    headers: { 'accept-encoding': 'br' },
  });
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'br']);

  const [donor, relative] = [await signUp(server.url, 'donor'), await signUp(server.url, 'relative')];
  await becomeDonor(donor);
  const socket = await connectSocket(server.url, donor.token);
  onTestFinished(socket.close);
  await ok(postRequest(relative));
  const { id } = await socket.next('request:new');
  expect(await ok(donor.post(`/requests/${id}/respond`, {}))).toMatchObject({
    contactPhone: '+8801412345678',
  });

  expect(await runCommand(['add-moderator', 'donor'], env, command)).toMatchObject({ status: 0 });
  expect(await ok(donor.get('/me'))).toMatchObject({ moderator: true });
  expect(existsSync(join(env.DATA_DIR, 'database'))).toBe(true);
});

it('names each wrong setting and does not start', async () => {
  const { status, output } = await runCommand(
    ['serve'],
    { ...env, PORT: 'eighty', DATABASE_URL: 'mysql://db' },
    command,
  );
  expect(status).toBe(1);
  expect(output).toMatch(/^PORT: .*\nDATABASE_URL: .*\n$/);
});
