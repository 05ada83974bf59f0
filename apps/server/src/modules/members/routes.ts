import { idParams, pageOf, pageQuery, recordId } from '@community/domain/core';
import {
  educationEntry,
  educationInput,
  memberSummary,
  ownProfile,
  profileChanges,
  workEntry,
  workInput,
} from '@community/domain/members';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { createOnce } from '#platform/idempotency';
import { block, listBlocked, unblock } from './blocks';
import { addEntries, changeEntry, deleteEntry, readEntry, type EntryKind } from './entries';
import { readOwnProfile, saveProfile } from './profile';

function profileRoutes(api: Api, ctx: Context): void {
  const config = { access: 'signedIn' } as const;
  const response = { 200: ownProfile };
  api.get('/me', { config, schema: { summary: 'My profile and switches', response } }, ({ viewer }) =>
    readOwnProfile(ctx, viewer.id),
  );
  api.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Change my profile; a name, country and city complete onboarding',
        body: profileChanges,
        response,
      },
    },
    async ({ viewer, body }) => {
      await saveProfile(ctx, viewer.id, body);
      return readOwnProfile(ctx, viewer.id);
    },
  );
}

const ENTRY_SCHEMAS = {
  education: { input: educationInput, changes: educationInput.partial(), entry: educationEntry },
  work: { input: workInput, changes: workInput.partial(), entry: workEntry },
};

function entryRoutes(api: Api, ctx: Context, kind: EntryKind): void {
  const { input, changes, entry } = ENTRY_SCHEMAS[kind];
  api.post(
    `/me/${kind}`,
    { schema: { summary: `Add to my ${kind}`, body: input, response: { 201: entry } } },
    async (request, reply) => {
      const { viewer, body } = request;
      const id = await createOnce(ctx, request, (tx, id) =>
        addEntries(tx, viewer.id, kind, [{ ...body, id }]),
      );
      return reply.code(201).send(await readEntry(ctx, viewer.id, kind, id));
    },
  );
  api.patch(
    `/me/${kind}/:id`,
    {
      schema: {
        summary: `Change an entry of my ${kind}`,
        params: idParams,
        body: changes,
        response: { 200: entry },
      },
    },
    async ({ viewer, params, body }) => {
      await changeEntry(ctx, viewer.id, kind, params.id, body);
      return readEntry(ctx, viewer.id, kind, params.id);
    },
  );
  api.delete(
    `/me/${kind}/:id`,
    { schema: { summary: `Delete an entry of my ${kind}`, params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteEntry(ctx, viewer.id, kind, params.id);
      return reply.code(204).send();
    },
  );
}

function blockRoutes(api: Api, ctx: Context): void {
  const schema = { params: z.object({ userId: recordId }), response: noContent };
  api.get(
    '/me/blocks',
    {
      schema: {
        summary: 'Members I have blocked',
        querystring: pageQuery,
        response: { 200: pageOf(memberSummary) },
      },
    },
    ({ viewer, query }) => listBlocked(ctx, viewer.id, query),
  );
  api.put(
    '/me/blocks/:userId',
    { schema: { ...schema, summary: 'Block a member' } },
    async (request, reply) => {
      await block(ctx, request, request.params.userId);
      return reply.code(204).send();
    },
  );
  api.delete(
    '/me/blocks/:userId',
    { schema: { ...schema, summary: 'Unblock a member' } },
    async ({ viewer, params }, reply) => {
      await unblock(ctx, viewer.id, params.userId);
      return reply.code(204).send();
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  profileRoutes(api, ctx);
  entryRoutes(api, ctx, 'education');
  entryRoutes(api, ctx, 'work');
  blockRoutes(api, ctx);
}
