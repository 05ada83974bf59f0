import { recordId, type Page, type PageQuery } from '@community/domain/core';
import type { Overlap } from '@community/domain/jobs';
import { z } from 'zod';
import { readPage, type Keyed } from '#platform/paging';
import type { Entry, TraitIndex } from './trait-index';

/** For each slot of the index, what its row has in common with the job or the seeker in hand. */
export type Overlaps = Record<keyof Overlap, Uint8Array>;

export interface Ranking<Facts, Item> {
  index: TraitIndex<Facts>;
  overlaps: Overlaps;
  score(facts: Facts, overlap: Overlap): number;
  /** Facts that no row can outscore. */
  ideal: Facts;
  /** Reads those of these rows that the viewer may see now. */
  read(ids: string[]): Promise<Item[]>;
}

/** The score, the time of creation in milliseconds, and the id. The greater leads. */
const rankKey = z.tuple([z.number(), z.number(), recordId]);
type RankKey = z.output<typeof rankKey>;
type Dated = Pick<Entry<unknown>, 'id' | 'createdAt'>;

const olderFirst = (one: Dated, other: Dated): number =>
  one.createdAt - other.createdAt || Number(one.id > other.id) - Number(one.id < other.id);

interface Group {
  overlap: Overlap;
  /** No row of the group scores more. */
  ceiling: number;
  slots: number[];
}

/** Every match, grouped by its overlap, with the highest ceiling first. A place or a job type alone makes no match. */
function groupMatches<Facts>({ overlaps, score, ideal }: Ranking<Facts, unknown>): Group[] {
  const groups: Group[] = [];
  for (let slot = 0; slot < overlaps.skills.length; slot += 1) {
    const skills = overlaps.skills[slot] ?? 0;
    const title = overlaps.title[slot] !== 0;
    const category = overlaps.category[slot] !== 0;
    if (!title && !category && skills === 0) continue;
    const city = overlaps.city[slot] !== 0;
    const group = (groups[8 * skills + 4 * Number(title) + 2 * Number(category) + Number(city)] ??= {
      overlap: { title, skills, category, city },
      ceiling: score(ideal, { title, skills, category, city }),
      slots: [],
    });
    group.slots.push(slot);
  }
  return groups.filter(Boolean).sort((one, other) => other.ceiling - one.ceiling);
}

/** The matches in runs of equal score, the best first. A group is scored only when it could hold the next run. */
function* runsOf<Facts>(ranking: Ranking<Facts, unknown>): Generator<[score: number, equals: Dated[]]> {
  const groups = groupMatches(ranking);
  const runs = new Map<number, Dated[]>();
  for (const [at, { overlap, slots }] of groups.entries()) {
    for (const slot of slots) {
      const entry = ranking.index.entries[slot];
      if (!entry) continue;
      const score = ranking.score(entry.facts, overlap);
      if (!runs.get(score)?.push(entry)) runs.set(score, [entry]);
    }
    const unread = groups[at + 1]?.ceiling ?? -Infinity;
    const settled = [...runs].filter(([score]) => score > unread).sort(([one], [other]) => other - one);
    for (const [score] of settled) runs.delete(score);
    yield* settled;
  }
}

function* keysAfter<Facts>(
  ranking: Ranking<Facts, unknown>,
  after: RankKey | null,
): Generator<RankKey, undefined> {
  const [lastScore, createdAt, id] = after ?? [Infinity, 0, ''];
  for (const [score, equals] of runsOf(ranking)) {
    if (score > lastScore) continue;
    for (const entry of equals.sort(olderFirst).reverse())
      if (score < lastScore || olderFirst(entry, { createdAt, id }) < 0)
        yield [score, entry.createdAt, entry.id];
  }
}

/** One page of all the matches: the best fit first, and among equals the newest. */
export function pageByFit<Facts, Item extends { id: string }>(
  ranking: Ranking<Facts, Item>,
  page: PageQuery,
): Promise<Page<Item>> {
  return readPage(page, rankKey, async ({ after, offset, limit }) => {
    const keys = keysAfter(ranking, after);
    const shown: Keyed<Item, RankKey>[] = [];
    for (let size = offset + limit; shown.length < offset + limit; size = Math.min(2 * size, 1000)) {
      const batch = Array.from({ length: size }, () => keys.next().value).filter((key) => key !== undefined);
      if (batch.length === 0) break;
      const items = new Map((await ranking.read(batch.map(([, , id]) => id))).map((item) => [item.id, item]));
      for (const key of batch) if (items.has(key[2])) shown.push({ key, item: items.get(key[2]) as Item });
    }
    return shown.slice(offset, offset + limit);
  });
}
