import { z } from 'zod';
import { flag, optional, optionalText } from '../core';
import { listedDonor } from '../donors';
import { sharedFilters } from '../search';

/** A request reaches donors this far from its point. */
export const ALERT_RADIUS_KM = 50;

export const donorFilters = sharedFilters.extend({
  area: optionalText(60),
  /** Only donors whose phone a tap will reveal. */
  hasPhone: optional(flag),
  /** Only donors who share an institute or a workplace with the searcher. */
  inCommon: optional(flag),
});
export type DonorFilters = z.output<typeof donorFilters>;

/** The filters on what donors have chosen to share. */
export const DETAIL_FILTERS = [
  'q',
  'institute',
  'batchYear',
  'profession',
  'workplace',
  'area',
  'language',
  'hasPhone',
  'inCommon',
] as const;
export type DetailFilter = (typeof DETAIL_FILTERS)[number];

export function detailsInUse(filters: Partial<Record<DetailFilter, unknown>>): DetailFilter[] {
  return DETAIL_FILTERS.filter((name) => filters[name]);
}

/** Something that a donor shares with the searcher, in the searcher's own spelling. */
export const tie = z.object({ kind: z.enum(['batch', 'institute', 'workplace']), name: z.string() });
export type Tie = z.output<typeof tie>;

export const donorItem = listedDonor.extend({ type: z.literal('donors'), inCommon: z.array(tie) });
export type DonorItem = z.output<typeof donorItem>;
