import { recordId, type Page, type PageQuery } from '@community/domain/core';
import type { EventSummary } from '@community/domain/events';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { readPage } from '#platform/paging';
import type { Viewer } from '#platform/viewer';
import { involves, readableBy, selectSummaries } from './queries';

/** In seconds, more than twice any start. */
const AFTER_ALL = 1e12;
const turnKey = z.tuple([z.number(), recordId]);

/** What a member organises or is going to: those ahead, soonest first, and then the rest, latest first. */
export function listMine(ctx: Context, viewer: Viewer, page: PageQuery): Promise<Page<EventSummary>> {
  const turn = sql<number>`case when status = 'scheduled' and end_at > ${ctx.now()}
    then date_part('epoch', start_at) else ${AFTER_ALL} - date_part('epoch', start_at) end`;
  const mine = selectSummaries(ctx, viewer.id).where(involves(viewer.id)).where(readableBy(viewer.id));
  return readPage(page, turnKey, async ({ after, offset, limit }) => {
    const rest = after ? mine.where(sql<boolean>`(${turn}, id) > (${sql.join(after)})`) : mine;
    const rows = await rest
      .select(turn.as('turn'))
      .orderBy('turn')
      .orderBy('id')
      .offset(offset)
      .limit(limit)
      .execute();
    return rows.map(({ turn, ...item }) => ({ item, key: [turn, item.id] }));
  });
}
