import { router } from 'expo-router';
import { Fragment, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '@/components/events/EventCard';
import { JobCard } from '@/components/jobs/JobCard';
import { NeedCard } from '@/components/requests/NeedCard';
import { RecoveryOffer } from '@/components/trust/RecoveryOffer';
import { Note } from '@/components/ui/Note';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Section } from '@/components/ui/Section';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { useUpcomingEvents } from '@/hooks/events/useUpcomingEvents';
import { useNewJobs } from '@/hooks/jobs/useNewJobs';
import type { PagedListState } from '@/hooks/list/usePagedList';
import { useRecentRequests } from '@/hooks/requests/useRecentRequests';
import { useMe } from '@/hooks/session/useMe';

const SHOWN = 3;
const SECTIONS = {
  requests: { icon: 'water-outline', tab: '/blood' },
  events: { icon: 'calendar-outline', tab: '/events' },
  jobs: { icon: 'briefcase-outline', tab: '/jobs' },
} as const;

/** What Home shows until the member searches. */
export function HomeSections(): ReactNode {
  const [events, jobs] = [useUpcomingEvents(), useNewJobs()];
  // The lower sections wait until Home is on the screen.
  const drawn = useDeferredValue(true, false);
  return (
    <>
      <OfflineBanner />
      <Preview
        name="requests"
        list={useRecentRequests()}
        card={(request) => <NeedCard request={request} />}
      />
      {drawn && (
        <>
          <Preview name="events" list={events} card={(event) => <EventCard event={event} />} />
          <Preview name="jobs" list={jobs} card={(job) => <JobCard job={job} />} />
          <RecoveryOffer />
        </>
      )}
    </>
  );
}

interface Props<T> {
  name: keyof typeof SECTIONS;
  list: PagedListState<T, unknown>;
  card: (item: T) => ReactNode;
}

function Preview<T extends { id: string }>({ name, list, card }: Props<T>): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { city } = useMe();
  const { icon, tab } = SECTIONS[name];
  return (
    <Section
      title={t(`home.${name}`, { city })}
      action={{ label: t('common:seeAll'), onPress: () => router.navigate(tab) }}
    >
      {list.status === 'loading' && <CardSkeletons count={1} />}
      {list.status === 'failed' && (
        <Note tone="warning" action={{ label: t('common:retry'), onPress: () => void list.refresh() }}>
          {t('common:loadFailed')}
        </Note>
      )}
      {list.status === 'ready' && list.items.length === 0 && (
        <Note tone="neutral" icon={icon}>
          {t(`empty.${name}`)}
        </Note>
      )}
      {list.items.slice(0, SHOWN).map((item) => (
        <Fragment key={item.id}>{card(item)}</Fragment>
      ))}
    </Section>
  );
}
