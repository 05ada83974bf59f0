import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/hooks/form/useField';
import { MomentField } from './MomentField';

/** A wall-clock time, as `HH:mm`. */
export function TimeField<In extends FieldValues, Out>(props: FieldProps<In, Out>): ReactNode {
  return <MomentField<In, Out> {...props} mode="time" />;
}
