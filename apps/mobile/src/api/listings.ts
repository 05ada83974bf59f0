import type { Page } from '@community/domain/core';
import type {
  ListingChanges,
  ListingDetail,
  ListingFilters,
  ListingInput,
  ListingSummary,
} from '@community/domain/listings';
import { api } from './client';

export const listListings = (params: ListingFilters, signal: AbortSignal): Promise<Page<ListingSummary>> =>
  api.get('/listings', { params, signal });

export const getListing = (id: string): Promise<ListingDetail> =>
  api.get(`/listings/${encodeURIComponent(id)}`);

export const createListing = (listing: ListingInput, idempotencyKey: string): Promise<ListingDetail> =>
  api.post('/listings', listing, { idempotencyKey });

export const updateListing = (id: string, changes: ListingChanges): Promise<ListingDetail> =>
  api.patch(`/listings/${id}`, changes);

export const deleteListing = (id: string): Promise<void> => api.delete(`/listings/${id}`);
