import type { Page } from '@community/domain/core';
import type { EventItem } from '@community/domain/events';
import type { DonorItem } from '@community/domain/finder';
import type { JobItem } from '@community/domain/jobs';
import type { ListingSummary } from '@community/domain/listings';
import type { PersonItem } from '@community/domain/people';
import { api } from './client';

export type SearchResult =
  PersonItem | DonorItem | JobItem | EventItem | (ListingSummary & { type: 'products' });

export const search = (params: object, signal: AbortSignal): Promise<Page<SearchResult>> =>
  api.get('/search', { params, signal });
