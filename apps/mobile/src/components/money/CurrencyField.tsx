import { CURRENCY_CODES } from '@community/domain/money';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField } from '@/components/form/SelectField';
import { currencyText } from '@/config/money-format';
import type { FieldProps } from '@/hooks/form/useField';

export function CurrencyField<In extends FieldValues, Out>(props: FieldProps<In, Out>): ReactNode {
  const options = CURRENCY_CODES.map((value) => ({ value, label: currencyText(value) }));
  return <SelectField {...props} icon="cash-outline" options={options} />;
}
