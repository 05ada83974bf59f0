import type { JobInterest } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useInterestActions } from '@/hooks/jobs/useInterests';
import { JobCard } from './JobCard';

export function InterestCard({ job }: { job: JobInterest }): ReactNode {
  const { t } = useTranslation('jobs');
  const { takeBack, remove } = useInterestActions(job.id);
  const actions = (
    <>
      {job.shared && (
        <Button
          grow
          small
          variant="tinted"
          label={t('interests.takeBack')}
          loading={takeBack.running}
          onPress={() => takeBack.run()}
        />
      )}
      <Button
        grow
        small
        variant="secondary"
        label={t('interests.remove')}
        loading={remove.running}
        onPress={() => remove.run()}
      />
    </>
  );
  return (
    <JobCard job={job} withStatus actions={actions}>
      {job.shared && (
        <Text variant="meta" color="muted">
          {t('interests.shared')}
        </Text>
      )}
    </JobCard>
  );
}
