import type { CalendarDate } from '@community/domain/core';
import type { Donation } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { Button } from '@/components/ui/Button';
import { useDeleteDonation } from '@/hooks/donor/useDonorActions';
import { useDonationForm } from '@/hooks/donor/useStatusForms';

interface Props {
  /** The one to correct or delete; null adds one. */
  donation: Donation | null;
  today: CalendarDate;
  onClose: () => void;
}

export function DonationSheet({ donation, today, onClose }: Props): ReactNode {
  const { t } = useTranslation(['donor', 'common']);
  const form = useDonationForm(donation, today, onClose);
  const remove = useDeleteDonation(onClose);
  return (
    <FormSheet
      form={form}
      title={t(donation ? 'history.correct' : 'history.add')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('history.date')} max={today} />
      {donation && (
        <Button
          small
          variant="ghost"
          icon="trash-outline"
          label={t('history.delete')}
          loading={remove.running}
          onPress={() => remove.run(donation.id)}
        />
      )}
    </FormSheet>
  );
}
