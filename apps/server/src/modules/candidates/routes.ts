import { idParams as params, pageOf, pageQuery } from '@community/domain/core';
import {
  fittingCandidate,
  fittingJob,
  interestInput,
  interestState,
  inviteInput,
  inviteReceipt,
  jobCandidatesQuery,
  jobInterest,
  type JobFacts,
  type SeekerFacts,
} from '@community/domain/jobs';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { listInterests, readInterest, removeInterest, saveInterest } from './interests';
import { invite } from './invites';
import { listJobCandidates, SEEKERS_LOOKING } from './job-candidates';
import { listJobsForMe, OPEN_JOBS } from './jobs-for-me';
import { liveIndex } from './live-index';
import { takeBackShare } from './sharing';

function interestRoutes(api: Api, ctx: Context): void {
  api.get(
    '/jobs/:id/interest',
    { schema: { summary: 'My interest in a job', params, response: { 200: interestState } } },
    ({ viewer, params }) => readInterest(ctx, viewer.id, params.id),
  );
  api.post(
    '/jobs/:id/interest',
    {
      schema: {
        summary: 'Record an interest, with or without my seeker profile',
        params,
        body: interestInput,
        response: { 201: interestState },
      },
    },
    async (call, reply) => {
      await saveInterest(ctx, call, call.params.id, call.body?.shareProfile ?? false);
      return reply.code(201).send(await readInterest(ctx, call.viewer.id, call.params.id));
    },
  );
  api.delete(
    '/jobs/:id/interest',
    { schema: { summary: 'Remove my interest, and its share', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await removeInterest(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
  api.delete(
    '/jobs/:id/interest/share',
    { schema: { summary: 'Take back my shared profile', params, response: noContent } },
    async ({ viewer, params }, reply) => {
      await takeBackShare(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
  api.get(
    '/me/interests',
    {
      schema: {
        summary: 'The jobs that I am interested in',
        querystring: pageQuery,
        response: { 200: pageOf(jobInterest) },
      },
    },
    ({ viewer, query }) => listInterests(ctx, viewer.id, query),
  );
}

function matchRoutes(api: Api, ctx: Context): void {
  const openJobs = liveIndex<JobFacts>(ctx, OPEN_JOBS);
  const seekers = liveIndex<SeekerFacts>(ctx, SEEKERS_LOOKING);
  api.get(
    '/me/job-matches',
    {
      schema: {
        summary: 'Jobs for me, best fit first',
        querystring: pageQuery,
        response: { 200: pageOf(fittingJob) },
      },
    },
    ({ viewer, query }) => listJobsForMe(ctx, openJobs, viewer, query),
  );
  api.get(
    '/jobs/:id/candidates',
    {
      schema: {
        summary: 'Candidates who fit my job, or who shared a profile for it',
        params,
        querystring: jobCandidatesQuery,
        response: { 200: pageOf(fittingCandidate) },
      },
    },
    ({ viewer, params, query }) =>
      listJobCandidates(ctx, seekers, { posterId: viewer.id, jobId: params.id }, query),
  );
  api.post(
    '/jobs/:id/invites',
    {
      schema: {
        summary: 'Invite a candidate to my job',
        params,
        body: inviteInput,
        response: { 201: inviteReceipt },
      },
    },
    async (call, reply) => {
      await invite(ctx, call, call.params.id, call.body.userId);
      return reply.code(201).send({ jobId: call.params.id, userId: call.body.userId });
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  interestRoutes(api, ctx);
  matchRoutes(api, ctx);
}
