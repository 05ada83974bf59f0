import { jobFilters, type JobFilters } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFilterForm } from '@/hooks/finder/useFilterForm';
import { useMe } from '@/hooks/session/useMe';
import { categoryOptions } from './wording';

const sheetFilters = jobFilters.pick({ jobCategory: true, country: true, city: true, experience: true });

interface Props {
  filters: JobFilters;
  onChange: (changes: JobFilters) => void;
  onClose: () => void;
}

export function JobFilterSheet({ filters, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation('jobs');
  const me = useMe();
  const form = useFilterForm(sheetFilters, {
    jobCategory: filters.jobCategory ?? null,
    country: filters.country ?? me.country,
    city: filters.city ?? '',
    experience: String(filters.experience ?? ''),
  });
  const apply = form.handleSubmit(({ country, ...values }) => {
    onChange({ ...values, country: values.city || country !== me.country ? country : null });
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('filters.title')}
      footer={<Button label={t('filters.show')} onPress={apply} />}
    >
      <FormProvider {...form}>
        <SelectField
          control={form.control}
          name="jobCategory"
          label={t('form.category')}
          options={categoryOptions(t)}
          optional
        />
        <CountryField />
        <CityField optional />
        <TextField
          control={form.control}
          name="experience"
          label={t('filters.experience')}
          hint={t('filters.experienceHint')}
          keypad="number"
          optional
        />
      </FormProvider>
    </Sheet>
  );
}
