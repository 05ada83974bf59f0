import { cleanFigures } from '../core';
import type { MessageKey } from '../messages';

/** In minor units. It leaves whole numbers exact in JSON. */
export const MAX_AMOUNT = 999_999_999_999_999;

export type ParsedAmount = { amount: number; problem: null } | { amount: null; problem: MessageKey };

const refused = (problem: MessageKey): ParsedAmount => ({ amount: null, problem });
/** Thousands (1,500,000) or lakhs (15,00,000), with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

/** Reads an amount as people type it, into minor units, with no float on the way. `decimals` is 0 for whole units. */
export function parseAmount(typed: string, decimals: number): ParsedAmount {
  const figures = cleanFigures(typed)
    .replace(/\/-$|[\s'\u2019\u066C$€£¥৳₹₦]/g, '')
    .replace('\u066B', '.');
  if (/^-[\d.,]/.test(figures)) return refused('common.amountNegative');
  if (!/^[\d.,]*\d$/.test(figures)) return refused('common.amount');

  // With one separator before three digits, only the currency can tell thousands from decimals.
  const lone = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(figures)?.[1];
  if (lone === ',' ? decimals >= 3 : lone && decimals > 0 && decimals < 3)
    return refused('common.amountAmbiguous');
  const isWhole = /^\d+$/.test(figures) || (GROUPED.test(figures) && !(lone && decimals >= 3));
  const [, whole = figures, mark = '', fraction = ''] = isWhole
    ? []
    : (/^(.*)([.,])(\d+)$/.exec(figures) ?? []);
  if (!/^\d*$/.test(whole) && (!GROUPED.test(whole) || (mark && whole.includes(mark))))
    return refused('common.amount');
  if (/[1-9]/.test(fraction.slice(decimals))) return refused('common.amountDecimals');

  const amount = Number(whole.replace(/[.,]/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return amount > MAX_AMOUNT ? refused('common.amountTooLarge') : { amount, problem: null };
}

/** An amount as text that `parseAmount` reads back, for an edit form. */
export function amountText(amount: number, decimals: number): string {
  const digits = String(amount).padStart(decimals + 1, '0');
  const [whole, fraction] = [
    digits.slice(0, digits.length - decimals),
    digits.slice(digits.length - decimals),
  ];
  return /[1-9]/.test(fraction) ? `${whole}.${fraction}` : whole;
}
