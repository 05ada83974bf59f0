import { amountText, minorUnitsOf } from '@community/domain/money';
import { digitsText, numberText } from './format';

/** "1,500.50 BDT" for an amount in minor units. Salaries are whole units, so they pass 0 decimals. */
export function moneyText(amount: number, currency: string, decimals = minorUnitsOf(currency)): string {
  const [whole, fraction] = amountText(amount, decimals).split('.');
  return `${numberText(Number(whole))}${fraction ? `.${digitsText(fraction)}` : ''} ${currency}`.trim();
}
