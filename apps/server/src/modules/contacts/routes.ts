import { idParams, pageOf, pageQuery } from '@community/domain/core';
import { contactView, revealedContact } from '@community/domain/donors';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { revealContact } from './reveal';
import { listContactViews } from './views';

export function routes(api: Api, ctx: Context): void {
  api.post(
    '/users/:id/contact',
    {
      schema: {
        summary: "Reveal a member's visible phone and email; she sees who did",
        params: idParams,
        response: { 200: revealedContact },
      },
    },
    (request) => revealContact(ctx, request, request.params.id),
  );
  api.get(
    '/me/contact-views',
    {
      schema: {
        summary: 'Who saw my phone or email',
        querystring: pageQuery,
        response: { 200: pageOf(contactView) },
      },
    },
    ({ viewer, query }) => listContactViews(ctx, viewer.id, query),
  );
}
