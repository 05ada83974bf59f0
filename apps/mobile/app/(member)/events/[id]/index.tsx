import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventFacts } from '@/components/events/EventFacts';
import { GoingToggle } from '@/components/events/GoingToggle';
import { OrganiserActions } from '@/components/events/OrganiserActions';
import { KIND_ICONS } from '@/components/events/wording';
import { Photo } from '@/components/photos/Photo';
import { WithPost } from '@/components/posts/WithPost';
import { ReportAction } from '@/components/trust/ReportAction';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { dateTimeText } from '@/config/format';
import { serverUrl } from '@/config/server';
import { type KeptEvent, useLiveEvent } from '@/hooks/events/useLiveEvent';
import { useMe } from '@/hooks/session/useMe';
import { share } from '@/platform/share';

export default function EventScreen(): ReactNode {
  const { t } = useTranslation('events');
  const query = useLiveEvent(useLocalSearchParams<{ id: string }>().id);
  const retry = query.error ? () => void query.refetch() : undefined;
  return (
    <WithPost query={query} title={t('one')} back="/events">
      {(event) => <Details event={event} onRetry={retry} />}
    </WithPost>
  );
}

function Details({ event, onRetry }: { event: KeptEvent; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation('events');
  const mine = useMe().id === event.ownerId;
  const message = `${event.title}\n${dateTimeText(event.startAt, event.timeZone)}\n${event.venue}, ${event.city}`;
  const actions = (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('share')}
        onPress={() => void share({ message, url: serverUrl(`/events/${event.id}`) })}
      />
      {!mine && <ReportAction targetType="event" targetId={event.id} />}
    </>
  );
  return (
    <Screen
      title={t('one')}
      back="/events"
      actions={actions}
      footer={event.status === 'scheduled' ? <GoingToggle event={event} /> : undefined}
    >
      <OfflineBanner onRetry={onRetry} />
      {event.hidden && <Note tone="warning">{t('notice.hidden')}</Note>}
      {event.status !== 'scheduled' && (
        <Note tone={event.status === 'past' ? 'neutral' : 'red'}>{t(`notice.${event.status}`)}</Note>
      )}
      {!!event.coverUrl && <Photo url={event.coverUrl} label={t('form.cover')} aspectRatio={16 / 9} />}
      <Text variant="title">{event.title}</Text>
      <Row wrap>
        <Pill tone="red" icon={KIND_ICONS[event.kind]} label={t(`kind.${event.kind}`)} />
        <Pill tone="success" icon="people" label={t('goingCount', { count: event.goingCount })} />
      </Row>
      <EventFacts event={event} />
      <Section title={t('form.details')}>
        <Text variant="large" selectable>
          {event.details}
        </Text>
      </Section>
      {mine && <OrganiserActions event={event} />}
    </Screen>
  );
}
