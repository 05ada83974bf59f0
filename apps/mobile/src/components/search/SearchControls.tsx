import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SearchBox } from '@/components/ui/SearchBox';
import { TYPE_CHOICES, type FilterName } from '@/hooks/search/filters';
import type { Search } from '@/hooks/search/useSearch';
import { chipLabel } from './choices';
import { FilterSheet } from './FilterSheet';
import { ScopeNotes } from './ScopeNotes';

/** The box, the type chips and the filters in use. */
export function SearchControls({ q, type, filters, origin, change }: Search): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const [filtering, setFiltering] = useState(false);
  const inUse = Object.entries(filters) as [FilterName, string | number][];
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
      <ScopeNotes {...{ type, filters, origin }} />
      {filtering && <FilterSheet {...{ type, filters, change }} onClose={() => setFiltering(false)} />}
    </Column>
  );
}
