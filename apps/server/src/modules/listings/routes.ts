import { DAY_MS, idParams, pageOf } from '@community/domain/core';
import {
  listingChanges,
  listingDetail,
  listingFilters,
  listingInput,
  listingSummary,
} from '@community/domain/listings';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { createOnce } from '#platform/idempotency';
import { spend, type Limit } from '#platform/limits';
import { listListings, readListing } from './reading';
import { changeListing, createListing, deleteListing } from './writing';

const NEW_LISTINGS: Limit = { name: 'listings', windowMs: DAY_MS, perAccount: 100, perAddress: 5000 };

export function routes(api: Api, ctx: Context): void {
  const one = { params: idParams, response: { 200: listingDetail } };
  api.get(
    '/listings',
    {
      schema: {
        summary: 'Listings for sale, or my own, newest first',
        querystring: listingFilters,
        response: { 200: pageOf(listingSummary) },
      },
    },
    ({ viewer, query }) => listListings(ctx, viewer, query),
  );
  api.post(
    '/listings',
    {
      schema: {
        summary: 'List a product or a service',
        body: listingInput,
        response: { 201: listingDetail },
      },
    },
    async (request, reply) => {
      const id = await createOnce(ctx, request, async (tx, id) => {
        await spend(tx, NEW_LISTINGS, request);
        await createListing(tx, request.viewer, id, request.body);
      });
      return reply.code(201).send(await readListing(ctx, request.viewer.id, id));
    },
  );
  api.get(
    '/listings/:id',
    { schema: { ...one, summary: 'A listing, with its seller' } },
    ({ viewer, params }) => readListing(ctx, viewer.id, params.id),
  );
  api.patch(
    '/listings/:id',
    { schema: { ...one, summary: 'Change my listing, or mark it sold', body: listingChanges } },
    async ({ viewer, params, body }) => {
      await changeListing(ctx, viewer.id, params.id, body);
      return readListing(ctx, viewer.id, params.id);
    },
  );
  api.delete(
    '/listings/:id',
    { schema: { summary: 'Delete my listing and its photos', params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteListing(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
}
