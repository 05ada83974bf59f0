import { idParams as params, pageOf } from '@community/domain/core';
import { jobChanges, jobDetail, jobFilters, jobInput, jobSummary } from '@community/domain/jobs';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { deleteOwnJob } from './closing';
import { listJobs } from './lists';
import { changeJob, postJob } from './posting';
import { readJob } from './queries';

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/jobs',
    {
      schema: {
        summary: 'Open jobs, or with `mine` all of my own',
        querystring: jobFilters,
        response: { 200: pageOf(jobSummary) },
      },
    },
    ({ viewer, query }) => listJobs(ctx, viewer, query),
  );
  api.get(
    '/jobs/:id',
    { schema: { summary: 'A job', params, response: { 200: jobDetail } } },
    ({ viewer, params }) => readJob(ctx, viewer.id, params.id),
  );
  api.post(
    '/jobs',
    { schema: { summary: 'Post a job', body: jobInput, response: { 201: jobDetail } } },
    async (call, reply) => {
      const id = await postJob(ctx, call, call.body);
      return reply.code(201).send(await readJob(ctx, call.viewer.id, id));
    },
  );
  api.patch(
    '/jobs/:id',
    {
      schema: {
        summary: 'Edit, close or reopen my job',
        params,
        body: jobChanges,
        response: { 200: jobDetail },
      },
    },
    async ({ viewer, params, body }) => {
      await changeJob(ctx, viewer, params.id, body);
      return readJob(ctx, viewer.id, params.id);
    },
  );
  api.delete(
    '/jobs/:id',
    { schema: { summary: 'Delete my job', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteOwnJob(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
}
