import { bloodGroupLabel } from '@community/domain/blood';
import { daysBetween, todayIn } from '@community/domain/core';
import type { RequestDetail, RequestStatus, RequestSummary } from '@community/domain/requests';
import { dateText } from '@/config/format';
import { i18n } from '@/config/i18n';
import { serverUrl } from '@/config/server';
import { share } from '@/platform/share';
import type { Tone } from '@/theme/themes';

const CLOSED_TONES: Record<Exclude<RequestStatus, 'open'>, Tone> = {
  fulfilled: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
};

/** How soon an open request is needed, or how a closed one ended. */
export function standingOf({ status, neededBy, timeZone }: RequestSummary): { label: string; tone: Tone } {
  if (status !== 'open') return { label: i18n.t(`requests:status.${status}`), tone: CLOSED_TONES[status] };
  const days = daysBetween(todayIn(timeZone, new Date()), neededBy);
  if (days === 0) return { label: i18n.t('requests:status.today'), tone: 'red' };
  if (days === 1) return { label: i18n.t('requests:status.tomorrow'), tone: 'warning' };
  return { label: i18n.t('requests:status.by', { date: dateText(neededBy) }), tone: 'info' };
}

/** Shares text that is enough without the app. Only the owner passes her number on. */
export function shareNeed(need: RequestDetail, own: boolean): void {
  const { place, city, notes, contactPhone } = need;
  const lines = [
    i18n.t('requests:share.need', { group: bloodGroupLabel(need.bloodGroup), count: need.units }),
    `${place}, ${city}`,
    i18n.t('requests:share.by', { date: dateText(need.neededBy) }),
    notes,
    own && contactPhone && i18n.t('requests:share.call', { phone: contactPhone }),
  ];
  void share({ message: lines.filter(Boolean).join('\n'), url: serverUrl(`/requests/${need.id}`) });
}
