import type { EventSummary } from '@community/domain/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAnswer } from '@/hooks/events/useLiveEvent';

export function GoingToggle({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('events');
  const { run, running } = useAnswer(event.id);
  if (!event.going)
    return <Button icon="checkmark" label={t('going')} loading={running} onPress={() => run(true)} />;
  return (
    <Row>
      <Icon name="checkmark-circle" size={22} color="success" />
      <Column grow>
        <Text variant="button" color="success">
          {t('youAreGoing')}
        </Text>
      </Column>
      <Button variant="secondary" label={t('notGoing')} loading={running} onPress={() => run(false)} />
    </Row>
  );
}
