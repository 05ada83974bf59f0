import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '@/components/filters/FilterBar';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Layout';
import { TYPE_CHOICES, type FilterName } from '@/hooks/search/filters';
import type { Search } from '@/hooks/search/useSearch';
import { chipLabel } from './choices';
import { FilterSheet } from './FilterSheet';
import { ScopeNotes } from './ScopeNotes';

/** The box, the type chips and the filters in use. */
export function SearchControls({ q, type, filters, origin, change }: Search): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const inUse = Object.entries(filters) as [FilterName, string | number][];
  return (
    <Column gap="xs">
      <FilterBar
        search={{
          value: q,
          label: t('common:search'),
          placeholder: t('placeholder'),
          onChange: (text) => change({ q: text || null }),
        }}
        filters={inUse.map(([name, value]) => ({
          label: chipLabel(name, value),
          onRemove: () => change({ [name]: null }),
        }))}
        renderSheet={(close) => <FilterSheet {...{ type, filters, change }} onClose={close} />}
      >
        <ChoiceChips
          scroll
          label={t('typeLabel')}
          options={TYPE_CHOICES.map((value) => ({ value, label: t(`type.${value}`) }))}
          value={type}
          onChange={(chosen) => change({ type: chosen === 'all' ? null : chosen })}
        />
      </FilterBar>
      <ScopeNotes {...{ type, filters, origin }} />
    </Column>
  );
}
