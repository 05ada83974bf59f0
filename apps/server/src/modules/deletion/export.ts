import { HOUR_MS } from '@community/domain/core';
import type { Context } from '#platform/context';
import { spend, type Caller, type Limit } from '#platform/limits';

const EXPORTS: Limit = { name: 'exports', windowMs: HOUR_MS, perAccount: 10 };

/** All that is stored about the caller: each feature adds its own sections. */
export async function exportMember(ctx: Context, caller: Caller): Promise<Record<string, unknown>> {
  await spend(ctx, EXPORTS, caller);
  const sections = { exportedAt: ctx.now() };
  for (const feature of ctx.features)
    Object.assign(sections, await feature.exportMember?.(ctx, caller.viewer.id));
  return sections;
}
