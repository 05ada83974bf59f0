import type { EventSummary } from '@community/domain/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/photos/Photo';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { dateTimeText } from '@/config/format';
import { clocksDiffer, KIND_ICONS, zoneCity } from './wording';

const COVER_SIZE = 44;

export function EventCard({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('events');
  const start = dateTimeText(event.startAt, event.timeZone);
  return (
    <ListCard
      title={event.title}
      subtitle={`${event.venue}, ${event.city}`}
      icon={KIND_ICONS[event.kind]}
      leading={event.coverUrl ? <Photo thumbnail url={event.coverUrl} size={COVER_SIZE} /> : undefined}
      trailing={<Standing event={event} />}
      footer={
        <Text variant="meta" color="muted">
          {t(`kind.${event.kind}`)} · {t('goingCount', { count: event.goingCount })}
        </Text>
      }
      onPress={() => router.push(`/events/${event.id}`)}
    >
      <Row>
        <Icon name="time-outline" size={16} color="red" />
        <Column grow>
          <Text variant="strong">
            {clocksDiffer(event) ? `${start} · ${t('zoneTime', { zone: zoneCity(event.timeZone) })}` : start}
          </Text>
        </Column>
      </Row>
    </ListCard>
  );
}

function Standing({ event }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('events');
  if (event.hidden) return <Pill tone="warning" label={t('status.hidden')} />;
  if (event.status !== 'scheduled')
    return <Pill tone={event.status === 'past' ? 'neutral' : 'red'} label={t(`status.${event.status}`)} />;
  return event.going && <Pill tone="success" icon="checkmark" label={t('going')} />;
}
