import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { inRoot } from './root';

export interface Command {
  /** A package whose program to run, then its arguments. */
  run: [string, ...string[]];
  /** The working folder, from the project's root. */
  in?: string;
  env?: Record<string, string>;
}

/** Expo needs no account and no network for anything done here. */
const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The file behind a package's command, which runs on any system without a shell. */
function programOf(name: string, folder: string): string {
  const searched = createRequire(join(folder, 'package.json')).resolve.paths(name) ?? [];
  const home = searched
    .map((path) => join(path, name))
    .find((path) => existsSync(join(path, 'package.json')));
  if (!home) throw new Error(`${name} is not installed. Run npm ci.`);
  const { bin } = JSON.parse(readFileSync(join(home, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  return join(home, typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0] ?? ''));
}

export function start(command: Command, stdio: StdioOptions): ChildProcess {
  const [name, ...args] = command.run;
  const cwd = inRoot(command.in ?? '.');
  return spawn(process.execPath, [programOf(name, cwd), ...args], {
    cwd,
    stdio,
    env: { ...process.env, ...EXPO_SETTINGS, ...command.env },
  });
}

/** Runs a command to its end and gives what it printed, or fails with that as the message. */
export function runQuietly(command: Command): Promise<string> {
  const child = start(command, ['ignore', 'pipe', 'pipe']);
  const printed: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (part: Buffer) => printed.push(part));
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('close', (status) => {
      const output = Buffer.concat(printed).toString();
      if (status === 0) resolve(output);
      else reject(new Error(`${command.run.join(' ')} failed:\n${output}`));
    });
  });
}
