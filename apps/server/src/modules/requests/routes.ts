import { idParams as params, pageOf, pageQuery } from '@community/domain/core';
import {
  askableDonor,
  askInput,
  askReceipt,
  offerInput,
  offerReceipt,
  receivedOffer,
  requestChanges,
  requestDetail,
  requestFilters,
  requestInput,
  requestSummary,
} from '@community/domain/requests';
import { markSeen } from '#modules/alerts';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { askDonor, listMatchingDonors } from './asking';
import { deleteRequest } from './closing';
import { listRequests } from './lists';
import { listOffers, respond, withdraw } from './offers';
import { changeRequest, postRequest } from './posting';
import { readRequest } from './queries';

function readingRoutes(api: Api, ctx: Context): void {
  api.get(
    '/requests',
    {
      schema: {
        summary: 'Blood requests: the open ones, or another view',
        querystring: requestFilters,
        response: { 200: pageOf(requestSummary) },
      },
    },
    ({ viewer, query }) => listRequests(ctx, viewer, query),
  );
  api.get(
    '/requests/:id',
    { schema: { summary: 'A blood request', params, response: { 200: requestDetail } } },
    ({ viewer, params }) => readRequest(ctx, viewer.id, params.id),
  );
  api.post(
    '/requests/:id/seen',
    { schema: { summary: 'Mark my alerts about a request as seen', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await markSeen(ctx, viewer.id, { targetId: params.id });
      return reply.code(204).send();
    },
  );
  api.get(
    '/requests/:id/donors',
    {
      schema: {
        summary: 'Compatible, eligible donors in the order of the alerts',
        params,
        querystring: pageQuery,
        response: { 200: pageOf(askableDonor) },
      },
    },
    (call) => listMatchingDonors(ctx, call, call.params.id, call.query),
  );
}

function ownerRoutes(api: Api, ctx: Context): void {
  api.post(
    '/requests',
    {
      schema: {
        summary: 'Post a blood request and alert donors',
        body: requestInput,
        response: { 201: requestDetail },
      },
    },
    async (call, reply) => {
      const id = await postRequest(ctx, call, call.body);
      return reply.code(201).send(await readRequest(ctx, call.viewer.id, id));
    },
  );
  api.patch(
    '/requests/:id',
    {
      schema: {
        summary: 'Edit my request, or close it with `status`',
        params,
        body: requestChanges,
        response: { 200: requestDetail },
      },
    },
    async (call) => {
      await changeRequest(ctx, call, call.params.id, call.body);
      return readRequest(ctx, call.viewer.id, call.params.id);
    },
  );
  api.delete(
    '/requests/:id',
    { schema: { summary: 'Delete my request, cancelling it first', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteRequest(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
  api.post(
    '/requests/:id/asks',
    { schema: { summary: 'Ask one donor directly', params, body: askInput, response: { 201: askReceipt } } },
    async (call, reply) => {
      await askDonor(ctx, call, call.params.id, call.body.donorId);
      return reply.code(201).send({ requestId: call.params.id, donorId: call.body.donorId });
    },
  );
}

function offerRoutes(api: Api, ctx: Context): void {
  api.post(
    '/requests/:id/respond',
    {
      schema: {
        summary: "Offer to help, and get the request's number",
        params,
        body: offerInput,
        response: { 201: offerReceipt },
      },
    },
    async (call, reply) => reply.code(201).send(await respond(ctx, call, call.params.id, call.body)),
  );
  api.delete(
    '/requests/:id/respond',
    { schema: { summary: 'Withdraw my offer', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await withdraw(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
  api.get(
    '/requests/:id/responses',
    {
      schema: {
        summary: 'The offers made to my request',
        params,
        querystring: pageQuery,
        response: { 200: pageOf(receivedOffer) },
      },
    },
    ({ viewer, params, query }) => listOffers(ctx, viewer.id, params.id, query),
  );
}

export function routes(api: Api, ctx: Context): void {
  readingRoutes(api, ctx);
  ownerRoutes(api, ctx);
  offerRoutes(api, ctx);
}
