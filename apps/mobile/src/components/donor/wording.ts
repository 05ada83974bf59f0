import { languageName, type CallHours, type DonorStatus, type OwnDonor } from '@community/domain/donors';
import { dateText, timeText } from '@/config/format';
import { i18n } from '@/config/i18n';
import type { Tone } from '@/theme/themes';

export const STATUS_TONES: Record<DonorStatus, Tone> = {
  ready: 'success',
  resting: 'warning',
  paused: 'info',
  off: 'neutral',
};

/** Why she has her status, and when she is back. */
export function statusReason({ status, eligibleFrom }: OwnDonor): string {
  return i18n.t(`donor:status.${status}Why`, { date: eligibleFrom ? dateText(eligibleFrom) : '' });
}

export function freshnessText(months: number): string {
  if (months === 0) return i18n.t('donor:fresh.now');
  if (months < 12) return i18n.t('donor:fresh.months', { count: months });
  return i18n.t('donor:fresh.years', { count: Math.floor(months / 12) });
}

export function hourText(hour: number): string {
  return timeText(`${String(hour).padStart(2, '0')}:00`);
}

export function callHoursText({ from, to }: CallHours): string {
  return i18n.t('donor:hours', { from: hourText(from), to: hourText(to) });
}

export function languagesText(languages: string[]): string {
  return languages.map(languageName).join(', ');
}
