import { idParams as params, pageOf } from '@community/domain/core';
import {
  eventChanges,
  eventDetail,
  eventFilters,
  eventInput,
  eventSummary,
  rsvpInput,
  rsvpReceipt,
} from '@community/domain/events';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { noContent, type Api } from '#platform/http/api';
import { answerEvent } from './attendance';
import { deleteEvent } from './closing';
import { listEvents } from './lists';
import { changeEvent, createEvent } from './organising';
import { findEvent } from './queries';

function attendeeRoutes(api: Api, ctx: Context): void {
  api.get(
    '/events',
    {
      schema: {
        summary: 'Upcoming events, or mine',
        querystring: eventFilters,
        response: { 200: pageOf(eventSummary) },
      },
    },
    ({ viewer, query }) => listEvents(ctx, viewer, query),
  );
  api.get(
    '/events/:id',
    { schema: { summary: 'An event', params, response: { 200: eventDetail } } },
    async ({ viewer, params }) => found(await findEvent(ctx, viewer.id, params.id)),
  );
  api.post(
    '/events/:id/rsvp',
    {
      schema: { summary: 'Say whether I am going', params, body: rsvpInput, response: { 200: rsvpReceipt } },
    },
    ({ viewer, params, body }) => answerEvent(ctx, viewer.id, params.id, body.going),
  );
}

function organiserRoutes(api: Api, ctx: Context): void {
  api.post(
    '/events',
    { schema: { summary: 'Create an event', body: eventInput, response: { 201: eventDetail } } },
    async (call, reply) => {
      const id = await createEvent(ctx, call, call.body);
      return reply.code(201).send(found(await findEvent(ctx, call.viewer.id, id)));
    },
  );
  api.patch(
    '/events/:id',
    {
      schema: {
        summary: 'Edit my event, or cancel it with `status`',
        params,
        body: eventChanges,
        response: { 200: eventDetail },
      },
    },
    async (call) => {
      await changeEvent(ctx, call, call.params.id, call.body);
      return found(await findEvent(ctx, call.viewer.id, call.params.id));
    },
  );
  api.delete(
    '/events/:id',
    { schema: { summary: 'Delete my event, cancelling it first', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteEvent(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  attendeeRoutes(api, ctx);
  organiserRoutes(api, ctx);
}
