import type { GeoPoint } from '@community/domain/core';
import { donorFilters, type DonorFilters } from '@community/domain/finder';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PickOnMapButton } from '@/components/map/PickOnMapButton';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import type { DonorSearch } from '@/hooks/finder/useDonorSearch';
import { useFilterForm } from '@/hooks/finder/useFilterForm';
import { isSameTown } from '@/hooks/finder/useSearchPlace';
import { useLocationAccess } from '@/hooks/session/useLocationAccess';
import { useMe } from '@/hooks/session/useMe';

const cityChoice = donorFilters.pick({ city: true, country: true });
const NO_PLACE = { city: null, country: null, lat: null, lng: null };

type Props = Pick<DonorSearch, 'place' | 'change'> & { onClose: () => void };

/** Near me (only with the permission), a city, or a pin such as the hospital. */
export function PlaceSheet({ place, change, onClose }: Props): ReactNode {
  const { t } = useTranslation('finder');
  const me = useMe();
  const location = useLocationAccess();
  const form = useFilterForm(cityChoice, {
    city: place.filters.city ?? '',
    country: place.filters.country ?? me.country,
  });
  const [city, country] = useWatch({ control: form.control, name: ['city', 'country'] });
  const [pin, setPin] = useState<GeoPoint | null>(null);
  const searchIn = (where: DonorFilters): void => {
    change({ ...NO_PLACE, ...where });
    onClose();
  };
  const search = (point: GeoPoint | null): void =>
    void form.handleSubmit((typed) => searchIn({ ...typed, ...point }))();
  /** The city in the box may be left from an earlier search, or be her own. So she confirms it, unless the pin is known to lie there. */
  const placePin = (point: GeoPoint): void => {
    const middle = city === me.city ? me.geo : city === place.filters.city && place.centre;
    if (city && middle && isSameTown(middle, point)) return search(point);
    if (middle) form.setValue('city', '');
    setPin(point);
  };
  const nearMe = async (): Promise<void> => {
    if (await location.ask()) searchIn({});
  };
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('place.title')}
      footer={<Button label={t('place.searchCity')} onPress={() => search(pin)} />}
    >
      <FormProvider {...form}>
        <Row wrap>
          {(location.status === 'granted' || location.status === 'undetermined') && (
            <Button
              small
              variant="tinted"
              icon="navigate-outline"
              label={t(location.status === 'granted' ? 'place.nearMe' : 'place.allow')}
              onPress={nearMe}
              style={styles.choice}
            />
          )}
          <PickOnMapButton
            title={t('place.mapTitle')}
            start={pin ?? place.centre}
            country={country ?? me.country}
            rounded={false}
            onConfirm={placePin}
            style={styles.choice}
          />
        </Row>
        {pin && (
          <Note alert icon="pin-outline">
            {t('place.pinCity')}
          </Note>
        )}
        <CountryField control={form.control} />
        <CityField control={form.control} hint={t(pin ? 'place.pinCityHint' : 'place.cityHint')} />
      </FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
