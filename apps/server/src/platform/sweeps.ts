import { MINUTE_MS } from '@community/domain/core';
import type { Context } from './context';

/** Runs every module's sweep. One that fails does not stop the others; the failures are returned. */
export async function runSweeps(ctx: Context): Promise<unknown[]> {
  const failures: unknown[] = [];
  for (const feature of ctx.features) await feature.sweep?.(ctx).catch((error) => failures.push(error));
  return failures;
}

/** Of the servers that share a database, the first to ask gets each minute's turn. */
async function takeTurn(ctx: Context): Promise<boolean> {
  const startedAt = new Date(Math.floor(ctx.clock.now().getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const turn = await ctx.db
    .insertInto('sweepTurns')
    .values({ id: 1, startedAt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ startedAt }).where('sweepTurns.startedAt', '<>', startedAt),
    )
    .returning('id')
    .executeTakeFirst();
  return turn !== undefined;
}

/** Sweeps now and every minute. The returned function stops, waiting for a sweep under way. */
export function scheduleSweeps(ctx: Context): () => Promise<void> {
  let running: Promise<void> | undefined;
  const report = (err: unknown): void => ctx.log.error({ err }, 'A sweep failed');
  const tick = (): void => {
    running ??= takeTurn(ctx)
      .then(async (mine) => (mine ? (await runSweeps(ctx)).forEach(report) : undefined))
      .catch(report)
      .finally(() => (running = undefined));
  };
  const timer = setInterval(tick, MINUTE_MS);
  tick();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
