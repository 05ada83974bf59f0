import { todayIn, type CalendarDate } from '@community/domain/core';
import { useMe } from './useMe';

/** The day in the member's time zone. */
export function useToday(): CalendarDate {
  return todayIn(useMe().timeZone, new Date());
}
