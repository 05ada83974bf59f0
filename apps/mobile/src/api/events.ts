import type { Page } from '@community/domain/core';
import type {
  EventChanges,
  EventDetail,
  EventInput,
  EventSummary,
  EventView,
  RsvpReceipt,
} from '@community/domain/events';
import { api } from './client';

export const listEvents = (view: EventView, cursor?: string): Promise<Page<EventSummary>> =>
  api.get('/events', { params: { view, cursor } });
export const fetchEvent = (id: string): Promise<EventDetail> => api.get(`/events/${encodeURIComponent(id)}`);
export const postEvent = (values: EventInput, idempotencyKey: string): Promise<EventDetail> =>
  api.post('/events', values, { idempotencyKey });
export const changeEvent = (id: string, changes: EventChanges): Promise<EventDetail> =>
  api.patch(`/events/${id}`, changes);
export const eraseEvent = (id: string): Promise<void> => api.delete(`/events/${id}`);
export const answerEvent = (id: string, going: boolean): Promise<RsvpReceipt> =>
  api.post(`/events/${id}/rsvp`, { going });
