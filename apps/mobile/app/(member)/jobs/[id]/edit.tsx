import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobForm } from '@/components/jobs/JobForm';
import { EditPost } from '@/components/posts/EditPost';
import { isWholeJob, useJob } from '@/hooks/jobs/useJobs';

export default function EditJobScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditPost query={useJob(id)} isWhole={isWholeJob} title={t('form.edit')} back={`/jobs/${id}`}>
      {(job) => <JobForm job={job} />}
    </EditPost>
  );
}
