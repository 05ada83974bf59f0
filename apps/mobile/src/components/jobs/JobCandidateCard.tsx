import type { FittingCandidate } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateCard } from '@/components/seeker/CandidateCard';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { useInvite } from '@/hooks/jobs/useMatches';
import { FitPoints } from './FitPoints';

interface Props {
  jobId: string;
  candidate: FittingCandidate;
  canInvite: boolean;
}

export function JobCandidateCard({ jobId, candidate, canInvite }: Props): ReactNode {
  const { t } = useTranslation('jobs');
  const { id, invited, fit } = candidate;
  const invite = useInvite(id);
  return (
    <CandidateCard
      candidate={candidate}
      trailing={invited && <Pill label={t('invite.done')} tone="info" />}
      actions={
        canInvite &&
        !invited && (
          <Button
            grow
            small
            variant="tinted"
            icon="mail-outline"
            label={t('invite.short')}
            loading={invite.running}
            onPress={() => invite.run(jobId)}
          />
        )
      }
    >
      <FitPoints fit={fit} forPoster />
    </CandidateCard>
  );
}
