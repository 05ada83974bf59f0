import type { InboxAlert } from '@community/domain/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';
import { useOpenAlert } from '@/hooks/alerts/useUnseen';

import { AlertSummary } from './AlertSummary';

export function AlertCard({ alert, isNew }: { alert: InboxAlert; isNew: boolean }): ReactNode {
  const { t } = useTranslation('alerts');
  const open = useOpenAlert();
  return (
    <Card onPress={() => open(alert)}>
      <AlertSummary alert={alert}>
        <Row spread wrap>
          <Text variant="meta" color="faint">
            {relativeText(alert.createdAt)}
          </Text>
          {isNew && <Pill tone="red" label={t('new')} />}
        </Row>
      </AlertSummary>
    </Card>
  );
}
