import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function PasswordField<In extends FieldValues, Out>(props: TextFieldProps<In, Out>): ReactNode {
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
    />
  );
}
