import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { availabilityText } from './wording';

const TONES = { now: 'success', fromDate: 'info', afterNotice: 'info', notLooking: 'neutral' } as const;

export function AvailabilityPill({ seeker }: { seeker: Parameters<typeof availabilityText>[0] }): ReactNode {
  return <Pill tone={TONES[seeker.availability]} label={availabilityText(seeker)} />;
}
