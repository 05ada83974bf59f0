import { CANDIDATE_VIEWS, type CandidateView } from '@community/domain/jobs';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobCandidateCard } from '@/components/jobs/JobCandidateCard';
import { PagedList } from '@/components/list/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Empty } from '@/components/ui/States';
import { useJob } from '@/hooks/jobs/useJobs';
import { useJobCandidates } from '@/hooks/jobs/useMatches';

export default function JobCandidatesScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { id, view: linked } = useLocalSearchParams<{ id: string; view?: string }>();
  const [view, setView] = useState<CandidateView>(linked === 'shared' ? linked : 'matching');
  const { data: job } = useJob(id);
  const canInvite = view === 'matching' && job?.status === 'open';
  const views = CANDIDATE_VIEWS.map((value) => ({ value, label: t(`candidates.${value}`) }));
  const none = view === 'matching' ? 'noMatching' : 'noShared';
  return (
    <Screen title={t('candidates.title')} back={`/jobs/${id}`} scroll={false}>
      <PagedList
        list={useJobCandidates(id, view)}
        header={<Segments label={t('tab.views')} options={views} value={view} onChange={setView} />}
        renderItem={(candidate) => (
          <JobCandidateCard jobId={id} candidate={candidate} canInvite={canInvite} />
        )}
        empty={
          <Empty
            icon="people-outline"
            title={t(`candidates.${none}`)}
            message={t(`candidates.${none}Detail`)}
          />
        }
      />
    </Screen>
  );
}
