import { z } from 'zod';
import { memberSummary } from '../members';
import { CONDITIONS, LISTING_KINDS, LISTING_STATUSES, PRODUCT_CATEGORIES } from './inputs';

/** What a card shows. */
export const listingSummary = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  category: z.enum(PRODUCT_CATEGORIES),
  kind: z.enum(LISTING_KINDS),
  condition: z.enum(CONDITIONS).nullable(),
  priceMinor: z.number(),
  currency: z.string(),
  photoUrls: z.array(z.string()),
  city: z.string(),
  country: z.string(),
  status: z.enum(LISTING_STATUSES),
  /** Hidden pending review, so that only its owner gets it. */
  hidden: z.boolean(),
  createdAt: z.string(),
});
export type ListingSummary = z.output<typeof listingSummary>;

export const listingDetail = listingSummary.extend({
  description: z.string(),
  contact: z.string(),
  owner: memberSummary,
});
export type ListingDetail = z.output<typeof listingDetail>;
