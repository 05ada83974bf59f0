import { countryName } from '@community/domain/places';
import type { CandidateFilters } from '@community/domain/seekers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { SearchBox } from '@/components/ui/SearchBox';
import { Empty } from '@/components/ui/States';
import { useLanguage } from '@/config/i18n';
import { useCandidates } from '@/hooks/seeker/useSeekers';
import { CandidateCard } from './CandidateCard';
import { CandidateFilterSheet } from './CandidateFilterSheet';

/** The visible seekers, with search and filters. It fills the screen, and `header` scrolls with it. */
export function CandidateList({ header }: { header?: ReactNode }): ReactNode {
  const { t } = useTranslation(['seeker', 'common']);
  const [filters, setFilters] = useState<CandidateFilters>({});
  const [editing, setEditing] = useState(false);
  const list = useCandidates(filters);
  const change = (changes: CandidateFilters): void => setFilters((held) => ({ ...held, ...changes }));
  const narrowed = Object.values(filters).some((value) => String(value ?? '') !== '');
  const controls = (
    <Column>
      {header}
      <SearchBox
        value={filters.q ?? ''}
        onChange={(q) => change({ q })}
        label={t('find.search')}
        placeholder={t('find.placeholder')}
      />
      <ChipRow>
        <Chip icon="options-outline" label={t('common:filters')} onPress={() => setEditing(true)} />
        <FiltersInUse filters={filters} change={change} />
      </ChipRow>
    </Column>
  );
  const empty = (
    <Empty
      icon="people-outline"
      title={t('find.none')}
      message={t(narrowed ? 'find.widen' : 'find.noneYet')}
      action={narrowed ? { label: t('find.clear'), onPress: () => setFilters({}) } : undefined}
    />
  );
  return (
    <>
      <PagedList
        list={list}
        header={controls}
        empty={empty}
        renderItem={(one) => <CandidateCard candidate={one} />}
      />
      {editing && (
        <CandidateFilterSheet filters={filters} onApply={setFilters} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

function FiltersInUse({
  filters,
  change,
}: {
  filters: CandidateFilters;
  change: (changes: CandidateFilters) => void;
}): ReactNode {
  const { t } = useTranslation(['seeker', 'jobs']);
  const { language } = useLanguage();
  const { skill = [], jobCategory, jobType, experience, availability, country, city, institute } = filters;
  const labels = {
    jobCategory: jobCategory && t(`jobs:category.${jobCategory}`),
    jobType: jobType && t(`jobs:type.${jobType}`),
    experience: experience != null && t('find.atLeast', { years: experience }),
    availability: availability && t(`availability.${availability}`),
    country: country && countryName(country, language),
    city,
    institute,
  };
  return (
    <>
      {skill.map((name) => (
        <Chip
          key={name}
          label={name}
          onRemove={() => change({ skill: skill.filter((other) => other !== name) })}
        />
      ))}
      {Object.entries(labels).map(([name, label]) =>
        label ? <Chip key={name} label={label} onRemove={() => change({ [name]: null })} /> : null,
      )}
    </>
  );
}
