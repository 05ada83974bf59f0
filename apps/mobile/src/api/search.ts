import type { Page } from '@community/domain/core';
import type { DonorItem } from '@community/domain/finder';
import type { JobItem } from '@community/domain/jobs';
import type { PersonItem } from '@community/domain/people';
import { api } from './client';

export type SearchResult = PersonItem | DonorItem | JobItem;

export const search = (params: object, signal: AbortSignal): Promise<Page<SearchResult>> =>
  api.get('/search', { params, signal });
