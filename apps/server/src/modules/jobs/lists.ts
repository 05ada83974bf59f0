import type { Page } from '@community/domain/core';
import {
  jobItem,
  jobSearchFilters,
  type JobFilters,
  type JobItem,
  type JobSummary,
} from '@community/domain/jobs';
import { circleOf } from '@community/domain/search';
import { sql } from 'kysely';
import type { z } from 'zod';
import { cityKeyOf } from '#modules/places';
import { wantedWords } from '#modules/seekers';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import { matchesInTimeOrder } from '#platform/first-matches';
import {
  inTimeOrder,
  readPage,
  timeKey,
  type Keyed,
  type TimeKey,
  type TimeOrder,
  type Window,
} from '#platform/paging';
import { tagsFrom, type TagValues } from '#platform/tags';
import type { Viewer } from '#platform/viewer';
import { isOpen, onShowTo, selectJobs } from './queries';
import { MOST_YEARS_TAGGED } from './terms';

const NEWEST_FIRST: TimeOrder = { time: 'jobs.createdAt', id: 'jobs.id', direction: 'desc' };

function findJobs(
  ctx: Context,
  viewer: Viewer,
  { q, city, country, jobCategory, jobType, experience, mine, status }: JobFilters,
  window: Window<TimeKey>,
): Promise<Keyed<JobSummary, TimeKey>[]> {
  const place: TagValues = city
    ? { city: [cityKeyOf(country ?? viewer.country, city)] }
    : { country: [country] };
  const suits = experience != null && experience <= MOST_YEARS_TAGGED;
  const words = wantedWords(
    q,
    tagsFrom({ category: [jobCategory], type: [jobType], ...place, suits: [suits && experience] }),
  );
  let query = selectJobs(ctx);
  if (!mine || status) query = query.where(isOpen(ctx));
  if (experience != null && !suits) query = query.where('minExperience', '<=', experience);
  if (!mine) return matchesInTimeOrder(query, NEWEST_FIRST, { words, shown: onShowTo(viewer.id) }, window);
  if (words) query = query.where(sql<boolean>`words @@ ${words}`);
  return inTimeOrder(query.where('ownerId', '=', viewer.id), NEWEST_FIRST, window);
}

export function listJobs(ctx: Context, viewer: Viewer, filters: JobFilters): Promise<Page<JobSummary>> {
  return readPage(filters, timeKey, (window) => findJobs(ctx, viewer, filters, window));
}

export const jobSearch: SearchSource<z.output<typeof jobSearchFilters>, TimeKey, JobItem> = {
  type: 'jobs',
  filters: jobSearchFilters,
  item: jobItem,
  key: timeKey,
  async find(ctx, viewer, filters, window) {
    // Jobs have no point, so "near me" means the member's city.
    const place = circleOf(filters) && !filters.city ? { city: viewer.city, country: viewer.country } : {};
    const rows = await findJobs(ctx, viewer, { ...filters, ...place }, window);
    return rows.map(({ item, key }) => ({ key, item: { ...item, type: 'jobs', jobType: item.type } }));
  },
};
