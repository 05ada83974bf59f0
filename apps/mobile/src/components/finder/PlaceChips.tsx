import { countryName } from '@community/domain/places';
import { RADII_KM } from '@community/domain/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useLanguage } from '@/config/i18n';
import type { DonorSearch } from '@/hooks/finder/useDonorSearch';
import { PlaceSheet } from './PlaceSheet';

const ICONS = { nearMe: 'navigate', point: 'pin', city: 'business', country: 'globe' } as const;

/** Where the search looks, and how far. */
export function PlaceChips({ place, change }: DonorSearch): ReactNode {
  const { t } = useTranslation('finder');
  const { language } = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const { city, country, radiusKm } = place.filters;
  const label = t(`place.${place.kind}`, { city, country: country && countryName(country, language) });
  return (
    <>
      <ChipRow scroll>
        <Chip
          role="button"
          selected
          icon={ICONS[place.kind]}
          label={label}
          onPress={() => setChoosing(true)}
        />
        {place.centre ? (
          <ChipRow role="radiogroup" aria-label={t('place.radius')}>
            {RADII_KM.map((km) => (
              <Chip
                key={km}
                role="radio"
                label={t('place.km', { km })}
                selected={km === radiusKm}
                onPress={() => change({ radiusKm: km })}
              />
            ))}
          </ChipRow>
        ) : (
          <Chip icon="map-outline" label={t('place.change')} onPress={() => setChoosing(true)} />
        )}
      </ChipRow>
      {choosing && <PlaceSheet place={place} change={change} onClose={() => setChoosing(false)} />}
    </>
  );
}
