import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { SearchBox } from '@/components/ui/SearchBox';
import { TYPE_CHOICES, type FilterName } from '@/hooks/search/filters';
import type { Search } from '@/hooks/search/useSearch';
import { useMe } from '@/hooks/session/useMe';
import { chipLabel } from './choices';
import { FilterSheet } from './FilterSheet';

/** The box, the type chips and the filters in use. */
export function SearchControls({ q, type, filters, change }: Search): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const me = useMe();
  const [filtering, setFiltering] = useState(false);
  const inUse = Object.entries(filters) as [FilterName, string | number][];
  const byCityInstead = filters.radiusKm != null && ['all', 'jobs', 'products'].includes(type);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column grow>
          <SearchBox
            value={q}
            label={t('common:search')}
            placeholder={t('placeholder')}
            onChange={(text) => change({ q: text || null })}
          />
        </Column>
        <IconButton icon="options-outline" label={t('common:filters')} onPress={() => setFiltering(true)} />
      </Row>
      <ChoiceChips
        scroll
        label={t('typeLabel')}
        options={TYPE_CHOICES.map((value) => ({ value, label: t(`type.${value}`) }))}
        value={type}
        onChange={(chosen) => change({ type: chosen === 'all' ? null : chosen })}
      />
      {inUse.length > 0 && (
        <ChipRow>
          {inUse.map(([name, value]) => (
            <Chip key={name} label={chipLabel(name, value)} onRemove={() => change({ [name]: null })} />
          ))}
        </ChipRow>
      )}
      {byCityInstead && <Note tone="info">{t('cityInstead', { city: filters.city ?? me.city })}</Note>}
      {filtering && <FilterSheet {...{ type, filters, change }} onClose={() => setFiltering(false)} />}
    </Column>
  );
}
