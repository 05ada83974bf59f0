import { idParams, pageOf, pageQuery, recordId } from '@community/domain/core';
import { ownSeeker, profileShare, publicSeeker, seekerChanges, seekerInput } from '@community/domain/seekers';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { noContent, type Api } from '#platform/http/api';
import { changeSeeker, noSeekerProfile, readSeeker, removeSeeker, saveSeeker } from './profile';
import { readPublicSeeker } from './public-view';
import { listShares, unshareProfile } from './shares';

function recordRoutes(api: Api, ctx: Context): void {
  const response = { 200: ownSeeker };
  api.get('/me/seeker', { schema: { summary: 'My seeker profile', response } }, async ({ viewer }) => {
    const seeker = await readSeeker(ctx, viewer.id);
    if (!seeker) throw noSeekerProfile();
    return seeker;
  });
  api.put(
    '/me/seeker',
    {
      schema: {
        summary: 'Save my seeker profile, hidden unless `visible` is sent; other sections are kept',
        body: seekerInput,
        response,
      },
    },
    ({ viewer, body }) => saveSeeker(ctx, viewer.id, { ...body, visible: body.visible ?? false }),
  );
  api.patch(
    '/me/seeker',
    { schema: { summary: 'Change my seeker profile', body: seekerChanges, response } },
    ({ viewer, body }) => changeSeeker(ctx, viewer.id, body),
  );
  api.delete(
    '/me/seeker',
    {
      schema: { summary: 'Delete my seeker profile and take it back from every poster', response: noContent },
    },
    async ({ viewer }, reply) => {
      await removeSeeker(ctx, viewer.id);
      return reply.code(204).send();
    },
  );
}

function sharingRoutes(api: Api, ctx: Context): void {
  api.get(
    '/seekers/:userId',
    {
      schema: {
        summary: 'A seeker profile as employers get it',
        params: z.object({ userId: recordId }),
        response: { 200: publicSeeker },
      },
    },
    async ({ viewer, params }) => found(await readPublicSeeker(ctx, viewer.id, params.userId)),
  );
  api.get(
    '/me/seeker/shares',
    {
      schema: {
        summary: 'The posters with whom I have shared my profile',
        querystring: pageQuery,
        response: { 200: pageOf(profileShare) },
      },
    },
    ({ viewer, query }) => listShares(ctx, viewer.id, query),
  );
  api.delete(
    '/me/seeker/shares/:id',
    { schema: { summary: 'Take my profile back from a poster', params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await unshareProfile(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  recordRoutes(api, ctx);
  sharingRoutes(api, ctx);
}
