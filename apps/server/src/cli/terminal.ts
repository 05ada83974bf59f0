import { createInterface } from 'node:readline/promises';
import type { Progress } from '../backup/format';

const CLEAR_LINE = '\r\x1b[K';

/** Shows progress on one line of a terminal, or as an occasional line of a log. `done` clears it. */
export function progressLine(): Progress & { done(): void } {
  const { isTTY } = process.stderr;
  let shownAt = 0;
  function show(text: string): void {
    if (Date.now() - shownAt < (isTTY ? 100 : 2000)) return;
    shownAt = Date.now();
    process.stderr.write(isTTY ? CLEAR_LINE + text : `${text}\n`);
  }
  return Object.assign(show, { done: () => void (isTTY && process.stderr.write(CLEAR_LINE)) });
}

/** Asks at a terminal. Where nobody can answer, it refuses and names the flag that says yes. */
export async function confirm(risk: string, flag: string): Promise<void> {
  if (!process.stdin.isTTY) throw new Error(`${risk}\nNothing was changed. To go ahead, add --${flag}.`);
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal
    .question(`${CLEAR_LINE}${risk}\nType yes to go ahead: `)
    .finally(() => terminal.close());
  if (answer.trim().toLowerCase() !== 'yes') throw new Error('Nothing was changed.');
}
