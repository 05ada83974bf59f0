import { DAY_MS } from '@community/domain/core';
import { REPORTS_TO_HIDE, type Report, type ReportInput, type ReportTarget } from '@community/domain/trust';
import type { Context } from '#platform/context';
import { found, notFound, refuse } from '#platform/errors';
import { spend, type Caller, type Limit } from '#platform/limits';
import { record } from './log';
import type { Case } from './tables';
import { reportableOf, tellOwner } from './targets';

const REPORTS: Limit = { name: 'reports', windowMs: DAY_MS, perAccount: 50, perAddress: 1000 };

/** Finds or makes an item's case and holds it until commit, so that parallel reports are counted in turn. */
async function lockCase(tx: Context, { targetType, targetId }: ReportTarget, ownerId: string): Promise<Case> {
  const owner = tx.db.selectFrom('members').select('id').where('id', '=', ownerId);
  found(await owner.where('status', '=', 'active').where('suspended', '=', false).executeTakeFirst());
  const held = await tx.db
    .insertInto('reviewCases')
    .values({ targetType, targetId, ownerId })
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId'])
        .doUpdateSet({ removed: (eb) => eb.ref('reviewCases.removed') }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (held.removed) throw notFound();
  return held;
}

/** Members who were suspended or have left since they reported do not count. */
async function hideIfDue(tx: Context, held: Case, title: string): Promise<void> {
  const counted = await tx.db
    .selectFrom('reports')
    .innerJoin('members', 'members.id', 'reporterId')
    .select('reporterId')
    .where('caseId', '=', held.id)
    .where((eb) => eb.and({ settled: false, status: 'active', suspended: false }))
    .limit(REPORTS_TO_HIDE)
    .execute();
  if (held.hidden || counted.length < REPORTS_TO_HIDE) return;
  await tx.db.updateTable('reviewCases').set({ hidden: true }).where('id', '=', held.id).execute();
  await reportableOf(tx, held.targetType).setHidden(tx, held.targetId, true);
  await record(tx, 'reports', 'hide', held);
  await tellOwner(tx, 'report:hidden', held, title);
}

/** The reports that a member has made: all, or the one in a case. */
export function readReports(ctx: Context, reporterId: string, caseId?: string): Promise<Report[]> {
  const query = ctx.db
    .selectFrom('reports')
    .innerJoin('reviewCases', 'reviewCases.id', 'caseId')
    .select(['reports.id', 'reporterId', 'targetType', 'targetId', 'reason', 'details', 'createdAt'])
    .where('reporterId', '=', reporterId);
  return (caseId ? query.where('caseId', '=', caseId) : query).execute();
}

/** Saves a report. A member has one for each item, so a repeat gives her first, even after a restore. */
export function fileReport(ctx: Context, caller: Caller, input: ReportInput): Promise<Report> {
  const { reason, details, ...target } = input;
  const reporterId = caller.viewer.id;
  return ctx.transaction(async (tx) => {
    const { ownerId, ...evidence } = found(
      await reportableOf(tx, target.targetType).describe(tx, target.targetId),
    );
    if (ownerId === reporterId) throw refuse(400, 'invalid', 'trust.reportOwn');
    const held = await lockCase(tx, target, ownerId);
    const [earlier] = await readReports(tx, reporterId, held.id);
    if (earlier) return earlier;

    await spend(tx, REPORTS, caller);
    const saved = await tx.db
      .insertInto('reports')
      .values({ caseId: held.id, reporterId, reason, details, createdAt: tx.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!held.openedAt)
      await tx.db
        .updateTable('reviewCases')
        .set({ openedAt: tx.now(), evidence })
        .where('id', '=', held.id)
        .execute();
    await hideIfDue(tx, held, evidence.title);
    return { ...saved, ...target };
  });
}
