import { amountText, currencyName, minorUnitsOf } from '@community/domain/money';
import { digitsText, numberText } from './format';
import { i18n } from './i18n';

/** A language has its own words for only a few currencies. */
function wordFor(currency: string, table: 'currencyUnits' | 'currencyNames'): string | undefined {
  const words: Record<string, string> = i18n.t(table, { ns: 'market', returnObjects: true });
  return words[currency];
}

export function currencyText(currency: string): string {
  return `${currency} · ${wordFor(currency, 'currencyNames') ?? currencyName(currency)}`;
}

/** "1,500.50 BDT" for an amount in minor units. Salaries are whole units, so they pass 0 decimals. */
export function moneyText(amount: number, currency: string, decimals = minorUnitsOf(currency)): string {
  const [whole, fraction] = amountText(amount, decimals).split('.');
  const unit = wordFor(currency, 'currencyUnits') ?? currency;
  return `${numberText(Number(whole))}${fraction ? `.${digitsText(fraction)}` : ''} ${unit}`.trim();
}
