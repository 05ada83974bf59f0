import { instant, recordId, type Page, type PageQuery } from '@community/domain/core';
import type { ReviewCase, Verdict } from '@community/domain/trust';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { lockMember } from '#modules/members';
import type { Context } from '#platform/context';
import { found, refuse } from '#platform/errors';
import { readPage, type Keyed, type Window } from '#platform/paging';
import { record } from './log';
import { suspend } from './standing';
import type { Case } from './tables';
import { reportableOf, tellOwner } from './targets';

const REPORTS_SHOWN = 5;

const queueKey = z.tuple([z.int32(), instant, recordId]);
type QueueKey = z.output<typeof queueKey>;

/** The item as it was reported, and what has become of it since. */
async function wordingOf(
  ctx: Context,
  { targetType, targetId, evidence }: Case,
): Promise<Pick<ReviewCase, 'title' | 'text' | 'editedTo' | 'deleted'>> {
  const now = await reportableOf(ctx, targetType).describe(ctx, targetId);
  const { title, text } = evidence ?? { title: '', text: '' };
  const edited = now && (now.title !== title || now.text !== text);
  return { title, text, editedTo: edited ? `${now.title}\n${now.text}` : null, deleted: !now };
}

async function readQueue(
  ctx: Context,
  { after, offset, limit }: Window<QueueKey>,
): Promise<Keyed<ReviewCase, QueueKey>[]> {
  const rows = await ctx.db
    .selectFrom('reviewCases as open')
    .innerJoin('members as owner', 'owner.id', 'ownerId')
    .selectAll('open')
    .select((eb) => {
      const reports = eb
        .selectFrom('reports')
        .whereRef('caseId', '=', 'open.id')
        .where('settled', '=', false);
      const newest = reports
        .select(['reason', 'details'])
        .orderBy('reports.createdAt', 'desc')
        .limit(REPORTS_SHOWN);
      return [
        'owner.displayName as ownerName',
        reports
          .select(sql<number>`count(*)::int`.as('count'))
          .$asScalar()
          .$notNull()
          .as('reportCount'),
        jsonArrayFrom(newest).as('reports'),
      ];
    })
    .where('openedAt', 'is not', null)
    .where('owner.status', '=', 'active')
    .where(
      after
        ? sql<boolean>`(rank, opened_at, open.id) > (${after[0]}::int, ${after[1]}::timestamptz, ${after[2]}::uuid)`
        : sql.lit(true),
    )
    .orderBy('rank')
    .orderBy('openedAt')
    .orderBy('open.id')
    .offset(offset)
    .limit(limit)
    .$narrowType<{ openedAt: string }>()
    .execute();
  return Promise.all(
    rows.map(async (row) => ({
      item: { ...row, ...(await wordingOf(ctx, row)) },
      key: [row.rank, row.openedAt, row.id] satisfies QueueKey,
    })),
  );
}

export function listCases(ctx: Context, page: PageQuery): Promise<Page<ReviewCase>> {
  return readPage(page, queueKey, (window) => readQueue(ctx, window));
}

async function requireMayDecide(
  tx: Context,
  held: Case,
  moderatorId: string,
  verdict: Verdict,
): Promise<void> {
  if (!held.openedAt) throw refuse(409, 'alreadyDecided', 'trust.alreadyDecided');
  if (held.ownerId === moderatorId) throw refuse(403, 'forbidden', 'trust.ownCase');
  if (verdict === 'remove' && held.targetType === 'user') throw refuse(400, 'invalid', 'trust.removeMember');
  const owner = await lockMember(tx, held.ownerId);
  if (verdict === 'suspend' && owner.moderator) throw refuse(403, 'forbidden', 'trust.suspendModerator');
}

/** Restores or removes the item, unless its owner has deleted it. */
async function ruleOnItem(tx: Context, held: Case, removed: boolean): Promise<void> {
  const reportable = reportableOf(tx, held.targetType);
  const item = await reportable.describe(tx, held.targetId);
  if (!item || !(removed || held.hidden)) return;
  await (removed ? reportable.remove(tx, held.targetId) : reportable.setHidden(tx, held.targetId, false));
  await tellOwner(tx, removed ? 'report:removed' : 'report:restored', held, item.title);
}

/** Closes a case. Suspending a post's owner also removes that post. */
export function decide(ctx: Context, moderatorId: string, caseId: string, verdict: Verdict): Promise<void> {
  return ctx.transaction(async (tx) => {
    const query = tx.db.selectFrom('reviewCases').selectAll().where('id', '=', caseId);
    const held = found(await query.forUpdate().executeTakeFirst());
    await requireMayDecide(tx, held, moderatorId, verdict);

    const removed = verdict !== 'restore' && held.targetType !== 'user';
    if (verdict === 'restore' || removed) await ruleOnItem(tx, held, removed);
    // A suspended member is out of sight anyway, and must show again if she is reinstated.
    else await reportableOf(tx, 'user').setHidden(tx, held.ownerId, false);
    if (verdict === 'suspend') await suspend(tx, held.ownerId);

    await tx.db.updateTable('reports').set({ settled: true }).where('caseId', '=', caseId).execute();
    await tx.db
      .updateTable('reviewCases')
      .set({ openedAt: null, evidence: null, hidden: false, removed })
      .where('id', '=', caseId)
      .execute();
    await record(tx, { moderatorId }, verdict, held);
  });
}
