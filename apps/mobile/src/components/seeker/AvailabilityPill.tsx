import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { availabilityText, availabilityToday, type Availability } from './wording';

const TONES = { now: 'success', fromDate: 'info', afterNotice: 'info', notLooking: 'neutral' } as const;

export function AvailabilityPill({ seeker }: { seeker: Availability }): ReactNode {
  return <Pill tone={TONES[availabilityToday(seeker)]} label={availabilityText(seeker)} />;
}
