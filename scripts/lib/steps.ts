import { availableParallelism } from 'node:os';

export interface Step {
  name: string;
  /** Steps that must pass first. */
  needs?: string[];
  /** How many cores it keeps busy: one unless told. */
  cores?: number;
  /** Gives the step's output, or fails with it. */
  run(): Promise<string>;
}

type Outcome = 'passed' | 'FAILED' | 'skipped';

const secondsSince = (start: number): string => `${((Date.now() - start) / 1000).toFixed(0)} s`;

/** The counts that vitest, jest and Playwright end with. */
function testCount(output: string): string {
  const counts = [...output.matchAll(/(\d+) passed/g)];
  return counts.length > 0 ? `${Math.max(...counts.map(([, count]) => Number(count)))} tests` : '';
}

async function attempt(step: Step): Promise<Outcome> {
  const start = Date.now();
  const [outcome, note] = await step.run().then(
    (output) => ['passed', testCount(output)] as const,
    (error: Error) => ['FAILED', `\n${error.message}\n`] as const,
  );
  console.log(`${outcome}  ${step.name.padEnd(20)} ${secondsSince(start).padStart(6)}  ${note}`.trimEnd());
  return outcome;
}

/** Runs steps in the order given, side by side as far as the cores allow. Says whether all passed. */
export async function runSteps(steps: Step[]): Promise<boolean> {
  const start = Date.now();
  const outcomes = new Map<string, Outcome>();
  const running = new Map<Step, Promise<unknown>>();
  const waiting = new Set(steps);
  const coresOf = (step: Step): number => Math.min(step.cores ?? 1, availableParallelism());
  const freeCores = (): number =>
    [...running.keys()].reduce((free, step) => free - coresOf(step), availableParallelism());

  while (waiting.size > 0 || running.size > 0) {
    for (const step of waiting) {
      const needed = (step.needs ?? []).map((name) => outcomes.get(name));
      if (needed.some((outcome) => outcome && outcome !== 'passed')) {
        outcomes.set(step.name, 'skipped');
        waiting.delete(step);
      } else if (needed.every(Boolean) && coresOf(step) <= freeCores()) {
        const finished = attempt(step).then((outcome) => outcomes.set(step.name, outcome));
        running.set(
          step,
          finished.finally(() => running.delete(step)),
        );
        waiting.delete(step);
      }
    }
    if (running.size > 0) await Promise.race(running.values());
  }

  const unpassed = [...outcomes].filter(([, outcome]) => outcome !== 'passed');
  const verdict = unpassed.map(([name, outcome]) => `${name} ${outcome}`).join(', ') || 'Everything passed';
  console.log(`\n${verdict} (${secondsSince(start)})`);
  console.log(`Steps: ${outcomes.size - unpassed.length} passed, ${unpassed.length} failed`);
  return unpassed.length === 0;
}

/** The named steps and all that they need. */
export function selectSteps(steps: Step[], names: string[]): Step[] {
  const wanted = new Set(names);
  for (const name of wanted)
    steps.find((step) => step.name === name)?.needs?.forEach((need) => wanted.add(need));
  return steps.filter((step) => wanted.has(step.name));
}
