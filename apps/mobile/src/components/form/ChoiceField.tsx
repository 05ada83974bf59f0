import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow, type Option } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { FieldShell } from './FieldShell';

interface Props<In extends FieldValues, Out> extends FieldProps<In, Out> {
  options: readonly Option<unknown>[];
  multiple?: boolean;
}

/** One choice among chips, or several. */
export function ChoiceField<In extends FieldValues, Out>({
  control,
  name,
  options,
  multiple,
  ...shell
}: Props<In, Out>): ReactNode {
  const { value, onChange, error } = useField<unknown, In, Out>({ control, name });
  const chosen: unknown[] = Array.isArray(value) ? value : [];
  const toggle = (one: unknown): void =>
    onChange(chosen.includes(one) ? chosen.filter((other) => other !== one) : [...chosen, one]);
  const choose = (one: unknown): void => onChange(shell.optional && one === value ? null : one);
  return (
    <FieldShell {...shell} error={error}>
      {multiple ? (
        <ChipRow role="group" aria-label={shell.label}>
          {options.map(({ value: one, label, icon }) => (
            <Chip
              key={String(one)}
              label={label}
              icon={chosen.includes(one) ? 'checkmark' : icon}
              selected={chosen.includes(one)}
              onPress={() => toggle(one)}
            />
          ))}
        </ChipRow>
      ) : (
        <ChoiceChips label={shell.label} options={options} value={value} onChange={choose} />
      )}
    </FieldShell>
  );
}
