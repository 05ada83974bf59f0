import { DAY_MS } from '@community/domain/core';
import type { Context } from '#platform/context';
import type { Settings } from '#platform/settings';
import { removeIfOlder, storedFiles } from './files';
import { deletePhotos } from './photos';

/** Long enough for a draft to be finished. */
const UNUSED_LIFE_MS = 7 * DAY_MS;
const BATCH_SIZE = 500;

/** When each server in the process last read the whole folder. */
const lastScans = new WeakMap<Settings, number>();

/** A crash or a restore can leave files that have no row. A new one may be an upload under way. */
async function removeStrayFiles(ctx: Context, olderThan: number): Promise<void> {
  for await (const files of storedFiles(ctx, BATCH_SIZE)) {
    const ids = files.map(({ id }) => id);
    const rows = await ctx.db.selectFrom('photos').select('id').where('id', 'in', ids).execute();
    const known = new Set(rows.map(({ id }) => id));
    for (const { id, path } of files) if (!known.has(id)) await removeIfOlder(path, olderThan);
  }
}

export async function sweep(ctx: Context): Promise<void> {
  const now = ctx.clock.now().getTime();
  const unused = ctx.db
    .selectFrom('photos')
    .select('id')
    .where('recordId', 'is', null)
    .where('createdAt', '<', ctx.fromNow(-UNUSED_LIFE_MS))
    .limit(BATCH_SIZE);
  // Asked again of each row, in case a form is saved with it meanwhile.
  await deletePhotos(ctx, (eb) => eb('id', 'in', unused).and('recordId', 'is', null));

  if (now - (lastScans.get(ctx.settings) ?? 0) < DAY_MS) return;
  await removeStrayFiles(ctx, now - DAY_MS);
  lastScans.set(ctx.settings, now);
}
