import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@community/domain/core';
import { profileChanges } from '@community/domain/members';
import type { z } from 'zod';
import { openSignIn } from '#modules/accounts';
import { createMember, saveProfile } from '#modules/members';
import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';
import { runSweeps } from '#platform/sweeps';
import { startServer, type RunningServer } from '../src/app';
import { migrations } from '../src/features';
import { createClient, type Client } from './client';
import { MovableClock } from './clock';
import { connectSocket, type TestSocket } from './socket';
import { openThrowawayDatabase } from './throwaway';

export interface TestMember extends Client {
  id: string;
  /** An access token that is valid wherever the clock has been moved. */
  token(): Promise<string>;
  connect(): Promise<TestSocket>;
}

export interface TestServer extends RunningServer {
  clock: MovableClock;
  signedOut: Client;
  /** Every line logged, at every level. */
  logs: string[];
  /** Makes an onboarded member, by default in Dhaka. */
  member(profile?: z.input<typeof profileChanges>): Promise<TestMember>;
  actAs(memberId: string): TestMember;
  sweep(): Promise<void>;
}

const DEFAULT_PROFILE = { displayName: 'Test Member', country: 'BD', city: 'Dhaka', timeZone: 'Asia/Dhaka' };
const TOKEN_REUSE_MS = 5 * MINUTE_MS;
const ERROR_LEVEL = '"level":50';

function memberClient({ url, ctx }: RunningServer, id: string): TestMember {
  let issued: { at: number; signIn: Promise<{ accessToken: string }> } | undefined;
  const token = async (): Promise<string> => {
    const now = ctx.clock.now().getTime();
    if (!issued || Math.abs(now - issued.at) > TOKEN_REUSE_MS)
      issued = { at: now, signIn: openSignIn(ctx, id) };
    return (await issued.signIn).accessToken;
  };
  return { ...createClient(url, token), id, token, connect: async () => connectSocket(url, await token()) };
}

/** Starts the real server on a throwaway database and a spare port. */
export async function startTestServer(
  options: { env?: Record<string, string>; webDir?: string } = {},
): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'community-test-'));
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, ...options.env });
  const database = await openThrowawayDatabase(migrations);
  const [clock, logs] = [new MovableClock(), [] as string[]];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (line.includes(ERROR_LEVEL)) process.stderr.write(line);
    },
  });
  const server = await startServer({ settings, database, clock, log, webDir: options.webDir, sweeps: false });
  return {
    ...server,
    clock,
    logs,
    signedOut: createClient(server.url),
    actAs: (id) => memberClient(server, id),
    async member(profile) {
      const id = await createMember(server.ctx);
      await saveProfile(server.ctx, id, profileChanges.parse({ ...DEFAULT_PROFILE, ...profile }));
      return memberClient(server, id);
    },
    async sweep() {
      const [failure] = await runSweeps(server.ctx);
      if (failure) throw failure;
    },
    async close() {
      await server.close();
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
