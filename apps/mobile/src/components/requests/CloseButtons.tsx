import type { Closing } from '@community/domain/requests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCloseNeed } from '@/hooks/requests/useNeedActions';

/** "Mark fulfilled" and "Cancel request", for a row. Each asks first, since a request cannot be reopened. */
export function CloseButtons({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('requests');
  const [closing, setClosing] = useState<Closing | null>(null);
  const close = useCloseNeed(id, () => setClosing(null));
  const ask = (status: Closing): void => {
    close.reset();
    setClosing(status);
  };
  return (
    <>
      <Button
        small
        grow
        variant="success"
        label={t('close.fulfilled.action')}
        onPress={() => ask('fulfilled')}
      />
      <Button
        small
        grow
        variant="secondary"
        label={t('close.cancelled.action')}
        onPress={() => ask('cancelled')}
      />
      {closing && (
        <ConfirmSheet
          open
          title={t(`close.${closing}.title`)}
          message={t('close.text')}
          confirmLabel={t(`close.${closing}.action`)}
          cancelLabel={t('close.keep')}
          loading={close.running}
          error={close.refusal?.message}
          onConfirm={() => close.run(closing)}
          onClose={() => setClosing(null)}
        />
      )}
    </>
  );
}
