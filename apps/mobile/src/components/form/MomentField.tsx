import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { MomentInput, type MomentInputProps } from '@/platform/MomentInput';
import { ClearButton } from './ClearButton';
import { FieldShell } from './FieldShell';

type Props<In extends FieldValues, Out> = FieldProps<In, Out> &
  Pick<MomentInputProps, 'mode' | 'min' | 'max'>;

/** What the date and time fields share. An optional one can be cleared. */
export function MomentField<In extends FieldValues, Out>({
  control,
  name,
  mode,
  min,
  max,
  ...shell
}: Props<In, Out>): ReactNode {
  const { value, onChange, error } = useField<string, In, Out>({ control, name });
  return (
    <FieldShell {...shell} error={error}>
      <MomentInput
        {...{ mode, min, max, onChange }}
        label={shell.label}
        value={value ?? ''}
        invalid={!!error}
        trailing={
          shell.optional && !!value && <ClearButton label={shell.label} onPress={() => onChange('')} />
        }
      />
    </FieldShell>
  );
}
