import { z } from 'zod';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import type { Keyed, Window } from '#platform/paging';
import type { Viewer } from '#platform/viewer';

/** The key of the last result taken from each type. */
type MixedKey = Record<string, unknown>;

export function mixedKeyOf(sources: SearchSource[]): z.ZodType<MixedKey> {
  return z.object(Object.fromEntries(sources.map(({ type, key }) => [type, key.optional()])));
}

/** Takes one result from each type in turn. */
export async function findMixed(
  ctx: Context,
  viewer: Viewer,
  sources: SearchSource[],
  filters: unknown,
  { after, offset, limit }: Window<MixedKey>,
): Promise<Keyed<unknown, MixedKey>[]> {
  const count = offset + limit;
  const lists = await Promise.all(
    sources.map(({ type, find }) =>
      find(ctx, viewer, filters, { after: after?.[type] ?? null, offset: 0, limit: count }),
    ),
  );
  const mixed: Keyed<unknown, MixedKey>[] = [];
  let place = after ?? {};
  for (let rank = 0; rank < count; rank += 1) {
    for (const [at, { type }] of sources.entries()) {
      const result = lists[at]?.[rank];
      if (!result) continue;
      place = { ...place, [type]: result.key };
      mixed.push({ item: result.item, key: place });
    }
  }
  return mixed.slice(offset, count);
}
