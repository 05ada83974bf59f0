import { DAY_MS } from '@community/domain/core';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import type { Settings } from '#platform/settings';

const EMPTY = sql`not exists (select from donor_listings where donor_listings.spot = donor_cells.spot)`;

/** Kept for each server in the process. */
const prunedAt = new WeakMap<Settings, number>();

/** Once a day, forgets the grid cells in which no donor is left. */
export async function pruneCells(ctx: Context): Promise<void> {
  const now = ctx.clock.now().getTime();
  if (now - (prunedAt.get(ctx.settings) ?? 0) < DAY_MS) return;
  await ctx.transaction(async ({ db }) => {
    const { rows } = await sql<{ spot: string }>`
      select spot from donor_cells where ${EMPTY} for update skip locked`.execute(db);
    // A second look, now that the cells are locked, sees a donor who moved in during the first.
    await sql`delete from donor_cells where spot = any (${rows.map(({ spot }) => spot)}) and ${EMPTY}`.execute(
      db,
    );
  });
  prunedAt.set(ctx.settings, now);
}
