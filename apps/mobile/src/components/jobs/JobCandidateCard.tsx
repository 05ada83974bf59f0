import type { FittingCandidate } from '@community/domain/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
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
  const { id, displayName, photoUrl, headline, titles, city, invited, fit } = candidate;
  const invite = useInvite(id);
  return (
    <ListCard
      title={displayName}
      subtitle={[titles[0] ?? headline, city].filter(Boolean).join(' · ')}
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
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
      onPress={() => router.push(`/seekers/${id}`)}
    >
      <FitPoints fit={fit} forPoster />
    </ListCard>
  );
}
