import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Option } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { PickerBox } from '@/components/ui/PickerBox';
import { Sheet } from '@/components/ui/Sheet';
import { ClearButton } from './ClearButton';
import { FieldShell, type ShellProps } from './FieldShell';
import { OptionList } from './OptionList';

export interface SelectProps<V> extends ShellProps {
  label: string;
  options: readonly Option<V>[];
  value: V | null | undefined;
  /** Gets null when an optional choice is cleared. */
  onChange: (value: V | null) => void;
  icon?: IconName;
  placeholder?: string;
  /** Replaces the search among the options' labels. */
  search?: (text: string) => readonly Option<V>[];
}

/** One choice from a long list, in a sheet. */
export function Select<V>({
  options,
  value,
  onChange,
  icon,
  placeholder,
  search,
  ...shell
}: SelectProps<V>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { label, error, optional } = shell;
  const chosen = options.find((option) => option.value === value);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const choose = (next: V): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <FieldShell {...shell}>
        <PickerBox
          label={label}
          icon={icon ?? chosen?.icon}
          text={chosen?.label}
          placeholder={placeholder ?? t('choose')}
          invalid={!!error}
          onPress={show}
          trailing={optional && chosen && <ClearButton label={label} onPress={() => onChange(null)} />}
        />
      </FieldShell>
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <OptionList label={label} options={options} search={search} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
