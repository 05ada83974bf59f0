import { CURRENCY_CODES, currencyName } from '@community/domain/money';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField } from '@/components/form/SelectField';
import type { FieldProps } from '@/hooks/form/useField';

const OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${currencyName(code)}` }));

export function CurrencyField<In extends FieldValues, Out>(props: FieldProps<In, Out>): ReactNode {
  return <SelectField {...props} icon="cash-outline" options={OPTIONS} />;
}
