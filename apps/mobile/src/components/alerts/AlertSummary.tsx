import type { InboxAlert } from '@community/domain/alerts';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ALERT_LOOKS } from '@/constants/alerts';
import { useAlertWords } from '@/hooks/alerts/useAlertWords';

/** An alert's icon and words, as the banner and the inbox both show them. Children go under the words. */
export function AlertSummary({ alert, children }: { alert: InboxAlert; children?: ReactNode }): ReactNode {
  const { icon, tone } = ALERT_LOOKS[alert.kind];
  const { title, detail } = useAlertWords(alert);
  return (
    <Row top gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column grow gap="xs">
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="meta" color="muted" numberOfLines={3}>
            {detail}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}
