import { idParams } from '@community/domain/core';
import { callList, callMarkInput, donorFilters, widerSearches } from '@community/domain/finder';
import { withWholePoint } from '@community/domain/search';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { spend } from '#platform/limits';
import { clearMarks, markDonor, readCallList } from './call-marks';
import { countWider, DONOR_PAGES } from './search';

function callMarkRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/call-marks',
    { schema: { summary: 'My private call list', response: { 200: callList } } },
    ({ viewer }) => readCallList(ctx, viewer.id),
  );
  api.delete(
    '/me/call-marks',
    { schema: { summary: 'Clear my call list', response: noContent } },
    async ({ viewer }, reply) => {
      await clearMarks(ctx, viewer.id);
      return reply.code(204).send();
    },
  );
  api.put(
    '/me/call-marks/:id',
    {
      schema: {
        summary: 'Mark how a call to a donor went',
        params: idParams,
        body: callMarkInput,
        response: noContent,
      },
    },
    async ({ viewer, params, body }, reply) => {
      await markDonor(ctx, viewer.id, params.id, body.mark);
      return reply.code(204).send();
    },
  );
  api.delete(
    '/me/call-marks/:id',
    { schema: { summary: 'Remove my mark on a donor', params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await clearMarks(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/donors/wider',
    {
      schema: {
        summary: 'Counted ways to widen a donor search',
        querystring: withWholePoint(donorFilters),
        response: { 200: widerSearches },
      },
    },
    async (request) => {
      await spend(ctx, DONOR_PAGES, request);
      return countWider(ctx, request.viewer, request.query);
    },
  );
  callMarkRoutes(api, ctx);
}
