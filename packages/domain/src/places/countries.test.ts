import { expect, it } from 'vitest';
import { COUNTRY_CODES } from '../core';
import { countryName, findCountries } from './countries';

it.each(['en', 'bn'])('gives every country a name of its own in %s', (language) => {
  const names = COUNTRY_CODES.map((code) => countryName(code, language));
  expect(names.filter((name, index) => name.length <= 2 || names.indexOf(name) !== index)).toEqual([]);
});

it.each([
  ['bang', 'BD'],
  ['বাংলা', 'BD'],
  ['USA', 'US'],
  ['UK', 'GB'],
  ['cote d’ivoire', 'CI'],
  [' india ', 'IN'],
])('finds the country for %s first', (typed, code) => {
  expect(findCountries(typed, 'en')[0]?.code).toBe(code);
});

it('lists all countries in order when nothing is typed', () => {
  const all = findCountries('', 'en');
  expect(all).toHaveLength(COUNTRY_CODES.length);
  expect(all[0]?.name).toBe('Afghanistan');
});
