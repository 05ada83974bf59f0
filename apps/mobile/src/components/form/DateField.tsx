import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/hooks/form/useField';
import { MomentField } from './MomentField';

/** A calendar date, as `YYYY-MM-DD`. */
export function DateField<In extends FieldValues, Out>(
  props: FieldProps<In, Out> & { min?: string; max?: string },
): ReactNode {
  return <MomentField<In, Out> {...props} mode="date" />;
}
