import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { QUICK_WASM } from './quick-wasm';

export interface ServerProcess {
  url: string;
  pid: number;
  /** The latest of what it has printed. */
  output(): string;
  /** Sends a signal and gives the exit status. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

type Environment = Record<string, string | undefined>;

/** Made by `npm run build -- server`. */
const BUNDLE = fileURLToPath(new URL('../dist/main.js', import.meta.url));
const OUTPUT_KEPT = 100_000;

/** The command gets no setting from the caller's environment, so it can never reach a real installation. */
function launch(
  args: string[],
  env: Environment,
  program: string,
): Omit<ServerProcess, 'url'> & {
  exited: Promise<number | null>;
  printed(pattern: RegExp): Promise<string>;
} {
  const flags = QUICK_WASM.filter((flag) => process.execArgv.includes(flag));
  const child = spawn(process.execPath, [...flags, program, ...args], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output = (output + text).slice(-OUTPUT_KEPT)));
  }
  const abandon = (): boolean => child.kill('SIGKILL');
  process.on('exit', abandon);
  const exited = once(child, 'close').then(() => (process.off('exit', abandon), child.exitCode));
  return {
    pid: child.pid ?? 0,
    exited,
    output: () => output,
    stop: (signal = 'SIGTERM') => (child.kill(signal), exited),
    async printed(pattern) {
      while (!pattern.test(output)) await once(child.stdout, 'data');
      return pattern.exec(output)?.[1] ?? '';
    },
  };
}

/** Starts the bundled server in a process of its own. If it exits instead, this fails with what it printed. */
export async function spawnServer(env: Environment, program = BUNDLE): Promise<ServerProcess> {
  const { exited, printed, ...server } = launch(['serve'], env, program);
  const url = await Promise.race([printed(/running at (\S+)\n/), exited.then(() => null)]);
  if (url === null) throw new Error(server.output());
  return { ...server, url };
}

/** Runs an operator's command to its end, with no terminal to ask on. */
export async function runCommand(
  args: string[],
  env: Environment,
  program = BUNDLE,
): Promise<{ status: number | null; output: string }> {
  const { exited, output } = launch(args, env, program);
  return { status: await exited, output: output() };
}
