import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { listErrors } from './form-errors';

export interface FieldProps<In extends FieldValues, Out> {
  /** Taken from the frame when left out. Passing it has the name type-checked. */
  control?: Control<In, unknown, Out>;
  name: NoInfer<FieldPath<In>>;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface Field<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  /** For the control that takes the focus when the field is wrong. */
  focusRef: (control: unknown) => void;
  /** The field's first problem, or that of a part of it. */
  error: string | undefined;
}

/** Binds a field that holds a `Value` to its form. */
export function useField<Value, In extends FieldValues, Out>({
  control,
  name,
}: Pick<FieldProps<In, Out>, 'control' | 'name'>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: focusRef } = field;
  return { value, onChange, onBlur, focusRef, error: listErrors(fieldState.error)[0]?.message };
}
