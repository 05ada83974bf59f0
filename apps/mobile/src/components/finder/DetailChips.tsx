import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { DonorSearch } from '@/hooks/finder/useDonorSearch';
import { DetailsSheet } from './DetailsSheet';
import { typedDetails } from './wording';

/** The filters on what donors have shared. Those in use come on a line of their own, to be removed with a tap. */
export function DetailChips({ filters, change }: DonorSearch): ReactNode {
  const { t } = useTranslation('finder');
  const [editing, setEditing] = useState(false);
  const { inCommon, hasPhone, includeUnavailable } = filters;
  return (
    <>
      <ChipRow scroll>
        <Chip icon="options-outline" label={t('details.open')} onPress={() => setEditing(true)} />
        <Chip
          icon="people-outline"
          label={t('details.inCommon')}
          selected={Boolean(inCommon)}
          onPress={() => change({ inCommon: !inCommon })}
        />
        <Chip
          icon="call-outline"
          label={t('details.hasPhone')}
          selected={Boolean(hasPhone)}
          onPress={() => change({ hasPhone: !hasPhone })}
        />
      </ChipRow>
      <ChipRow>
        {typedDetails(filters).map(({ name, label }) => (
          <Chip key={name} label={label} onRemove={() => change({ [name]: null })} />
        ))}
        {includeUnavailable && (
          <Chip
            label={t('details.includeUnavailable')}
            onRemove={() => change({ includeUnavailable: null })}
          />
        )}
      </ChipRow>
      {editing && <DetailsSheet filters={filters} change={change} onClose={() => setEditing(false)} />}
    </>
  );
}
