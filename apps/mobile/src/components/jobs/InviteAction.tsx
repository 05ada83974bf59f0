import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { Empty, LoadFailed } from '@/components/ui/States';
import { useJobs } from '@/hooks/jobs/useJobs';
import { useInvite } from '@/hooks/jobs/useMatches';

/** Invites a candidate, through her inbox, to one of the member's open jobs. */
export function InviteAction({ userId, name }: { userId: string; name: string }): ReactNode {
  const { t } = useTranslation('jobs');
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button icon="mail-outline" label={t('invite.button')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={close} title={t('invite.title', { name })} subtitle={t('invite.intro')}>
        <OpenJobs userId={userId} onClose={close} />
      </Sheet>
    </>
  );
}

function OpenJobs({ userId, onClose }: { userId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('jobs');
  const jobs = useJobs({ mine: true, status: 'open' });
  const invite = useInvite(userId, onClose);
  const postJob = (): void => {
    onClose();
    router.push('/jobs/new');
  };
  if (jobs.status === 'failed') return <LoadFailed error={jobs.error} onRetry={() => void jobs.refresh()} />;
  if (jobs.status !== 'ready') return <CardSkeletons count={1} />;
  if (jobs.items.length === 0) {
    return (
      <Empty
        compact
        icon="briefcase-outline"
        title={t('invite.noJobs')}
        action={{ label: t('tab.post'), onPress: postJob }}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {jobs.items.map(({ id, title, company }) => (
          <LinkRow
            key={id}
            icon="briefcase-outline"
            label={title}
            detail={company}
            onPress={() => invite.run(id)}
          />
        ))}
      </RowGroup>
      {jobs.more !== 'none' && (
        <Button
          variant="ghost"
          label={t('invite.more')}
          loading={jobs.more === 'loading'}
          onPress={jobs.loadMore}
        />
      )}
    </>
  );
}
