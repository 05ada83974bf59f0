import { latestNeededBy, MAX_UNITS } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BloodGroupField } from '@/components/donor/BloodGroupField';
import { DateField } from '@/components/form/DateField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { PointField } from '@/components/map/PointField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import type { NeedForm } from '@/hooks/requests/useNeedForms';

/** A request's fields. What must be typed comes first, and what is already filled in follows. */
export function NeedFields({ form: { control }, today }: NeedForm): ReactNode {
  const { t } = useTranslation('requests');
  return (
    <>
      <BloodGroupField control={control} name="bloodGroup" label={t('form.group')} />
      <TextField control={control} name="place" label={t('form.place')} icon="business-outline" />
      <TextField
        control={control}
        name="contactPhone"
        label={t('form.phone')}
        hint={t('form.phoneHint')}
        icon="call-outline"
        keypad="phone"
      />
      <StepperField control={control} name="units" label={t('form.units')} min={1} max={MAX_UNITS} />
      <DateField
        control={control}
        name="neededBy"
        label={t('form.neededBy')}
        hint={t('form.neededByHint')}
        min={today}
        max={latestNeededBy(today)}
      />
      <CityField />
      <CountryField />
      <PointField label={t('form.point')} hint={t('form.pointHint')} />
      <TextField
        control={control}
        name="notes"
        label={t('form.notes')}
        hint={t('form.notesHint')}
        multiline
        optional
      />
    </>
  );
}
