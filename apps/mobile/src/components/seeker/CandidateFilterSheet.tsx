import { candidateFilters, MAX_SKILL_FILTERS, type CandidateFilters } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterFormSheet } from '@/components/form/FilterFormSheet';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SelectField } from '@/components/form/SelectField';
import { SuggestField } from '@/components/form/SuggestField';
import { TextField } from '@/components/form/TextField';
import { categoryOptions, typeOptions } from '@/components/jobs/wording';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { useFilterForm } from '@/hooks/finder/useFilterForm';
import { suggestionsFor } from '@/hooks/profile/suggestions';
import { SkillsField } from './SkillsField';
import { availabilityOptions } from './wording';

interface Props {
  filters: CandidateFilters;
  onApply: (filters: CandidateFilters) => void;
  onClose: () => void;
}

export function CandidateFilterSheet({ filters, ...handlers }: Props): ReactNode {
  const { t } = useTranslation(['seeker', 'common']);
  const { t: jobWords } = useTranslation('jobs');
  const form = useFilterForm(candidateFilters, { ...filters, experience: String(filters.experience ?? '') });
  return (
    <FilterFormSheet form={form} title={t('common:filters')} applyLabel={t('find.apply')} {...handlers}>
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
      <SuggestField
        name="institute"
        label={t('find.institute')}
        icon="school-outline"
        suggest={suggestionsFor('institute')}
        optional
      />
    </FilterFormSheet>
  );
}
