import { addDays } from '@community/domain/core';
import { MAX_PAUSE_DAYS, MIN_REST_DAYS, type OwnDonor } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useChangeDonor } from '@/hooks/donor/useDonorActions';
import { usePauseForm, useRestForm } from '@/hooks/donor/useStatusForms';

interface Props {
  donor: OwnDonor;
  onClose: () => void;
}

export function PauseSheet({ donor, onClose }: Props): ReactNode {
  const { t } = useTranslation('donor');
  const form = usePauseForm(donor, onClose);
  const end = useChangeDonor({ onDone: onClose });
  return (
    <FormSheet
      form={form}
      title={t('pause.title')}
      subtitle={t('pause.detail')}
      submitLabel={t('pause.save')}
      onClose={onClose}
    >
      <DayChips
        lengths={[7, 14, 30, 90]}
        onPick={(days) => form.setValue('pausedUntil', addDays(donor.today, days - 1))}
      />
      <DateField
        control={form.control}
        name="pausedUntil"
        label={t('pause.until')}
        min={donor.today}
        max={addDays(donor.today, MAX_PAUSE_DAYS)}
      />
      {!!donor.pausedUntil && (
        <Button
          small
          variant="secondary"
          icon="play-outline"
          label={t('pause.end')}
          loading={end.running}
          onPress={() => end.run({ pausedUntil: null })}
        />
      )}
    </FormSheet>
  );
}

export function RestSheet({ donor, onClose }: Props): ReactNode {
  const { t } = useTranslation(['donor', 'common']);
  const form = useRestForm(donor, onClose);
  return (
    <FormSheet
      form={form}
      title={t('rest.title')}
      subtitle={t('rest.detail')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <DayChips
        lengths={[MIN_REST_DAYS, 120, 180]}
        onPick={(days) => form.setValue('restDays', String(days))}
      />
      <TextField
        control={form.control}
        name="restDays"
        keypad="number"
        icon="hourglass-outline"
        label={t('rest.field')}
      />
    </FormSheet>
  );
}

/** Usual lengths, each of which fills in the field below. */
function DayChips({ lengths, onPick }: { lengths: number[]; onPick: (days: number) => void }): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <ChipRow>
      {lengths.map((count) => (
        <Chip key={count} role="button" label={t('days', { count })} onPress={() => onPick(count)} />
      ))}
    </ChipRow>
  );
}
