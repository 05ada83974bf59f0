import type { AlertKind, InboxAlert } from '@community/domain/alerts';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/themes';

interface Subject {
  link(id: string): string;
  /** The first word of each query key that news of this subject makes stale. */
  queries: string[];
}

const SUBJECTS = {
  request: { link: (id) => `/requests/${id}`, queries: ['requests', 'donor'] },
  donor: { link: () => '/donor', queries: ['donor'] },
  job: { link: (id) => `/jobs/${id}`, queries: ['jobs', 'seekers'] },
  event: { link: (id) => `/events/${id}`, queries: ['events'] },
  listing: { link: (id) => `/listings/${id}`, queries: ['listings'] },
  user: { link: () => '/profile', queries: ['me', 'users'] },
} satisfies Record<string, Subject>;

interface AlertLook {
  icon: IconName;
  tone: Tone;
  /** A report's alert names its own subject. */
  subject?: keyof typeof SUBJECTS;
  /** The screen to open, where that is not the subject's. */
  link?: Subject['link'];
}

export const ALERT_LOOKS: Record<AlertKind, AlertLook> = {
  'request:new': { icon: 'water', tone: 'red', subject: 'request' },
  'request:ask': { icon: 'hand-left', tone: 'red', subject: 'request' },
  'request:response': { icon: 'heart', tone: 'success', subject: 'request' },
  'request:withdrawn': { icon: 'heart-dislike-outline', tone: 'warning', subject: 'request' },
  'request:changed': { icon: 'create-outline', tone: 'warning', subject: 'request' },
  'request:unsuitable': { icon: 'close-circle-outline', tone: 'warning', subject: 'request' },
  'request:closed': { icon: 'checkmark-done', tone: 'neutral', subject: 'request' },
  'donor:ready': { icon: 'sunny-outline', tone: 'success', subject: 'donor' },
  'donor:confirm': { icon: 'help-circle-outline', tone: 'info', subject: 'donor' },
  'job:invite': { icon: 'mail-open-outline', tone: 'info', subject: 'job' },
  'job:interest': {
    icon: 'briefcase-outline',
    tone: 'info',
    subject: 'job',
    link: (id) => `/jobs/${id}/candidates?view=shared`,
  },
  'event:changed': { icon: 'calendar-outline', tone: 'warning', subject: 'event' },
  'event:cancelled': { icon: 'calendar-clear-outline', tone: 'red', subject: 'event' },
  'report:hidden': { icon: 'eye-off-outline', tone: 'warning' },
  'report:restored': { icon: 'eye-outline', tone: 'success' },
  // A removed post has no screen.
  'report:removed': { icon: 'trash-outline', tone: 'red', link: () => '/legal/terms' },
};

export function subjectOf({ kind, details }: InboxAlert): Subject {
  return SUBJECTS[ALERT_LOOKS[kind].subject ?? details.targetType ?? 'user'];
}

/** The screen that an alert opens. */
export function linkOf(alert: InboxAlert): string {
  const { link = subjectOf(alert).link } = ALERT_LOOKS[alert.kind];
  return link(alert.targetId);
}
