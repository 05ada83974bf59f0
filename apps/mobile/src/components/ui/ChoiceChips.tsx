import type { ReactNode } from 'react';
import { Chip, ChipRow, type Option } from './Chip';

export interface ChoiceProps<V> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: V) => void;
}

/** One choice among chips. */
export function ChoiceChips<V>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<V> & { scroll?: boolean }): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
