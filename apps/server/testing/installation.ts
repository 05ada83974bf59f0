import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { profileChanges } from '@community/domain/members';
import { sql } from 'kysely';
import { openSignIn } from '#modules/accounts';
import { createMember, saveProfile } from '#modules/members';
import type { Context } from '#platform/context';
import { readSettings, type Settings } from '#platform/settings';
import { readTables } from '../src/backup/catalog';
import { photosIn } from '../src/backup/files';
import { withInstallation } from '../src/cli/installation';
import { runCommand, spawnServer, type ServerProcess } from './server-process';

export interface SignedIn {
  id: string;
  token: string;
}

/** A data folder, and perhaps a PostgreSQL database, with real server processes on them. */
export interface Installation {
  settings: Settings;
  serve(env?: Record<string, string>): Promise<ServerProcess>;
  admin(...args: string[]): ReturnType<typeof runCommand>;
  /** Runs the backup command and gives the archive's path. */
  backUp(): Promise<string>;
  /** On the embedded database, these three need the server stopped. */
  open<Result>(work: (ctx: Context) => Promise<Result>): Promise<Result>;
  signUp(count: number): Promise<SignedIn[]>;
  rows(): Promise<Record<string, string[]>>;
  photos(): Promise<Record<string, string>>;
  /** Puts a file among the photos, of which a backup knows nothing more. */
  addPhoto(): Promise<void>;
  remove(): Promise<void>;
}

const PROFILE = { displayName: 'Test Member', country: 'BD', city: 'Dhaka', timeZone: 'Asia/Dhaka' };

async function signUp(ctx: Context): Promise<SignedIn> {
  const id = await createMember(ctx);
  await saveProfile(ctx, id, profileChanges.parse(PROFILE));
  return { id, token: (await openSignIn(ctx, id)).accessToken };
}

/** Whole rows, generated columns included, read another way than a backup reads them. */
async function readRows({ db }: Context): Promise<Record<string, string[]>> {
  const tables: Record<string, string[]> = {};
  for (const { name } of await readTables(db)) {
    const { rows } = await sql<{ whole: string }>`select whole::text from ${sql.id(name)} as whole`.execute(
      db,
    );
    tables[name] = rows.map(({ whole }) => whole).sort();
  }
  return tables;
}

async function readPhotos(folder: string): Promise<Record<string, string>> {
  const read = async (name: string): Promise<string[]> => [
    name,
    await readFile(join(folder, name), 'base64'),
  ];
  return Object.fromEntries(await Promise.all((await photosIn(folder)).map(read)));
}

/** Spares the next process the ten seconds after which a killed one's lock counts as abandoned. */
export async function abandonLock(dataDir: string): Promise<void> {
  const lock = join(dataDir, 'database.lock');
  if (existsSync(lock)) await utimes(lock, 0, 0);
}

export async function newInstallation(databaseUrl?: string): Promise<Installation> {
  const dataDir = await mkdtemp(join(tmpdir(), 'community-system-'));
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, LIMIT_SCALE: '1000' };
  const settings = readSettings(env);
  const servers: ServerProcess[] = [];
  return {
    settings,
    async serve(more) {
      const server = await spawnServer({ ...env, ...more });
      servers.push(server);
      return server;
    },
    admin: (...args) => runCommand(args, env),
    async backUp() {
      const { status, output } = await runCommand(['backup'], env);
      if (status !== 0) throw new Error(output);
      return /^.*\.tar$/m.exec(output)?.[0] ?? '';
    },
    open: (work) => withInstallation(settings, work),
    signUp: (count) =>
      withInstallation(settings, (ctx) => Promise.all(Array.from({ length: count }, () => signUp(ctx)))),
    rows: () => withInstallation(settings, readRows),
    photos: () => readPhotos(join(dataDir, 'media')),
    async addPhoto() {
      await mkdir(join(dataDir, 'media'), { recursive: true });
      await writeFile(join(dataDir, 'media', `${randomUUID()}.jpg`), randomBytes(20_000));
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
