import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useField } from '@/hooks/form/useField';
import type { PlaceFieldProps } from '@/hooks/places/useFormPlace';
import { CountrySelect } from './CountrySelect';

export function CountryField<In extends FieldValues, Out>({
  control,
  name = 'country' as FieldPath<In>,
  ...shell
}: PlaceFieldProps<In, Out>): ReactNode {
  const { value, onChange, error } = useField<string, In, Out>({ control, name });
  return <CountrySelect {...shell} value={value} onChange={onChange} error={error} />;
}
