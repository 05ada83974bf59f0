import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { Select, type SelectProps } from './Select';

type Props<In extends FieldValues, Out, V> = FieldProps<In, Out> & Omit<SelectProps<V>, 'value' | 'onChange'>;

export function SelectField<In extends FieldValues, Out, V>({
  control,
  name,
  ...props
}: Props<In, Out, V>): ReactNode {
  const { value, onChange, error } = useField<V, In, Out>({ control, name });
  return <Select {...props} value={value} onChange={onChange} error={error} />;
}
