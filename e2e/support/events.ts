import { addDays, instantIn, todayIn } from '@community/domain/core';
import type { EventDetail, EventInput } from '@community/domain/events';
import type { TestMember } from '../../apps/server/testing/server';
import { ok } from './fixtures';

export const dayAhead = (days: number): string => addDays(todayIn('Asia/Dhaka', new Date()), days);

/** An event next week, from six to nine in the evening at its venue. */
export function postEvent(owner: TestMember, fields: Partial<EventInput> = {}): Promise<EventDetail> {
  const at = (time: string): string =>
    instantIn(fields.timeZone ?? 'Asia/Dhaka', `${dayAhead(7)}T${time}`).toISOString();
  return ok(
    owner.post('/events', {
      title: 'Friday adda by the lake',
      kind: 'adda',
      startAt: at('18:00'),
      endAt: at('21:00'),
      venue: 'Lakeside tea stall',
      details: 'Tea, singara and old stories. Newcomers are welcome.',
      contactInfo: 'adda@example.org',
      ...fields,
    }),
  );
}
