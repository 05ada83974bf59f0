import type { JobFilters } from '@community/domain/jobs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Empty } from '@/components/ui/States';
import { useJobs } from '@/hooks/jobs/useJobs';
import { JobCard } from './JobCard';
import { JobFilterBar } from './JobFilterBar';

const SHORTCUTS = {
  forMe: { icon: 'sparkles-outline', href: '/jobs/for-me' },
  interests: { icon: 'bookmark-outline', href: '/jobs/interests' },
} as const;

function PostJobAnd({ shortcut }: { shortcut: keyof typeof SHORTCUTS }): ReactNode {
  const { t } = useTranslation('jobs');
  const { icon, href } = SHORTCUTS[shortcut];
  return (
    <Row wrap>
      <Button grow small icon="add" label={t('tab.post')} onPress={() => router.push('/jobs/new')} />
      <Button
        grow
        small
        variant="secondary"
        icon={icon}
        label={t(`${shortcut}.title`)}
        onPress={() => router.push(href)}
      />
    </Row>
  );
}

export function OpenJobList(): ReactNode {
  const { t } = useTranslation('jobs');
  const [filters, setFilters] = useState<JobFilters>({});
  const isFiltered = Object.values(filters).some((value) => value != null && value !== '');
  const clear = { label: t('filters.clear'), onPress: () => setFilters({}) };
  return (
    <PagedList
      list={useJobs(filters)}
      header={
        <>
          <RowGroup>
            <LinkRow
              icon="id-card-outline"
              tone="info"
              label={t('tab.seeker')}
              onPress={() => router.push('/seeker')}
            />
          </RowGroup>
          <PostJobAnd shortcut="forMe" />
          <JobFilterBar
            filters={filters}
            onChange={(changes) => setFilters((before) => ({ ...before, ...changes }))}
          />
        </>
      }
      renderItem={(job) => <JobCard job={job} />}
      empty={
        isFiltered ? (
          <Empty
            compact
            icon="search-outline"
            title={t('tab.noMatch')}
            message={t('tab.noMatchDetail')}
            action={clear}
          />
        ) : (
          <Empty compact icon="briefcase-outline" title={t('tab.none')} message={t('tab.noneDetail')} />
        )
      }
    />
  );
}

export function MyJobList(): ReactNode {
  const { t } = useTranslation('jobs');
  return (
    <PagedList
      list={useJobs({ mine: true })}
      header={<PostJobAnd shortcut="interests" />}
      renderItem={(job) => <JobCard job={job} withStatus />}
      empty={<Empty icon="briefcase-outline" title={t('tab.noneMine')} message={t('tab.noneDetail')} />}
    />
  );
}
