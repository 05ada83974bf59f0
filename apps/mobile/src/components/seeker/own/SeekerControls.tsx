import type { OwnSeeker } from '@community/domain/seekers';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LinkRow, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useChangeSeeker, useDeleteSeeker } from '@/hooks/seeker/useMySeeker';

export function VisibilityRows({ seeker }: { seeker: OwnSeeker }): ReactNode {
  const { t } = useTranslation('seeker');
  const change = useChangeSeeker();
  return (
    <RowGroup>
      <SwitchRow
        icon={seeker.visible ? 'eye-outline' : 'eye-off-outline'}
        tone={seeker.visible ? 'success' : 'neutral'}
        label={t('visibility.label')}
        detail={t('visibility.detail')}
        value={seeker.visible}
        disabled={change.running}
        onChange={(visible) => change.run({ visible })}
      />
      <LinkRow
        icon="glasses-outline"
        label={t('preview.title')}
        onPress={() => router.push(`/seekers/${seeker.userId}`)}
      />
      <LinkRow icon="key-outline" label={t('shares.title')} onPress={() => router.push('/seeker/shares')} />
    </RowGroup>
  );
}

export function JobRows(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <RowGroup>
      <LinkRow
        icon="star-outline"
        tone="red"
        label={t('go.forMe')}
        onPress={() => router.push('/jobs/for-me')}
      />
      <LinkRow
        icon="bookmark-outline"
        tone="red"
        label={t('go.interests')}
        onPress={() => router.push('/jobs/interests')}
      />
      <LinkRow
        icon="document-text-outline"
        tone="red"
        label={t('go.resume')}
        onPress={() => router.push('/seeker/resume')}
      />
    </RowGroup>
  );
}

export function DeleteSeekerButton(): ReactNode {
  const { t } = useTranslation(['seeker', 'common']);
  const [asking, setAsking] = useState(false);
  const remove = useDeleteSeeker();
  return (
    <>
      <Button
        variant="ghost"
        icon="trash-outline"
        label={t('remove.title')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        icon="trash-outline"
        title={t('remove.title')}
        message={t('remove.text')}
        confirmLabel={t('common:delete')}
        loading={remove.running}
        onConfirm={() => remove.run()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
