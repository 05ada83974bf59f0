import type { Page } from '@community/domain/core';
import type { CallList, CallMark, DonorFilters, DonorItem, WiderSearches } from '@community/domain/finder';
import { api } from './client';

export const searchDonors = (filters: DonorFilters, signal: AbortSignal): Promise<Page<DonorItem>> =>
  api.get('/search', { params: { type: 'donors', ...filters }, signal });

export const countWiderSearches = (filters: DonorFilters, signal: AbortSignal): Promise<WiderSearches> =>
  api.get('/donors/wider', { params: filters, signal });

export const getCallList = (): Promise<CallList> => api.get('/me/call-marks');

export const clearCallList = (): Promise<void> => api.delete('/me/call-marks');

export const saveCallMark = (donorId: string, mark: CallMark | null): Promise<void> =>
  mark ? api.put(`/me/call-marks/${donorId}`, { mark }) : api.delete(`/me/call-marks/${donorId}`);
