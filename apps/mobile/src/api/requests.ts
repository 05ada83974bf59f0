import type { Page } from '@community/domain/core';
import type {
  AskableDonor,
  OfferInput,
  OfferReceipt,
  ReceivedOffer,
  RequestChanges,
  RequestDetail,
  RequestFilters,
  RequestInput,
  RequestSummary,
} from '@community/domain/requests';
import { api } from './client';

export type NeedFilters = Pick<RequestFilters, 'view' | 'status' | 'bloodGroup' | 'city' | 'country'>;

const pathOf = (id: string): string => `/requests/${encodeURIComponent(id)}`;

export const fetchNeeds = (filters: NeedFilters, cursor?: string): Promise<Page<RequestSummary>> =>
  api.get('/requests', { params: { ...filters, cursor } });

export const fetchNeed = (id: string): Promise<RequestDetail> => api.get(pathOf(id));

export const postNeed = (input: RequestInput, idempotencyKey: string): Promise<RequestDetail> =>
  api.post('/requests', input, { idempotencyKey });

export const changeNeed = (id: string, changes: RequestChanges): Promise<RequestDetail> =>
  api.patch(pathOf(id), changes);

export const markNeedSeen = (id: string): Promise<void> => api.post(`${pathOf(id)}/seen`);

export const fetchMatchingDonors = (id: string, cursor?: string): Promise<Page<AskableDonor>> =>
  api.get(`${pathOf(id)}/donors`, { params: { cursor } });

export const askDonor = (id: string, donorId: string): Promise<unknown> =>
  api.post(`${pathOf(id)}/asks`, { donorId });

export const fetchOffers = (id: string, cursor?: string): Promise<Page<ReceivedOffer>> =>
  api.get(`${pathOf(id)}/responses`, { params: { cursor } });

export const sendOffer = (id: string, input: OfferInput): Promise<OfferReceipt> =>
  api.post(`${pathOf(id)}/respond`, input);

export const withdrawOffer = (id: string): Promise<void> => api.delete(`${pathOf(id)}/respond`);
