import type { ReactNode } from 'react';
import type { ShellProps } from '@/components/form/FieldShell';
import { SuggestInput } from '@/components/form/SuggestInput';
import { useCityProps } from '@/hooks/places/useCityProps';

interface Props extends ShellProps {
  value: string;
  onChange(city: string): void;
  country?: string | null;
}

/** A city outside a form, as in a filter sheet. */
export function CityInput({ country, onChange, ...props }: Props): ReactNode {
  return <SuggestInput {...useCityProps(country)} {...props} onChangeText={onChange} />;
}
