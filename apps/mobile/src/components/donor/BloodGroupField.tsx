import type { BloodGroup } from '@community/domain/blood';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldShell } from '@/components/form/FieldShell';
import { useField, type FieldProps } from '@/hooks/form/useField';
import { BloodGroupGrid } from './BloodGroupGrid';

export function BloodGroupField<In extends FieldValues, Out>({
  control,
  name,
  ...shell
}: FieldProps<In, Out>): ReactNode {
  const { value, onChange, error } = useField<BloodGroup, In, Out>({ control, name });
  return (
    <FieldShell {...shell} error={error}>
      <BloodGroupGrid label={shell.label} value={value} onChange={onChange} />
    </FieldShell>
  );
}
