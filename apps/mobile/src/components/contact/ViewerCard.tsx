import type { ContactView } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockAction } from '@/components/trust/BlockAction';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';

/** A member who revealed my phone or email, with a way to block her. */
export function ViewerCard({ view }: { view: ContactView }): ReactNode {
  const { t } = useTranslation('donor', { keyPrefix: 'views' });
  const { id, displayName, times } = view;
  const facts = [
    view.sawPhone && t('phone'),
    view.sawEmail && t('email'),
    times > 1 && t('times', { n: times }),
    relativeText(view.lastSeenAt),
  ];
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} photoUrl={view.photoUrl} />
        <Column grow gap="xs">
          <Text variant="cardTitle">{displayName}</Text>
          <Text variant="meta" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {view.blocked ? (
          <Tag icon="ban-outline" label={t('blocked')} />
        ) : (
          <BlockAction key={id} userId={id} name={displayName} />
        )}
      </Row>
    </Card>
  );
}
