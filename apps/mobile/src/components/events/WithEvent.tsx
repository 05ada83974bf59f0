import type { EventDetail } from '@community/domain/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useLiveEvent } from '@/hooks/events/useLiveEvent';
import { refusalOf } from '@/hooks/form/refusal';

/** Draws a screen from the event in the address, or says why it cannot. */
export function WithEvent({ children }: { children: (event: EventDetail) => ReactNode }): ReactNode {
  const { t } = useTranslation('events');
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useLiveEvent(id);
  const gone = refusalOf(event.error)?.status === 404;
  return event.data && !gone ? (
    children(event.data)
  ) : (
    <Screen title={t('one')} back="/events">
      <QueryState query={event}>{() => null}</QueryState>
    </Screen>
  );
}
