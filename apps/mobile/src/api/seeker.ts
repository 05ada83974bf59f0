import type { Page } from '@community/domain/core';
import type {
  Candidate,
  CandidateFilters,
  OwnSeeker,
  ProfileShare,
  PublicSeeker,
  SeekerChanges,
} from '@community/domain/seekers';
import { api } from './client';
import { isRefusal } from './errors';

/** Null for a member who has no seeker profile. */
export const fetchMySeeker = (): Promise<OwnSeeker | null> =>
  api.get<OwnSeeker>('/me/seeker').catch((error: unknown) => {
    if (isRefusal(error) && error.status === 404) return null;
    throw error;
  });

export const createSeeker = (values: SeekerChanges): Promise<OwnSeeker> => api.put('/me/seeker', values);
export const changeSeeker = (changes: SeekerChanges): Promise<OwnSeeker> => api.patch('/me/seeker', changes);
export const removeSeeker = (): Promise<void> => api.delete('/me/seeker');
export const fetchSeeker = (id: string): Promise<PublicSeeker> =>
  api.get(`/seekers/${encodeURIComponent(id)}`);

export const listShares = (cursor?: string): Promise<Page<ProfileShare>> =>
  api.get('/me/seeker/shares', { params: { cursor } });
export const takeShareBack = (posterId: string): Promise<void> => api.delete(`/me/seeker/shares/${posterId}`);

export const searchCandidates = (filters: CandidateFilters, signal: AbortSignal): Promise<Page<Candidate>> =>
  api.get('/search', { params: { ...filters, type: 'seekers' }, signal });
