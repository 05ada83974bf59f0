import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { PointField } from '@/components/map/PointField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { useMe } from '@/hooks/session/useMe';

export function PlaceFields(): ReactNode {
  const { t } = useTranslation('donor');
  const { locationEnabled } = useMe();
  return (
    <>
      <CountryField />
      <CityField />
      <TextField
        optional
        name="area"
        icon="home-outline"
        label={t('field.area')}
        hint={t('field.areaHint')}
      />
      {locationEnabled && <PointField rounded />}
    </>
  );
}

/** Shown only to a member whose invitation named an institute. */
export function InstituteFields(): ReactNode {
  const { t } = useTranslation('donor');
  const { getValues } = useFormContext();
  const [invited] = useState(() => Boolean(getValues('institute')));
  if (!invited) return null;
  return (
    <>
      <TextField
        optional
        name="institute"
        icon="school-outline"
        label={t('field.institute')}
        hint={t('field.instituteHint')}
      />
      <TextField
        optional
        name="batchYear"
        icon="calendar-outline"
        keypad="number"
        label={t('field.batchYear')}
      />
    </>
  );
}
