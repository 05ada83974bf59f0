import type { Page } from '@community/domain/core';
import type { JobChanges, JobDetail, JobFilters, JobInput, JobSummary } from '@community/domain/jobs';
import { api } from './client';

export const listJobs = (filters: JobFilters, signal: AbortSignal): Promise<Page<JobSummary>> =>
  api.get('/jobs', { params: filters, signal });

export const getJob = (id: string, signal: AbortSignal): Promise<JobDetail> =>
  api.get(`/jobs/${encodeURIComponent(id)}`, { signal });

export const postJob = (job: JobInput, idempotencyKey: string): Promise<JobDetail> =>
  api.post('/jobs', job, { idempotencyKey });

export const changeJob = (id: string, changes: JobChanges): Promise<JobDetail> =>
  api.patch(`/jobs/${id}`, changes);

export const deleteJob = (id: string): Promise<void> => api.delete(`/jobs/${id}`);
