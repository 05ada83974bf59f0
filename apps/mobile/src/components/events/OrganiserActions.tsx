import type { EventSummary } from '@community/domain/events';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Layout';
import { type Ending, useEnding } from '@/hooks/events/useEnding';
import { goBack } from '@/platform/go-back';

/** A scheduled event can be edited or cancelled. One that is over or cancelled can be deleted. */
export function OrganiserActions({ event: { id, status } }: { event: EventSummary }): ReactNode {
  const { t } = useTranslation('events');
  const [asking, setAsking] = useState<Ending | null>(null);
  const offered = status === 'scheduled' ? 'cancel' : 'erase';
  const step = asking ?? offered;
  const ending = useEnding(id, step, () => (step === 'cancel' ? setAsking(null) : goBack('/events')));
  return (
    <Column>
      {status === 'scheduled' && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('edit')}
          onPress={() => router.push(`/events/${id}/edit`)}
        />
      )}
      <Button variant="ghost" label={t(`${offered}.action`)} onPress={() => setAsking(offered)} />
      <ConfirmSheet
        open={asking !== null}
        onClose={() => setAsking(null)}
        title={t(`${step}.question`)}
        message={t(`${step}.detail`)}
        confirmLabel={t(`${step}.action`)}
        cancelLabel={t('keep')}
        loading={ending.running}
        error={ending.refusal?.message}
        onConfirm={() => ending.run()}
      />
    </Column>
  );
}
