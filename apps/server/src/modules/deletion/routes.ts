import { deletionReceipt } from '@community/domain/trust';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { requestDeletion } from './deletion';
import { exportMember } from './export';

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
    (request) => exportMember(ctx, request),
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
