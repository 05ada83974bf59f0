import { availableParallelism } from 'node:os';
import { Argument, program } from 'commander';
import { ensurePostgres, findPostgres, startPostgres } from '../apps/server/testing/postgres';
import { HERMES, NO_HERMES } from './hermes/program';
import { ensureChromium } from './lib/chromium';
import { runQuietly, type Command } from './lib/commands';
import { runSteps, selectSteps, type Step } from './lib/steps';
import { ensureBuilt } from './lib/targets';

const APP = 'apps/mobile';
/** Test runners get half the machine each, so that two steps always overlap. */
const HALF = Math.max(1, Math.floor(availableParallelism() / 2));
/** For a step that spends much of its time on downloads or locks. */
const MOSTLY_WAITS = 0;

function step(name: string, needs: string[], command: Command, cores = 1): Step {
  return { name, needs, cores, run: () => runQuietly(command) };
}

function vitest(project: string, env: Command['env'] = { TEST_DATABASE_URL: '' }): Command {
  return { run: ['vitest', 'run', '--project', project, `--maxWorkers=${HALF}`], env };
}

/** Tests of real server processes, from one folder of apps/server/system. */
function system(folder: string): Command {
  return { run: ['vitest', 'run', '--project', 'system', '--maxWorkers=1', `system/${folder}/`] };
}

async function testOnPostgres(): Promise<string> {
  const postgres = await startPostgres();
  return runQuietly(vitest('server', { TEST_DATABASE_URL: postgres.url })).finally(postgres.stop);
}

/** Hermes' compiler has no build for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const EXPORT_FOR_PHONES: Command = {
  run: [
    'expo',
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--output-dir',
    'dist/phones',
    `--max-workers=${HALF}`,
    ...BYTECODE,
  ],
  in: APP,
};

/** The longest chains come first. */
const STEPS: Step[] = [
  { name: 'tiles', run: () => ensureBuilt('tiles') },
  { name: 'server-build', run: () => ensureBuilt('server') },
  { name: 'web-build', needs: ['tiles'], cores: HALF, run: () => ensureBuilt('compressed') },
  { name: 'chromium', cores: MOSTLY_WAITS, run: ensureChromium },
  step('browser', ['web-build', 'server-build', 'chromium'], { run: ['@playwright/test', 'test'] }, HALF),
  step('server', ['server-build'], vitest('server'), HALF),
  step('crashes', ['server-build'], system('embedded'), MOSTLY_WAITS),
  step('phone-builds', ['tiles'], EXPORT_FOR_PHONES, HALF),
  step('app', ['tiles'], { run: ['jest', `--maxWorkers=${HALF}`], in: APP }, HALF),
  { name: 'server-on-postgres', needs: ['server-build'], cores: HALF, run: testOnPostgres },
  step('several-servers', ['server-build'], system('postgres')),
  step('package', ['web-build', 'server-build'], system('package')),
  step('app-types', ['tiles'], { run: ['typescript'], in: APP }),
  step('types', ['server-build'], { run: ['typescript'] }),
  step('lint', [], { run: ['eslint', '.', '--max-warnings=0', '--cache', '--cache-location=.cache/eslint'] }),
  step('domain', [], vitest('domain')),
  step('hermes', [], { run: ['tsx', 'scripts/hermes/check.ts'] }),
  step('format', [], { run: ['prettier', '--check', '--cache', '.'] }),
  step('unused', ['tiles', 'server-build'], { run: ['knip'] }),
  step('outside', ['server-build'], vitest('outside')),
];

async function defaultSteps(): Promise<string[]> {
  if (process.env.CI) await ensurePostgres();
  const left = findPostgres() ? ['outside'] : ['outside', 'server-on-postgres', 'several-servers'];
  if (!findPostgres())
    console.log('PostgreSQL is not installed, so the server is tested on the embedded database only.');
  if (!HERMES) {
    console.log(NO_HERMES);
    left.push('hermes');
  }
  return STEPS.map(({ name }) => name).filter((name) => !left.includes(name));
}

program
  .name('npm test --')
  .description('Runs every check, or only the named ones.')
  .addArgument(new Argument('[steps...]').choices(STEPS.map(({ name }) => name)))
  .action(async (names: string[]) => {
    const passed = await runSteps(selectSteps(STEPS, names.length > 0 ? names : await defaultSteps()));
    process.exitCode = passed ? 0 : 1;
  });

await program.parseAsync();
