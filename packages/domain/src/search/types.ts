import type { SearchType } from './query';

/** The types that understand each filter. Text and place apply to every type. */
const TYPES_BY_FILTER = {
  profession: ['people', 'donors'],
  institute: ['people', 'donors'],
  batchYear: ['people', 'donors'],
  workplace: ['people', 'donors'],
  language: ['donors'],
  area: ['donors'],
  hasPhone: ['donors'],
  inCommon: ['donors'],
  bloodGroup: ['people', 'donors'],
  forPatient: ['people', 'donors'],
  jobCategory: ['jobs'],
  jobType: ['jobs'],
  experience: ['jobs'],
  productCategory: ['products'],
} satisfies Record<string, SearchType[]>;

export const RESULT_TYPES = ['people', 'donors', 'jobs', 'products', 'events'] as const;
type ResultType = (typeof RESULT_TYPES)[number];

export function filterApplies(name: string, type: SearchType): boolean {
  const types = (TYPES_BY_FILTER as Partial<Record<string, SearchType[]>>)[name];
  return type === 'all' || !types || types.includes(type);
}

/** The filters in use that a type does not understand. */
export function strayFilters(filters: object, type: SearchType): string[] {
  return Object.entries(filters)
    .filter(([name, value]) => value != null && value !== false && !filterApplies(name, type))
    .map(([name]) => name);
}

/** The types that "All" covers: those that understand every filter in use. */
export function typesWith(filters: object): ResultType[] {
  return RESULT_TYPES.filter((type) => strayFilters(filters, type).length === 0);
}
