import { wallClockIn } from '@community/domain/core';
import { type EventDetail, eventFormSchema, type EventFormSchema } from '@community/domain/events';
import { router } from 'expo-router';
import type { z } from 'zod';
import { changeEvent, postEvent } from '@/api/events';
import { type SavedForm, useSavedForm } from '@/hooks/form/useSavedForm';
import { useMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';

type Typed = z.input<EventFormSchema>;

/** The contact starts empty: every member can read it, so a private number is never filled in. */
const BLANK = {
  title: '',
  kind: 'adda',
  startAt: '',
  endAt: '',
  venue: '',
  geo: null,
  details: '',
  contactInfo: '',
  coverUrl: null,
} as const;

function typedFrom(event: EventDetail): Typed {
  const { title, kind, timeZone, venue, city, country, geo, details, contactInfo, coverUrl } = event;
  return {
    ...{ title, kind, timeZone, venue, city, country, geo, details, contactInfo, coverUrl },
    startAt: wallClockIn(timeZone, new Date(event.startAt)),
    endAt: wallClockIn(timeZone, new Date(event.endAt)),
  };
}

/** Edits the given event, or creates one. */
export function useEventForm(event?: EventDetail): SavedForm<EventFormSchema> {
  const { city, country, timeZone } = useMe();
  return useSavedForm({
    schema: eventFormSchema(() => new Date(), event?.startAt),
    defaults: event ? typedFrom(event) : { ...BLANK, city, country, timeZone },
    draftKey: event ? `event:${event.id}` : 'event',
    save: (values, { idempotencyKey, changed }) =>
      event ? changeEvent(event.id, changed) : postEvent(values, idempotencyKey),
    invalidate: ['events'],
    onSaved: ({ id }) => (event ? goBack(`/events/${id}`) : router.replace(`/events/${id}`)),
  });
}
