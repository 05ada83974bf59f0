import type { Page, PageQuery } from '@community/domain/core';
import type { Fit } from '@community/domain/jobs';
import { z } from 'zod';
import { readPage } from '#platform/paging';

const rankKey = z.tuple([z.number(), z.string()]);
type RankKey = z.output<typeof rankKey>;

function bestFirst([score, tie]: RankKey, [otherScore, otherTie]: RankKey): number {
  return otherScore - score || Number(otherTie > tie) - Number(otherTie < tie);
}

/** One page of a shortlist, best fit first. Among equals the greater `tieOf` leads; it must be unique and public. */
export function pageByFit<Item extends { fit: Fit }>(
  shortlist: Item[],
  tieOf: (item: Item) => string,
  page: PageQuery,
): Promise<Page<Item>> {
  return readPage(page, rankKey, async ({ after, offset, limit }) =>
    shortlist
      .map((item) => ({ item, key: [item.fit.score, tieOf(item)] as RankKey }))
      .filter(({ key }) => !after || bestFirst(after, key) < 0)
      .sort((one, other) => bestFirst(one.key, other.key))
      .slice(offset, offset + limit),
  );
}
