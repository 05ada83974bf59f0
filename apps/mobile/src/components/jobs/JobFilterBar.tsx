import type { JobType } from '@community/domain/job-kinds';
import { jobFilters, type JobFilters } from '@community/domain/jobs';
import { countryName } from '@community/domain/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '@/components/filters/FilterBar';
import { FilterFormSheet } from '@/components/form/FilterFormSheet';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useFilterForm } from '@/hooks/finder/useFilterForm';
import { categoryOptions, typeOptions } from './wording';

const sheetFilters = jobFilters.pick({ jobCategory: true, country: true, city: true, experience: true });

interface Props {
  filters: JobFilters;
  onChange: (changes: JobFilters) => void;
}

export function JobFilterBar({ filters, onChange }: Props): ReactNode {
  const { t, i18n } = useTranslation('jobs');
  const { q, jobType, jobCategory, city, country, experience } = filters;
  const labels = {
    jobCategory: jobCategory && t(`category.${jobCategory}`),
    country: country && countryName(country, i18n.language),
    city,
    experience: experience != null && t('filters.years', { count: experience }),
  };
  return (
    <FilterBar
      search={{
        label: t('tab.search'),
        placeholder: t('tab.searchHint'),
        value: q ?? '',
        onChange: (text) => onChange({ q: text }),
      }}
      filters={Object.entries(labels).map(([name, label]) => ({
        label,
        onRemove: () => onChange({ [name]: null }),
      }))}
      renderSheet={(close) => <JobFilterSheet filters={filters} onChange={onChange} onClose={close} />}
    >
      <ChoiceChips<JobType | 'any'>
        scroll
        label={t('form.type')}
        options={[{ value: 'any', label: t('filters.anyType') }, ...typeOptions(t)]}
        value={jobType ?? 'any'}
        onChange={(type) => onChange({ jobType: type === 'any' ? null : type })}
      />
    </FilterBar>
  );
}

function JobFilterSheet({ filters, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const form = useFilterForm(sheetFilters, { ...filters, experience: String(filters.experience ?? '') });
  return (
    <FilterFormSheet
      form={form}
      title={t('common:filters')}
      applyLabel={t('filters.show')}
      onApply={onChange}
      onClose={onClose}
    >
      <SelectField name="jobCategory" label={t('form.category')} options={categoryOptions(t)} optional />
      <CountryField optional />
      <CityField optional />
      <TextField
        name="experience"
        label={t('filters.experience')}
        hint={t('filters.experienceHint')}
        keypad="number"
        optional
      />
    </FilterFormSheet>
  );
}
