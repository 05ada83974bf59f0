import { type ReactNode, useId } from 'react';
import type { TextInputProps } from 'react-native';
import { TextBox, type TextBoxProps } from '@/components/ui/TextBox';
import { FieldShell, type ShellProps } from './FieldShell';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const KEYPADS = {
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  url: { inputMode: 'url', ...VERBATIM },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends Omit<TextBoxProps, 'invalid'>, Omit<ShellProps, 'label'> {
  keypad?: keyof typeof KEYPADS;
}

/** A labelled text box. Children go between the box and its error. */
export function Input({ label, hint, error, optional, keypad, children, ...props }: InputProps): ReactNode {
  const noteId = useId();
  return (
    <FieldShell label={label} hint={hint} error={error} optional={optional} noteId={noteId}>
      <TextBox
        label={label}
        accessibilityHint={error ?? hint}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={!!error}
        {...(keypad && KEYPADS[keypad])}
        {...props}
      />
      {children}
    </FieldShell>
  );
}
