import { candidateFilters, MAX_SKILL_FILTERS, type CandidateFilters } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { categoryOptions, typeOptions } from '@/components/jobs/wording';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFilterForm } from '@/hooks/finder/useFilterForm';
import { SkillsField } from './SkillsField';
import { availabilityOptions } from './wording';

interface Props {
  filters: CandidateFilters;
  onApply: (filters: CandidateFilters) => void;
  onClose: () => void;
}

export function CandidateFilterSheet({ filters, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation(['seeker', 'common']);
  const { t: jobWords } = useTranslation('jobs');
  const form = useFilterForm(candidateFilters, { ...filters, experience: String(filters.experience ?? '') });
  const apply = form.handleSubmit((values) => {
    onApply(values);
    onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('common:filters')}
      footer={<Button label={t('find.apply')} onPress={apply} />}
    >
      <FormProvider {...form}>
        <SkillsField
          name="skill"
          label={t('field.skills')}
          hint={t('find.everySkill')}
          max={MAX_SKILL_FILTERS}
          optional
        />
        <SelectField
          name="jobCategory"
          label={t('find.category')}
          options={categoryOptions(jobWords)}
          optional
        />
        <ChoiceField name="jobType" label={t('find.type')} options={typeOptions(jobWords)} optional />
        <TextField name="experience" label={t('find.experience')} keypad="number" optional />
        <ChoiceField
          name="availability"
          label={t('section.availability')}
          options={availabilityOptions()}
          optional
        />
        <CountryField optional />
        <CityField optional />
        <TextField name="institute" label={t('find.institute')} icon="school-outline" optional />
      </FormProvider>
    </Sheet>
  );
}
