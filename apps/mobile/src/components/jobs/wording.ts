import { JOB_CATEGORIES, JOB_TYPES, type JobCategory, type JobType } from '@community/domain/job-kinds';
import type { JobSummary } from '@community/domain/jobs';
import type { TFunction } from 'i18next';
import { moneyText } from '@/config/money-format';

type T = TFunction<'jobs'>;

export function salaryText(
  t: T,
  job: Pick<JobSummary, 'salaryMin' | 'salaryMax' | 'currency'>,
): string | undefined {
  const { currency } = job;
  const [low, high] = [job.salaryMin, job.salaryMax].map(
    (amount) => amount !== null && currency && moneyText(amount, currency, 0),
  );
  if (low && high) return low === high ? low : `${low} – ${high}`;
  if (low) return t('salary.from', { amount: low });
  return high ? t('salary.upTo', { amount: high }) : undefined;
}

export function placeText(
  t: T,
  { city, remote }: Pick<JobSummary, 'city' | 'remote'>,
  country?: string,
): string {
  return [city && country ? `${city}, ${country}` : city, remote && t('type.remote')]
    .filter(Boolean)
    .join(' · ');
}

export function yearsText(t: T, count: number): string {
  return count === 0 ? t('years.none') : t('years.least', { count });
}

export function categoryOptions(t: T): { value: JobCategory; label: string }[] {
  return JOB_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
}

export function typeOptions(t: T): { value: JobType; label: string }[] {
  return JOB_TYPES.map((value) => ({ value, label: t(`type.${value}`) }));
}
