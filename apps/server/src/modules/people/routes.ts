import { idParams } from '@community/domain/core';
import { publicProfile } from '@community/domain/people';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { readProfile } from './profile';

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/users/:id',
    { schema: { summary: "A member's public profile", params: idParams, response: { 200: publicProfile } } },
    ({ viewer, params }) => readProfile(ctx, viewer.id, params.id),
  );
}
