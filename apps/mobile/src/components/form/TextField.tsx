import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { Input, type InputProps } from './Input';

export type TextFieldProps<In extends FieldValues, Out> = FieldProps<In, Out> &
  Omit<InputProps, 'value' | 'onChangeText'>;

/** Text of any kind. Numbers stay text, and the schema reads them. */
export function TextField<In extends FieldValues, Out>({
  control,
  name,
  ...props
}: TextFieldProps<In, Out>): ReactNode {
  const { value, onChange, onBlur, focusRef, error } = useField<string, In, Out>({ control, name });
  return (
    <Input
      ref={focusRef}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}
