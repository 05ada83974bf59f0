import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportContact } from '@/components/trust/SupportContact';
import { Note } from '@/components/ui/Note';
import { QueryState } from '@/components/ui/QueryState';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStage } from '@/hooks/session/useStage';
import { useSite } from '@/hooks/trust/useSite';

export default function SupportScreen(): ReactNode {
  const { t } = useTranslation('trust');
  const signedOut = useStage() === 'signedOut';
  return (
    <Screen title={t('legal.support')}>
      <Note tone="red">{t('legal.emergency')}</Note>
      <Text variant="large" color="muted">
        {t('legal.supportFor')}
      </Text>
      <QueryState query={useSite()} skeleton={<Skeleton height={58} />}>
        {(site) => <SupportContact contact={site.supportContact} />}
      </QueryState>
      <RowGroup>
        <LinkRow
          icon="trash-outline"
          tone="red"
          label={t('deletion.title')}
          detail={signedOut ? t('legal.deleteDetail') : undefined}
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
    </Screen>
  );
}
