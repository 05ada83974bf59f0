import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRecoveryOffer } from '@/hooks/trust/useAccount';

/** Offers recovery codes on Home until the member has some or dismisses it. */
export function RecoveryOffer(): ReactNode {
  const { t } = useTranslation('trust');
  const { offered, dismiss } = useRecoveryOffer();
  if (!offered) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="key-outline" tone="info" />
        <Column gap="xs" grow>
          <Text variant="cardTitle">{t('recovery.offerTitle')}</Text>
          <Text variant="meta" color="muted">
            {t('recovery.offer')}
          </Text>
        </Column>
        <IconButton plain icon="close" label={t('recovery.offerDismiss')} onPress={dismiss} />
      </Row>
      <Button
        small
        variant="secondary"
        label={t('recovery.offerAccept')}
        onPress={() => router.push('/settings/recovery')}
      />
    </Card>
  );
}
