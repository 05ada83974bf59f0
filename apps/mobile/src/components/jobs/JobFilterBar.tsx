import type { JobType } from '@community/domain/job-kinds';
import type { JobFilters } from '@community/domain/jobs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SearchBox } from '@/components/ui/SearchBox';
import { JobFilterSheet } from './JobFilterSheet';
import { typeOptions } from './wording';

interface Props {
  filters: JobFilters;
  onChange: (changes: JobFilters) => void;
}

export function JobFilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation('jobs');
  const [open, setOpen] = useState(false);
  const { q, jobType, jobCategory, city, country, experience } = filters;
  const chosen = [
    { label: jobCategory && t(`category.${jobCategory}`), cleared: { jobCategory: null } },
    { label: city ?? country, cleared: { city: null, country: null } },
    { label: experience != null && t('filters.years', { count: experience }), cleared: { experience: null } },
  ].flatMap(({ label, cleared }) => (label ? [{ label, cleared }] : []));
  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <SearchBox
            label={t('tab.search')}
            placeholder={t('tab.searchHint')}
            value={q ?? ''}
            onChange={(text) => onChange({ q: text })}
          />
        </Column>
        <IconButton
          icon="options-outline"
          label={t('filters.title')}
          badge={chosen.length}
          onPress={() => setOpen(true)}
        />
      </Row>
      <ChoiceChips<JobType | 'any'>
        scroll
        label={t('form.type')}
        options={[{ value: 'any', label: t('filters.anyType') }, ...typeOptions(t)]}
        value={jobType ?? 'any'}
        onChange={(type) => onChange({ jobType: type === 'any' ? null : type })}
      />
      {chosen.length > 0 && (
        <ChipRow>
          {chosen.map(({ label, cleared }) => (
            <Chip key={label} label={label} selected onRemove={() => onChange(cleared)} />
          ))}
        </ChipRow>
      )}
      {open && <JobFilterSheet filters={filters} onChange={onChange} onClose={() => setOpen(false)} />}
    </Column>
  );
}
