import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';
import { findOnPath, installSystemPackages, isRoot } from './system-programs';

export interface ThrowawayPostgres {
  url: string;
  /** Ends it as a crash would, keeping its data. */
  crash(): Promise<void>;
  resume(): Promise<void>;
  /** Ends it for good. */
  stop(): void;
}

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;
const NEW_CLUSTER = '-U postgres --pwfile=password --auth=scram-sha-256 -E UTF8 --locale=C.UTF-8 --no-sync';

/** The folder of PostgreSQL's server programs, which Debian keeps off PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  const initdb =
    findOnPath('initdb') ??
    versions.map((version) => join(DEBIAN_HOME, version, 'bin/initdb')).find(existsSync);
  return initdb && dirname(realpathSync(initdb));
}

export async function ensurePostgres(): Promise<string> {
  const programs = findPostgres() ?? ((await installSystemPackages('postgresql')) && findPostgres());
  if (!programs)
    throw new Error('This needs PostgreSQL 15 or newer. Install it, and put its initdb on PATH.');
  return programs;
}

/**
 * Starts a private PostgreSQL on a spare loopback port. `settings` are lines of postgresql.conf.
 * Its data is deleted when it stops, unless it is in a `keptIn` folder.
 */
export async function startPostgres(
  settings: Record<string, string> = { fsync: 'off' },
  keptIn?: string,
): Promise<ThrowawayPostgres> {
  const programs = await ensurePostgres();
  const home = keptIn ?? mkdtempSync(join(tmpdir(), 'community-postgres-'));
  mkdirSync(home, { recursive: true });
  // PostgreSQL refuses to run as root.
  const options = { cwd: home, ...(isRoot && { uid: NOBODY, gid: NOBODY }) };
  if (isRoot) chownSync(home, NOBODY, NOBODY);
  const run = async (program: string, ...args: string[]): Promise<void> =>
    void (await promisify(execFile)(join(programs, program), ['-D', 'data', ...args], options));

  if (!existsSync(join(home, 'data'))) {
    writeFileSync(join(home, 'password'), randomUUID(), { mode: 0o644 });
    await run('initdb', ...NEW_CLUSTER.split(' '));
  }
  const [port, password] = [await freePort(), readFileSync(join(home, 'password'), 'utf8')];
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  };
  for (const [name, value] of Object.entries(all))
    appendFileSync(join(home, 'data/postgresql.conf'), `${name} = '${value}'\n`);

  function stop(): void {
    process.off('exit', stop);
    if (existsSync(join(home, 'data/postmaster.pid'))) {
      const mode = keptIn ? 'fast' : 'immediate';
      execFileSync(join(programs, 'pg_ctl'), ['-D', 'data', 'stop', '-m', mode], options);
    }
    if (!keptIn) rmSync(home, { recursive: true, force: true });
  }

  const resume = (): Promise<void> => run('pg_ctl', 'start', '--log=log');
  await resume();
  process.on('exit', stop);
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    crash: () => run('pg_ctl', 'stop', '-m', 'immediate'),
    resume,
    stop,
  };
}
