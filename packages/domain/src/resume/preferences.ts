import type { z } from 'zod';
import type { WorkInput } from '../members';
import { seekerChanges } from '../seekers';
import type { Reading } from './reader';

/** What travels in `meta.jobPreferences`. The visibility switches never do. */
export const jobPreferences = seekerChanges.pick({
  categories: true,
  types: true,
  experienceYears: true,
  availability: true,
  availableFrom: true,
  noticeWeeks: true,
  cities: true,
  remote: true,
  salary: true,
});
export type JobPreferences = z.output<typeof jobPreferences>;

/** Whole years in work up to today. Jobs held at the same time count once, and gaps not at all. */
export function yearsWorked(work: WorkInput[], today: Reading['today']): number {
  const now = today.year * 12 + today.month;
  const months = new Set<number>();
  for (const { fromYear, fromMonth, toYear, toMonth } of work) {
    if (fromYear == null) continue;
    const end = toYear == null ? now : Math.min(now, toYear * 12 + (toMonth ?? 0));
    for (let month = fromYear * 12 + (fromMonth ?? 1); month <= end; month += 1) months.add(month);
  }
  return Math.floor(months.size / 12);
}
