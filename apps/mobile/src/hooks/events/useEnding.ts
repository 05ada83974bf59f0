import { useTranslation } from 'react-i18next';
import { changeEvent, eraseEvent } from '@/api/events';
import { type ActionState, useAction } from '@/hooks/form/useAction';

export type Ending = 'cancel' | 'erase';

/** Cancels or deletes the member's own event. */
export function useEnding(id: string, step: Ending, onDone: () => void): ActionState {
  const { t } = useTranslation('events');
  return useAction<void, unknown>({
    perform: () => (step === 'cancel' ? changeEvent(id, { status: 'cancelled' }) : eraseEvent(id)),
    invalidate: ['events'],
    inline: true,
    success: t(`${step}.done`),
    onDone,
  });
}
