import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const TERMS = [
  { term: 'listed', icon: 'eye-outline', tone: 'info' },
  { term: 'private', icon: 'lock-closed-outline', tone: 'success' },
  { term: 'alerts', icon: 'notifications-outline', tone: 'warning' },
  { term: 'leave', icon: 'exit-outline', tone: 'red' },
] as const;

/** The wording that `CONSENT_VERSION` names. */
export function ConsentTerms(): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <Card>
      {TERMS.map(({ term, icon, tone }) => (
        <Row key={term} top gap="cards">
          <Icon name={icon} size={18} color={tone} />
          <Column grow>
            <Text>{t(`consent.${term}`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
