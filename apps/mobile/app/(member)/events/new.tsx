import type { ReactNode } from 'react';
import { EventForm } from '@/components/events/EventForm';

export default function NewEventScreen(): ReactNode {
  return <EventForm />;
}
