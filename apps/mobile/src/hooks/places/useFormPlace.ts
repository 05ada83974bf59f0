import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import type { FieldProps } from '@/hooks/form/useField';

/** A place field knows its usual name and label. */
export type PlaceFieldProps<In extends FieldValues, Out> = Partial<FieldProps<In, Out>>;

/** The `country` and `city` of the form around a field, where the form has them. */
export function useFormPlace<In extends FieldValues, Out>(
  control?: Control<In, unknown, Out>,
): { country?: string | null; city?: string | null } {
  const [country, city] = useWatch({ control: control as Control | undefined, name: ['country', 'city'] });
  return { country, city };
}
