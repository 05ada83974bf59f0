import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useChangeDonor, useConfirmDonor } from '@/hooks/donor/useDonorActions';
import { Question } from './Question';

export function StillAvailable(): ReactNode {
  const { t } = useTranslation('donor');
  const [confirm, change] = [useConfirmDonor(), useChangeDonor()];
  return (
    <Question icon="time-outline" tone="warning" title={t('confirm.title')} text={t('confirm.text')}>
      <Button
        small
        grow
        variant="success"
        label={t('confirm.yes')}
        loading={confirm.running}
        onPress={() => confirm.run()}
      />
      <Button
        small
        grow
        variant="secondary"
        label={t('confirm.no')}
        loading={change.running}
        onPress={() => change.run({ available: false })}
      />
    </Question>
  );
}
