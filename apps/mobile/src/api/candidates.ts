import type { Page } from '@community/domain/core';
import type {
  FittingCandidate,
  FittingJob,
  InterestState,
  JobInterest,
  CandidateView,
} from '@community/domain/jobs';
import { api } from './client';

export const getInterest = (jobId: string, signal?: AbortSignal): Promise<InterestState> =>
  api.get(`/jobs/${jobId}/interest`, { signal });

export const saveInterest = (jobId: string, shareProfile: boolean): Promise<InterestState> =>
  api.post(`/jobs/${jobId}/interest`, { shareProfile });

export const removeInterest = (jobId: string): Promise<void> => api.delete(`/jobs/${jobId}/interest`);

export const stopSharing = (jobId: string): Promise<void> => api.delete(`/jobs/${jobId}/interest/share`);

export const listInterests = (cursor: string | undefined, signal: AbortSignal): Promise<Page<JobInterest>> =>
  api.get('/me/interests', { params: { cursor }, signal });

export const listJobsForMe = (cursor: string | undefined, signal: AbortSignal): Promise<Page<FittingJob>> =>
  api.get('/me/job-matches', { params: { cursor }, signal });

export const listJobCandidates = (
  jobId: string,
  params: { view: CandidateView; cursor?: string },
  signal: AbortSignal,
): Promise<Page<FittingCandidate>> =>
  api.get(`/jobs/${encodeURIComponent(jobId)}/candidates`, { params, signal });

export const inviteToJob = (jobId: string, userId: string): Promise<unknown> =>
  api.post(`/jobs/${jobId}/invites`, { userId });
