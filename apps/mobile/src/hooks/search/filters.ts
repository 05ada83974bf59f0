import { optional } from '@community/domain/core';
import { jobSearchFilters } from '@community/domain/jobs';
import { PRODUCT_CATEGORIES } from '@community/domain/listings';
import { filterApplies, RESULT_TYPES } from '@community/domain/search';
import { z } from 'zod';

export const TYPE_CHOICES = ['all', ...RESULT_TYPES] as const;
export type TypeChoice = (typeof TYPE_CHOICES)[number];

/** The sheet's filters. A radius means "near me", so a link never holds the member's position. */
export const sheetFilters = jobSearchFilters
  .pick({
    radiusKm: true,
    city: true,
    country: true,
    profession: true,
    institute: true,
    batchYear: true,
    bloodGroup: true,
    jobCategory: true,
    jobType: true,
    experience: true,
  })
  .extend({ productCategory: optional(z.enum(PRODUCT_CATEGORIES)) });
export type Filters = z.output<typeof sheetFilters>;
export type FilterName = keyof Filters;
export const FILTER_NAMES = sheetFilters.keyof().options;
export const NAMED_PLACE: string[] = ['city', 'country'] satisfies FilterName[];

export const typeChoice = z.enum(TYPE_CHOICES).catch('all');

/** The filters of a link that apply to the type. A mangled value costs only itself. */
export function readSheetFilters(params: Partial<Record<string, string>>, type: TypeChoice): Filters {
  const read = FILTER_NAMES.filter((name) => filterApplies(name, type)).map((name) => [
    name,
    sheetFilters.shape[name].safeParse(params[name]).data,
  ]);
  return Object.fromEntries(read.filter(([, value]) => value != null));
}

/** A search is either near the member, which needs the location permission, or in a named place. */
export function withOnePlace(filters: Filters, mayLocate: boolean): Filters {
  const dropped = mayLocate && filters.radiusKm != null ? NAMED_PLACE : ['radiusKm'];
  return Object.fromEntries(Object.entries(filters).filter(([name]) => !dropped.includes(name)));
}
