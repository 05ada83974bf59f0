import { isResting } from '@community/domain/donors';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useDonatedToday } from '@/hooks/donor/useDonorActions';
import { useMyDonor } from '@/hooks/donor/useMyDonor';
import { Question } from './Question';

/** For a closed request that she answered. It goes once she is resting. */
export function IDonatedOffer(): ReactNode {
  const { t } = useTranslation('donor');
  const { data: donor } = useMyDonor();
  const donated = useDonatedToday();
  if (!donor || isResting(donor, donor.today)) return null;
  return (
    <Question icon="water-outline" tone="red" title={t('donated.ask')} text={t('donated.askText')}>
      <Button small grow label={t('donated.today')} loading={donated.running} onPress={() => donated.run()} />
      <Button
        small
        grow
        variant="secondary"
        label={t('donated.earlier')}
        onPress={() => router.push('/donor/history')}
      />
    </Question>
  );
}
