import fc from 'fast-check';
import { expect, it } from 'vitest';
import { amountText, MAX_AMOUNT, minorUnitsOf, parseAmount } from '.';

it.each([
  ['1500', 'JPY', 1500],
  ['18.60', 'KWD', 18600],
  ['18.600', 'KWD', 18600],
  ['0,50', 'EUR', 50],
  ['1.234,56', 'EUR', 123456],
  ['1,50,000', 'BDT', 15000000],
  ['৳ ১,৫০০/-', 'BDT', 150000],
  ['1.5', 'JPY', 'common.amountDecimals'],
  ['1.500', 'USD', 'common.amountAmbiguous'],
  ['1,500', 'KWD', 'common.amountAmbiguous'],
  ['−5', 'USD', 'common.amountNegative'],
  ['1,2,3', 'USD', 'common.amount'],
  ['9'.repeat(30), 'USD', 'common.amountTooLarge'],
])('reads %s %s as %s', (typed, currency, expected) => {
  const { amount, problem } = parseAmount(typed, minorUnitsOf(currency));
  expect(amount ?? problem).toBe(expected);
});

it('reads back every amount that it writes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.constantFrom(0, 2, 3), (amount, decimals) => {
      expect(parseAmount(amountText(amount, decimals), decimals).amount).toBe(amount);
    }),
  );
});
