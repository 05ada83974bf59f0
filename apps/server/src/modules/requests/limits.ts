import { DAY_MS } from '@community/domain/core';
import type { Limit } from '#platform/limits';

const daily = (name: string, perAccount: number, perAddress: number): Limit => ({
  name,
  windowMs: DAY_MS,
  perAccount,
  perAddress,
});

/** Each post can alert 200 people, so posting and cancelling in a loop must end. */
export const POSTS = daily('requestPosts', 15, 1000);
export const EDITS = daily('requestEdits', 60, 4000);
/** Each offer reveals a phone number. */
export const OFFERS = daily('requestOffers', 20, 2000);
export const ASKS = daily('requestAsks', 40, 2000);
