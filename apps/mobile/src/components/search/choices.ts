import { BLOOD_GROUPS, bloodGroupLabel } from '@community/domain/blood';
import { JOB_CATEGORIES, JOB_TYPES } from '@community/domain/job-kinds';
import { countryName } from '@community/domain/places';
import { RADII_KM } from '@community/domain/search';
import { categoryOptions } from '@/components/market/wording';
import type { Option } from '@/components/ui/Chip';
import { digitsText } from '@/config/format';
import { i18n, useLanguage } from '@/config/i18n';
import type { FilterName } from '@/hooks/search/filters';

/** The options of a filter that is chosen and not typed. */
export function choicesOf(name: FilterName): Option<string | number>[] {
  switch (name) {
    case 'radiusKm':
      return RADII_KM.map((km) => ({ value: km, label: i18n.t('search:within', { km }) }));
    case 'bloodGroup':
      return BLOOD_GROUPS.map((value) => ({ value, label: bloodGroupLabel(value) }));
    case 'jobCategory':
      return JOB_CATEGORIES.map((value) => ({ value, label: i18n.t(`jobs:category.${value}`) }));
    case 'jobType':
      return JOB_TYPES.map((value) => ({ value, label: i18n.t(`jobs:type.${value}`) }));
    case 'productCategory':
      return categoryOptions(i18n.getFixedT(null, 'market'));
    default:
      return [];
  }
}

/** A filter in use, as its chip words it. */
export function chipLabel(name: FilterName, value: string | number): string {
  if (name === 'country') return countryName(String(value), useLanguage.getState().language);
  if (name === 'batchYear') return i18n.t('profile:entry.batch', { date: digitsText(value) });
  if (name === 'experience') return i18n.t('search:experience', { count: Number(value) });
  return choicesOf(name).find((choice) => choice.value === value)?.label ?? String(value);
}
