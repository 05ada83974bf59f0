import type { JobSummary } from '@community/domain/jobs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { WideButton } from '@/components/ui/WideButton';
import { useInterest } from '@/hooks/jobs/useInterests';
import { usePosterActions } from '@/hooks/jobs/usePosterActions';
import { useToday } from '@/hooks/session/useToday';

export function PosterActions({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('jobs');
  const { toggle } = usePosterActions(job);
  const count = useInterest(job.id).data?.count;
  const today = useToday();
  const over = job.status === 'expired' || (job.status === 'closed' && job.expiresAt < today);
  return (
    <>
      {over && <Note tone="info">{t('owner.expired')}</Note>}
      <WideButton
        icon="people-outline"
        label={t('candidates.title')}
        detail={count ? t('candidates.interested', { count }) : t('candidates.intro')}
        onPress={() => router.push(`/jobs/${job.id}/candidates`)}
      />
      <Row wrap>
        <Button
          grow
          small
          variant="secondary"
          label={t('form.edit')}
          onPress={() => router.push(`/jobs/${job.id}/edit`)}
        />
        {!over && (
          <Button
            grow
            small
            variant="secondary"
            label={t(job.status === 'open' ? 'owner.close' : 'owner.reopen')}
            loading={toggle.running}
            onPress={() => toggle.run()}
          />
        )}
      </Row>
    </>
  );
}

export function DeleteJobAction({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation('jobs');
  const { remove } = usePosterActions(job);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label={t('owner.delete')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="trash-outline"
        title={t('owner.delete')}
        message={t('owner.deleteMessage')}
        confirmLabel={t('owner.delete')}
        loading={remove.running}
        onConfirm={() => remove.run()}
      />
    </>
  );
}
