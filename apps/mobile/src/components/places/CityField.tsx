import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { SuggestField } from '@/components/form/SuggestField';
import { useCityProps } from '@/hooks/places/useCityProps';
import { type PlaceFieldProps, useFormPlace } from '@/hooks/places/useFormPlace';

/** The form's city: free text, with suggestions from the form's country. */
export function CityField<In extends FieldValues, Out>({
  name = 'city' as FieldPath<In>,
  ...props
}: PlaceFieldProps<In, Out>): ReactNode {
  const { country } = useFormPlace(props.control);
  return <SuggestField {...useCityProps(country)} {...props} name={name} />;
}
