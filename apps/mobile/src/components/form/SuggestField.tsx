import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField } from '@/hooks/form/useField';
import type { Suggest } from '@/hooks/form/useSuggestions';
import { SuggestInput } from './SuggestInput';
import type { TextFieldProps } from './TextField';

export function SuggestField<In extends FieldValues, Out>({
  control,
  name,
  ...props
}: TextFieldProps<In, Out> & { suggest: Suggest }): ReactNode {
  const { value, onChange, focusRef, error } = useField<string, In, Out>({ control, name });
  return <SuggestInput ref={focusRef} value={value ?? ''} onChangeText={onChange} error={error} {...props} />;
}
