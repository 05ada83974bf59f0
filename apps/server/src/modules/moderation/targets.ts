import type { TargetType } from '@community/domain/trust';
import { sendAlerts } from '#modules/alerts';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import type { Reportable } from '#platform/feature';
import type { Subject } from './log';

/** The module that looks after this kind of record. */
export function reportableOf(ctx: Context, type: TargetType): Reportable {
  return found(ctx.features.find(({ reportable }) => reportable?.type === type)?.reportable);
}

export async function tellOwner(
  tx: Context,
  kind: 'report:hidden' | 'report:restored' | 'report:removed',
  { targetType, targetId, ownerId }: Subject,
  title: string,
): Promise<void> {
  await sendAlerts(tx, { kind, targetId, recipients: [ownerId], details: { targetType, title } });
}
