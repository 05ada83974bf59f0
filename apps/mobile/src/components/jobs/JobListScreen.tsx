import type { JobSummary } from '@community/domain/jobs';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';

type Props<Job extends JobSummary> = Pick<ComponentProps<typeof PagedList<Job>>, 'list' | 'renderItem'> & {
  name: 'forMe' | 'interests';
  empty: Pick<ComponentProps<typeof Empty>, 'icon' | 'action'>;
};

/** A screen that is one of a seeker's own lists of jobs. */
export function JobListScreen<Job extends JobSummary>({ name, empty, ...list }: Props<Job>): ReactNode {
  const { t } = useTranslation('jobs');
  return (
    <Screen title={t(`${name}.title`)} back="/jobs" scroll={false}>
      <PagedList
        {...list}
        empty={<Empty {...empty} title={t(`${name}.none`)} message={t(`${name}.noneDetail`)} />}
      />
    </Screen>
  );
}
