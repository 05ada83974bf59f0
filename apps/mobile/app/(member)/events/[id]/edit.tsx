import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventForm } from '@/components/events/EventForm';
import { EditPost } from '@/components/posts/EditPost';
import { isWholeEvent, useLiveEvent } from '@/hooks/events/useLiveEvent';

export default function EditEventScreen(): ReactNode {
  const { t } = useTranslation('events');
  const { id } = useLocalSearchParams<{ id: string }>();
  const back = `/events/${id}` as const;
  return (
    <EditPost query={useLiveEvent(id)} isWhole={isWholeEvent} title={t('edit')} back={back}>
      {(event) => (event.status === 'scheduled' ? <EventForm event={event} /> : <Redirect href={back} />)}
    </EditPost>
  );
}
