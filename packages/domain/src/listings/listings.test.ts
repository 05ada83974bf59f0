import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fittedSize } from '../media';
import { listingForm } from '.';

const TYPED = {
  title: 'Desk',
  category: 'furniture',
  kind: 'product',
  condition: 'used',
  price: '10',
  currency: 'BDT',
  city: 'Dhaka',
  description: 'Teak',
  contact: 'desk@example.org',
};
const faultsOf = (changes: object): string[] | undefined =>
  listingForm.safeParse({ ...TYPED, ...changes }).error?.issues.map(({ path }) => path.join('.'));

describe('the listing form', () => {
  it.each([
    ['1500', 'JPY', 1500],
    ['18.60', 'KWD', 18_600],
    ['0,50', 'EUR', 50],
    ['১,৫০,০০০', 'BDT', 15_000_000],
    ['0', 'USD', 0],
  ])('reads %s %s in minor units', (price, currency, priceMinor) => {
    expect(listingForm.parse({ ...TYPED, price, currency })).toMatchObject({ priceMinor });
  });

  it('puts each broken rule on its field', () => {
    expect(faultsOf({ price: '1.5', currency: 'JPY' })).toEqual(['price']);
    expect(faultsOf({ price: '-5', condition: null })).toEqual(['condition', 'price']);
    expect(faultsOf({ photoUrls: ['file:///cache/pick.jpg'] })).toEqual(['photoUrls.0']);
  });
});

it('fits any photo within 1280 px without enlarging it', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = Object.values(fittedSize(width, height));
      expect(Math.max(...fitted)).toBe(Math.min(1280, Math.max(width, height)));
      expect(Math.min(...fitted)).toBeGreaterThan(0);
    }),
  );
});
