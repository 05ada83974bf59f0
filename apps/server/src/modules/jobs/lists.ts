import type { Page } from '@community/domain/core';
import {
  jobItem,
  jobSearchFilters,
  type JobFilters,
  type JobItem,
  type JobSummary,
} from '@community/domain/jobs';
import { circleOf } from '@community/domain/search';
import type { z } from 'zod';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import { inTimeOrder, pageInTimeOrder, timeKey, type TimeKey, type TimeOrder } from '#platform/paging';
import { matchesWords } from '#platform/text-search';
import type { Viewer } from '#platform/viewer';
import { isOpen, onShowTo, selectJobs, type JobQuery } from './queries';

const NEWEST_FIRST: TimeOrder = { time: 'jobs.createdAt', id: 'jobs.id', direction: 'desc' };

function selectFiltered(ctx: Context, viewer: Viewer, filters: JobFilters): JobQuery {
  const { q, city, country, jobCategory, jobType, experience, mine, status } = filters;
  let query = selectJobs(ctx);
  query = mine ? query.where('ownerId', '=', viewer.id) : query.where(onShowTo(viewer.id));
  if (!mine || status) query = query.where(isOpen(ctx));
  if (q) query = query.where(matchesWords('jobs.words', q));
  if (jobCategory) query = query.where('category', '=', jobCategory);
  if (jobType)
    query = jobType === 'remote' ? query.where('remote', '=', true) : query.where('type', '=', jobType);
  if (experience != null) query = query.where('minExperience', '<=', experience);
  if (city) return query.where('cityKey', '=', cityKeyOf(country ?? viewer.country, city));
  return country ? query.where('country', '=', country) : query;
}

export function listJobs(ctx: Context, viewer: Viewer, filters: JobFilters): Promise<Page<JobSummary>> {
  return pageInTimeOrder(selectFiltered(ctx, viewer, filters), NEWEST_FIRST, filters);
}

export const jobSearch: SearchSource<z.output<typeof jobSearchFilters>, TimeKey, JobItem> = {
  type: 'jobs',
  filters: jobSearchFilters,
  item: jobItem,
  key: timeKey,
  async find(ctx, viewer, filters, window) {
    // Jobs have no point, so "near me" means the member's city.
    const place = circleOf(filters) && !filters.city ? { city: viewer.city, country: viewer.country } : {};
    const rows = await inTimeOrder(
      selectFiltered(ctx, viewer, { ...filters, ...place }),
      NEWEST_FIRST,
      window,
    );
    return rows.map(({ item, key }) => ({ key, item: { ...item, type: 'jobs', jobType: item.type } }));
  },
};
