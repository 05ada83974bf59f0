import { HOUR_MS, recordId } from '@community/domain/core';
import { personItem, type PersonItem } from '@community/domain/people';
import { circleOf, sharedFilters, type SharedFilters } from '@community/domain/search';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import type { Keyed, Window } from '#platform/paging';
import type { Viewer } from '#platform/viewer';
import { bandsOf } from './bands';
import { readBand } from './matches';

const personKey = z.tuple([z.int().min(0).max(9), z.literal(0).or(z.number().min(1e-300).max(2)), recordId]);
type PersonKey = z.output<typeof personKey>;

async function findKeys(
  ctx: Context,
  viewer: Viewer,
  filters: SharedFilters,
  { after, offset, limit }: Window<PersonKey>,
): Promise<PersonKey[]> {
  const keys: PersonKey[] = [];
  for (const [at, band] of (await bandsOf(ctx, viewer, filters)).entries()) {
    const wanted = offset + limit - keys.length;
    if (wanted === 0 || (after && at < after[0])) continue;
    const from = after?.[0] === at ? { chord: after[1], id: after[2] } : null;
    for (const { chord, id } of await readBand(ctx, viewer.id, band, from, wanted))
      keys.push([at, chord, id]);
  }
  return keys.slice(offset);
}

async function readCards(ctx: Context, ids: string[], withPoint: boolean): Promise<Map<string, PersonItem>> {
  const { rows } = await sql<PersonItem>`
    select 'people' as type, id, display_name, photo_url, headline, profession, country, city,
      ${withPoint ? sql`geo` : sql`null`} as geo,
      (select blood_group from donors where member_id = members.id) as blood_group,
      (select coalesce(json_agg(json_build_object('institute', institute, 'batchYear', batch_year)
          order by batch_year desc, institute), '[]')
        from education where member_id = members.id and on_profile) as education
    from members where id = any (${ids}::uuid[]) and listed`.execute(ctx.db);
  return new Map(rows.map((row) => [row.id, row]));
}

async function find(
  ctx: Context,
  viewer: Viewer,
  filters: SharedFilters,
  window: Window<PersonKey>,
): Promise<Keyed<PersonItem, PersonKey>[]> {
  const keys = await findKeys(ctx, viewer, filters, window);
  const ids = keys.map(([, , id]) => id);
  const cards = await readCards(ctx, ids, circleOf(filters) !== null);
  return keys.flatMap((key) => {
    const item = cards.get(key[2]);
    return item ? [{ item, key }] : [];
  });
}

export const peopleSearch: SearchSource<SharedFilters, PersonKey, PersonItem> = {
  type: 'people',
  filters: sharedFilters,
  item: personItem,
  key: personKey,
  limit: { name: 'peoplePages', windowMs: HOUR_MS, perAccount: 2000, perAddress: 40_000, lease: 20 },
  find,
};
