import { languageName } from '@community/domain/donors';
import { detailsInUse, type DetailFilter, type DonorFilters } from '@community/domain/finder';
import { i18n } from '@/config/i18n';

export interface TypedDetail {
  name: DetailFilter;
  label: string;
}

/** The filters from the details sheet that are in use, each in a few words. */
export function typedDetails(filters: DonorFilters): TypedDetail[] {
  return detailsInUse(filters).flatMap((name) => {
    if (name === 'hasPhone' || name === 'inCommon') return [];
    const value = name === 'language' ? languageName(filters.language ?? '') : filters[name];
    return [{ name, label: i18n.t(`finder:detail.${name}`, { value }) }];
  });
}
