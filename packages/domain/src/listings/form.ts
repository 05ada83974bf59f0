import { text, withRules } from '../core';
import { minorUnitsOf, parseAmount, type ParsedAmount } from '../money';
import { conditionOf, listingInput, listingProblems, type ListingInput } from './inputs';

const readPrice = (price: string, currency: string): ParsedAmount =>
  parseAmount(price, minorUnitsOf(currency));

/** The Listing Form, where the price is text. It gives the body of `POST /listings`. */
export const listingForm = withRules(
  listingInput.omit({ priceMinor: true }).extend({ price: text(40) }),
  (typed) => ({ ...listingProblems(typed), price: readPrice(typed.price, typed.currency).problem }),
).transform(({ price, ...listing }): ListingInput => ({
  ...listing,
  condition: conditionOf(listing),
  priceMinor: readPrice(price, listing.currency).amount ?? 0,
}));
