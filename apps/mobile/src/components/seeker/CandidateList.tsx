import { countryName } from '@community/domain/places';
import type { CandidateFilters } from '@community/domain/seekers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '@/components/filters/FilterBar';
import { PagedList } from '@/components/list/PagedList';
import { Empty } from '@/components/ui/States';
import { useCandidates } from '@/hooks/seeker/useSeekers';
import { CandidateCard } from './CandidateCard';
import { CandidateFilterSheet } from './CandidateFilterSheet';

/** The visible seekers, with search and filters. It fills the screen. */
export function CandidateList(): ReactNode {
  const { t } = useTranslation('seeker');
  const [filters, setFilters] = useState<CandidateFilters>({});
  const change = (changes: CandidateFilters): void => setFilters((held) => ({ ...held, ...changes }));
  const narrowed = Object.values(filters).some((value) => String(value ?? '') !== '');
  return (
    <PagedList
      list={useCandidates(filters)}
      header={<CandidateFilterBar filters={filters} change={change} />}
      renderItem={(one) => <CandidateCard candidate={one} />}
      empty={
        <Empty
          icon="people-outline"
          title={t('find.none')}
          message={t(narrowed ? 'find.widen' : 'find.noneYet')}
          action={narrowed ? { label: t('find.clear'), onPress: () => setFilters({}) } : undefined}
        />
      }
    />
  );
}

interface Filtering {
  filters: CandidateFilters;
  change: (changes: CandidateFilters) => void;
}

function CandidateFilterBar({ filters, change }: Filtering): ReactNode {
  const { t, i18n } = useTranslation(['seeker', 'jobs']);
  const { skill = [], jobCategory, jobType, experience, availability, country, city, institute } = filters;
  const labels = {
    jobCategory: jobCategory && t(`jobs:category.${jobCategory}`),
    jobType: jobType && t(`jobs:type.${jobType}`),
    experience: experience != null && t('find.atLeast', { years: experience }),
    availability: availability && t(`availability.${availability}`),
    country: country && countryName(country, i18n.language),
    city,
    institute,
  };
  return (
    <FilterBar
      search={{
        label: t('find.search'),
        placeholder: t('find.placeholder'),
        value: filters.q ?? '',
        onChange: (q) => change({ q }),
      }}
      filters={[
        ...skill.map((label) => ({
          label,
          onRemove: () => change({ skill: skill.filter((other) => other !== label) }),
        })),
        ...Object.entries(labels).map(([name, label]) => ({
          label,
          onRemove: () => change({ [name]: null }),
        })),
      ]}
      renderSheet={(close) => <CandidateFilterSheet filters={filters} onApply={change} onClose={close} />}
    />
  );
}
