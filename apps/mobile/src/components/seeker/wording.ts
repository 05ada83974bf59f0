import { AVAILABILITIES, type Candidate, type OwnSeeker } from '@community/domain/seekers';
import dayjs from 'dayjs';
import type { Option } from '@/components/ui/Chip';
import { dateText } from '@/config/format';
import { i18n } from '@/config/i18n';
import { moneyText } from '@/config/money-format';

export const availabilityOptions = (): Option<string>[] =>
  AVAILABILITIES.map((value) => ({ value, label: i18n.t(`seeker:availability.${value}`) }));

export type Availability = Pick<Candidate, 'availability' | 'availableFrom' | 'noticeWeeks'>;

/** Someone whose first day has come is available now. */
export function availabilityToday({ availability, availableFrom }: Availability): Candidate['availability'] {
  return availableFrom && !dayjs().isBefore(availableFrom, 'day') ? 'now' : availability;
}

export function availabilityText(seeker: Availability): string {
  const availability = availabilityToday(seeker);
  if (availability === 'fromDate' && seeker.availableFrom)
    return i18n.t('seeker:availableOn', { date: dateText(seeker.availableFrom) });
  if (seeker.noticeWeeks) return i18n.t('seeker:noticeOf', { count: seeker.noticeWeeks });
  return i18n.t(`seeker:availability.${availability}`);
}

export function experienceText(years: number): string {
  return years === 0 ? i18n.t('seeker:startingOut') : i18n.t('seeker:years', { count: years });
}

export function salaryText({ amount, currency, period }: NonNullable<OwnSeeker['salary']>): string {
  return i18n.t(`seeker:salaryPer.${period}`, { amount: moneyText(amount, currency, 0) });
}

/** The categories and types of job that she wants. */
export function wantedText({ categories, types }: Pick<Candidate, 'categories' | 'types'>): string {
  return [
    ...categories.map((category) => i18n.t(`jobs:category.${category}`)),
    ...types.map((type) => i18n.t(`jobs:type.${type}`)),
  ].join(' · ');
}

export function placesText({ cities, remote }: Pick<OwnSeeker, 'cities' | 'remote'>): string {
  return [...cities.map(({ city }) => city), ...(remote ? [i18n.t('jobs:type.remote')] : [])].join(' · ');
}
