import { z } from 'zod';
import { cityName, countryCode, optional, pageQuery, paragraphs, text, type Problems } from '../core';
import { uploadedPhoto } from '../media';
import { rule } from '../messages';
import { currencyCode, MAX_AMOUNT } from '../money';

export const PRODUCT_CATEGORIES = [
  'electronics',
  'books',
  'furniture',
  'clothing',
  'household',
  'vehicles',
  'services',
  'other',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const LISTING_KINDS = ['product', 'service'] as const;
export const CONDITIONS = ['new', 'used'] as const;
export const LISTING_STATUSES = ['active', 'sold', 'removed'] as const;
export const MAX_LISTING_PHOTOS = 6;

export const listingInput = z.object({
  title: text(120),
  category: z.enum(PRODUCT_CATEGORIES),
  kind: z.enum(LISTING_KINDS),
  condition: optional(z.enum(CONDITIONS)),
  priceMinor: z
    .number()
    .int()
    .min(0, { error: rule('common.amountNegative') })
    .max(MAX_AMOUNT, { error: rule('common.amountTooLarge') }),
  currency: currencyCode,
  photoUrls: z
    .array(uploadedPhoto)
    .max(MAX_LISTING_PHOTOS)
    .refine((urls) => new Set(urls).size === urls.length, { error: rule('listings.photoRepeated') })
    .optional(),
  city: cityName,
  country: countryCode.optional(),
  description: paragraphs(4000),
  contact: text(200),
});
export type ListingInput = z.output<typeof listingInput>;

/** The body of `PATCH /listings/:id`. */
export const listingChanges = listingInput.partial().extend({ status: z.enum(LISTING_STATUSES).optional() });
export type ListingChanges = z.output<typeof listingChanges>;

export const listingFilters = pageQuery.extend({
  /** `mine` has the sold and the removed ones too. */
  view: optional(z.enum(['active', 'mine'])),
  category: optional(z.enum(PRODUCT_CATEGORIES)),
  city: optional(cityName),
  country: optional(countryCode),
});
export type ListingFilters = z.output<typeof listingFilters>;

type Offer = Pick<ListingInput, 'kind' | 'condition'>;

export function listingProblems({ kind, condition }: Offer): Problems {
  return { condition: kind === 'product' && !condition && 'listings.conditionNeeded' };
}

/** A service has none, whatever was chosen while it was a product. */
export function conditionOf({ kind, condition }: Offer): (typeof CONDITIONS)[number] | null {
  return kind === 'product' ? (condition ?? null) : null;
}
