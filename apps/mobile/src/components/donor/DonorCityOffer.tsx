import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useCityOffer } from '@/hooks/donor/useCityOffer';
import { Question } from './Question';

/** Offers to move her donor record after her profile's city has changed. Otherwise it draws nothing. */
export function DonorCityOffer(): ReactNode {
  const { t } = useTranslation('donor');
  const offer = useCityOffer();
  if (!offer) return null;
  const text = [t('move.text', { city: offer.from }), offer.clearsPoint && t('move.point')];
  return (
    <Question
      icon="location-outline"
      tone="info"
      title={t('move.title', { city: offer.to })}
      text={text.filter(Boolean).join(' ')}
    >
      <Button
        small
        grow
        variant="tinted"
        label={t('move.yes')}
        loading={offer.saving}
        onPress={offer.accept}
      />
      <Button small grow variant="secondary" label={t('move.no')} onPress={offer.decline} />
    </Question>
  );
}
