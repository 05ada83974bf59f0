/** A valid body of `POST /listings`. */
export const DESK = {
  title: 'Teak study desk',
  category: 'furniture',
  kind: 'product',
  condition: 'used',
  priceMinor: 450_000,
  currency: 'BDT',
  city: 'Dhaka',
  description: 'Two drawers, one scratch.',
  contact: '01712-345678',
};
