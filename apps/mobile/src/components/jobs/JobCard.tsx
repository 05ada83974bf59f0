import type { JobItem, JobSummary } from '@community/domain/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';
import { useMe } from '@/hooks/session/useMe';
import { JobStatus } from './JobStatus';
import { JobTags } from './JobTags';
import { placeText, salaryText } from './wording';

interface Props {
  job: JobSummary | JobItem;
  /** For lists that also hold closed and expired jobs. */
  withStatus?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export function JobCard({ job, withStatus, actions, children }: Props): ReactNode {
  const { t } = useTranslation('jobs');
  const abroad = job.country === useMe().country ? undefined : job.country;
  const salary = salaryText(t, job);
  return (
    <ListCard
      title={job.title}
      subtitle={`${job.company} · ${placeText(t, job, abroad)}`}
      icon="briefcase-outline"
      tone="info"
      trailing={withStatus && <JobStatus {...job} />}
      figure={salary}
      figureNote={t(`period.${job.salaryPeriod}`)}
      footer={
        !salary && (
          <Text variant="meta" color="muted">
            {relativeText(job.createdAt)}
          </Text>
        )
      }
      actions={actions}
      onPress={() => router.push(`/jobs/${job.id}`)}
    >
      <JobTags {...job} type={job.type === 'jobs' ? job.jobType : job.type} />
      {children}
    </ListCard>
  );
}
