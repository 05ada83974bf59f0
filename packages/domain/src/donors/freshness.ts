import { DAY_MS } from '../core';

const CONFIRM_AFTER_DAYS = 60;

/** When "Still available?" is next asked. */
export function confirmationDueAt(confirmedAt: string): string {
  return new Date(Date.parse(confirmedAt) + CONFIRM_AFTER_DAYS * DAY_MS).toISOString();
}

/** Counts UTC months from January 1970. Others learn when a donor confirmed only to this grain. */
export function monthNumber(instant: Date): number {
  return (instant.getUTCFullYear() - 1970) * 12 + instant.getUTCMonth();
}

/** 0 for this month, 1 for last month, and so on. */
export function monthsSince(month: number, now: Date): number {
  return Math.max(0, monthNumber(now) - month);
}
