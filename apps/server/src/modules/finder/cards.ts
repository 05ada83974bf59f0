import { monthsSince } from '@community/domain/donors';
import { donorItem, type Tie } from '@community/domain/finder';
import type { z } from 'zod';
import type { DonorFacts } from '#modules/donors';

const storedCard = donorItem.omit({ ready: true, monthsSinceConfirmed: true, inCommon: true });
/** The part of a donor's card that is the same for every viewer at every hour. */
export type StoredCard = z.output<typeof storedCard>;

/** Checks a card against the reply's schema once, when it is stored, instead of on every search. */
export function toStoredCard(facts: DonorFacts): StoredCard {
  return storedCard.parse({ ...facts, type: 'donors' });
}

/** A `DonorItem` as JSON text. Parsing the stored card only to write it out again would cost a third of a search. */
export function completeCard(
  { card, ready, staleness }: { card: string; ready: boolean; staleness: number },
  inCommon: Tie[],
  now: Date,
): string {
  const months = monthsSince(-staleness, now);
  return `${card.slice(0, -1)},"ready":${ready},"monthsSinceConfirmed":${months},"inCommon":${JSON.stringify(inCommon)}}`;
}
