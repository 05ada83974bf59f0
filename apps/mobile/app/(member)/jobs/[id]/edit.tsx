import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobForm } from '@/components/jobs/JobForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useJob } from '@/hooks/jobs/useJobs';
import { useMe } from '@/hooks/session/useMe';

export default function EditJobScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const me = useMe();
  if (query.data)
    return query.data.ownerId === me.id ? <JobForm job={query.data} /> : <Redirect href={`/jobs/${id}`} />;
  return (
    <Screen title={t('form.edit')} back="/jobs">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
