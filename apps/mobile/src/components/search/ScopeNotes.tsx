import { RESULT_TYPES, typesWith } from '@community/domain/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Note';
import type { Search } from '@/hooks/search/useSearch';
import { useMe } from '@/hooks/session/useMe';

/** Says where a search covers less, or something else, than its chips suggest. */
export function ScopeNotes({
  type,
  filters,
  origin,
}: Pick<Search, 'type' | 'filters' | 'origin'>): ReactNode {
  const { t } = useTranslation('search');
  const { city } = useMe();
  const covered = type === 'all' ? typesWith(filters) : [type];
  if (covered.length === 0) return <Note tone="warning">{t('scope.none')}</Note>;
  const nearMe = filters.radiusKm != null;
  const narrowed = type === 'all' && covered.length < RESULT_TYPES.length;
  const pointless = covered.includes('jobs') || covered.includes('products');
  const notes = [
    narrowed && t('scope.only', { types: covered.map((one) => t(`type.${one}`)).join(', ') }),
    nearMe && !origin && t('scope.noPosition', { city }),
    nearMe && origin && pointless && t('scope.cityInstead', { city }),
  ].filter(Boolean);
  return notes.length > 0 && <Note tone="info">{notes.join(' ')}</Note>;
}
