import { countries, type TCountryCode, type TCurrencyCode } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { z } from 'zod';
import { rule } from '../messages';

export const CURRENCY_CODES: readonly string[] = Object.entries(currencies).flatMap(
  ([code, { withdrawn }]) => (withdrawn ? [] : [code]),
);

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.includes(code), { error: rule('common.currency') });

/** ISO 4217's decimal places, which differ from `Intl`'s for some currencies. */
export function minorUnitsOf(currency: string): number {
  return currencies[currency as TCurrencyCode]?.decimals ?? 2;
}

export function currencyName(currency: string): string {
  return currencies[currency as TCurrencyCode]?.name ?? currency;
}

export function currencyOf(country: string): string {
  return countries[country as TCountryCode]?.currency.find((code) => CURRENCY_CODES.includes(code)) ?? 'USD';
}
