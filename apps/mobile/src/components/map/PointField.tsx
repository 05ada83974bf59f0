import type { GeoPoint } from '@community/domain/core';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldShell } from '@/components/form/FieldShell';
import { useField } from '@/hooks/form/useField';
import { type PlaceFieldProps, useFormPlace } from '@/hooks/places/useFormPlace';
import { PointPicker } from './PointPicker';

/** The form's optional point: exact for a hospital or venue, and `rounded` for a home. */
export function PointField<In extends FieldValues, Out>({
  control,
  name = 'geo' as FieldPath<In>,
  rounded,
  ...shell
}: PlaceFieldProps<In, Out> & { rounded?: boolean }): ReactNode {
  const { t } = useTranslation('map');
  const { value, onChange, error } = useField<GeoPoint, In, Out>({ control, name });
  const place = useFormPlace(control);
  const label = shell.label ?? t(rounded ? 'label.rounded' : 'label.exact');
  return (
    <FieldShell optional {...shell} label={label} error={error}>
      <PointPicker {...place} label={label} value={value ?? null} onChange={onChange} rounded={rounded} />
    </FieldShell>
  );
}
