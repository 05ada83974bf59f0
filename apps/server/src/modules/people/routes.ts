import { idParams } from '@community/domain/core';
import { publicProfile, suggestionQuery } from '@community/domain/people';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { readProfile } from './profile';
import { suggest } from './vocabulary';

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/users/:id',
    { schema: { summary: "A member's public profile", params: idParams, response: { 200: publicProfile } } },
    ({ viewer, params }) => readProfile(ctx, viewer.id, params.id),
  );
  api.get(
    '/people/suggestions',
    {
      schema: {
        summary: 'Institutes or professions that members show on their profiles',
        querystring: suggestionQuery,
        response: { 200: z.object({ items: z.array(z.string()) }) },
      },
    },
    async ({ query }) => ({ items: await suggest(ctx, query.field, query.q) }),
  );
}
