import { MINUTE_MS } from '@community/domain/core';
import { deletionReceipt } from '@community/domain/trust';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { spend, type Limit } from '#platform/limits';
import { requestDeletion } from './deletion';

const EXPORTS: Limit = { name: 'exports', windowMs: 60 * MINUTE_MS, perAccount: 10 };

async function exportMember(ctx: Context, memberId: string): Promise<Record<string, unknown>> {
  const sections = { exportedAt: ctx.now() };
  for (const feature of ctx.features) Object.assign(sections, await feature.exportMember?.(ctx, memberId));
  return sections;
}

export function routes(api: Api, ctx: Context): void {
  const config = { access: 'signedIn' } as const;
  api.get(
    '/me/export',
    {
      config,
      schema: {
        summary: 'All that is stored about me',
        response: { 200: z.record(z.string(), z.unknown()) },
      },
    },
    async (request) => {
      await spend(ctx, EXPORTS, request);
      return exportMember(ctx, request.viewer.id);
    },
  );
  api.post(
    '/me/deletion',
    {
      config,
      schema: { summary: 'Hide me now, and erase my data within 7 days', response: { 201: deletionReceipt } },
    },
    async ({ viewer }, reply) => reply.code(201).send(await requestDeletion(ctx, viewer.id)),
  );
}
