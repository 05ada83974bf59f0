import { idParams, pageOf, pageQuery } from '@community/domain/core';
import { moderationEntry, report, reportInput, reviewCase, verdictInput } from '@community/domain/trust';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { listLog } from './log';
import { fileReport } from './reports';
import { decide, listCases } from './review';

export function routes(api: Api, ctx: Context): void {
  api.post(
    '/reports',
    { schema: { summary: 'Report a member or a post', body: reportInput, response: { 201: report } } },
    async (request, reply) => reply.code(201).send(await fileReport(ctx, request, request.body)),
  );

  const config = { access: 'moderator' } as const;
  api.get(
    '/moderation/cases',
    {
      config,
      schema: {
        summary: 'Reported items, blood requests first',
        querystring: pageQuery,
        response: { 200: pageOf(reviewCase) },
      },
    },
    ({ query }) => listCases(ctx, query),
  );
  api.post(
    '/moderation/cases/:id/verdict',
    {
      config,
      schema: {
        summary: 'Restore, remove or suspend',
        params: idParams,
        body: verdictInput,
        response: noContent,
      },
    },
    async ({ viewer, params, body }, reply) => {
      await decide(ctx, viewer.id, params.id, body.verdict);
      return reply.code(204).send();
    },
  );
  api.get(
    '/moderation/log',
    {
      config,
      schema: {
        summary: 'Who did what, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(moderationEntry) },
      },
    },
    ({ query }) => listLog(ctx, query),
  );
}
