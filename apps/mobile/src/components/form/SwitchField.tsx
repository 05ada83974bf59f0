import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { type FieldProps, useField } from '@/hooks/form/useField';
import type { Tone } from '@/theme/themes';
import { FieldShell } from './FieldShell';

interface Props<In extends FieldValues, Out> extends FieldProps<In, Out> {
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export function SwitchField<In extends FieldValues, Out>({
  control,
  name,
  hint,
  ...row
}: Props<In, Out>): ReactNode {
  const { value, onChange, error } = useField<boolean, In, Out>({ control, name });
  return (
    <FieldShell error={error}>
      <RowGroup>
        <SwitchRow {...row} detail={hint} value={!!value} onChange={onChange} />
      </RowGroup>
    </FieldShell>
  );
}
