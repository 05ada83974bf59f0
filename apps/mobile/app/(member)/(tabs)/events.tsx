import { EVENT_VIEWS, type EventView } from '@community/domain/events';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '@/components/events/EventCard';
import { PagedList } from '@/components/list/PagedList';
import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Empty } from '@/components/ui/States';
import { useUpcomingEvents } from '@/hooks/events/useUpcomingEvents';

export default function EventsTab(): ReactNode {
  const { t } = useTranslation('events');
  const [view, setView] = useState<EventView>('upcoming');
  const list = useUpcomingEvents(view);
  const views = EVENT_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }));
  return (
    <Screen tab header={<TabHeader title={t('title')} />} scroll={false}>
      <PagedList
        list={list}
        header={
          <>
            <Button icon="add" label={t('create')} onPress={() => router.push('/events/new')} />
            <Segments label={t('views')} options={views} value={view} onChange={setView} />
          </>
        }
        renderItem={(event) => <EventCard event={event} />}
        empty={<Empty icon="calendar-outline" title={t(`none.${view}`)} message={t(`noneDetail.${view}`)} />}
      />
    </Screen>
  );
}
