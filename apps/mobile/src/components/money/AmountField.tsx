import { minorUnitsOf, parseAmount } from '@community/domain/money';
import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { moneyText } from '@/config/money-format';

type Props<In extends FieldValues, Out> = TextFieldProps<In, Out> & {
  /** The field that holds the currency. */
  currencyName?: FieldPath<In>;
  /** For salaries, which have no minor units. */
  wholeUnits?: boolean;
};

/** An amount as text, with the amount that was understood shown below it. */
export function AmountField<In extends FieldValues, Out>({
  currencyName = 'currency' as FieldPath<In>,
  wholeUnits,
  ...field
}: Props<In, Out>): ReactNode {
  const { t } = useTranslation();
  const typed = useWatch({ control: field.control, name: field.name });
  const currency = String(useWatch({ control: field.control, name: currencyName }) ?? '');
  const decimals = wholeUnits ? 0 : minorUnitsOf(currency);
  const { amount } = parseAmount(String(typed ?? ''), decimals);
  const hint =
    amount === null ? field.hint : t('understoodAs', { amount: moneyText(amount, currency, decimals) });
  return <TextField keypad="decimal" {...field} hint={hint} />;
}
