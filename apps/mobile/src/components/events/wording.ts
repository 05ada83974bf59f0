import { wallClockIn } from '@community/domain/core';
import type { EventKind, EventSummary } from '@community/domain/events';
import type { IconName } from '@/components/ui/Icon';
import { dateTimeText, timeText } from '@/config/format';

export const KIND_ICONS: Record<EventKind, IconName> = {
  adda: 'cafe-outline',
  meet: 'people-outline',
  reunion: 'school-outline',
};

export const deviceZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "New York" for `America/New_York`. */
export const zoneCity = (zone: string): string => zone.replace(/^.*\//, '').replace(/_/g, ' ');

/** Whether the device's clock and the venue's disagree at the start or the end. */
export function clocksDiffer({ startAt, endAt, timeZone }: EventSummary): boolean {
  return [new Date(startAt), new Date(endAt)].some(
    (moment) => wallClockIn(timeZone, moment) !== wallClockIn(deviceZone(), moment),
  );
}

/** From start to end in one zone. The day is repeated only if it changes. */
export function spanText({ startAt, endAt }: EventSummary, zone: string): string {
  const [endDay = '', endTime = ''] = wallClockIn(zone, new Date(endAt)).split('T');
  const sameDay = wallClockIn(zone, new Date(startAt)).startsWith(endDay);
  return `${dateTimeText(startAt, zone)} – ${sameDay ? timeText(endTime) : dateTimeText(endAt, zone)}`;
}
