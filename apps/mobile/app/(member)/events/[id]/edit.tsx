import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { EventForm } from '@/components/events/EventForm';
import { WithEvent } from '@/components/events/WithEvent';
import { useMe } from '@/hooks/session/useMe';

export default function EditEventScreen(): ReactNode {
  const me = useMe();
  return (
    <WithEvent>
      {(event) =>
        event.ownerId === me.id && event.status === 'scheduled' ? (
          <EventForm event={event} />
        ) : (
          <Redirect href={`/events/${event.id}`} />
        )
      }
    </WithEvent>
  );
}
