import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cityKeyOf } from './city-key';
import { OVERLAY } from './overlay';
import { suggestCities } from './suggestions';

describe('city keys', () => {
  // Keys are stored. A change to one of these needs a migration that rewrites them.
  it.each([
    ['BD:dhaka', ['ঢাকা', ' DHAKA ', 'Dacca', 'ढाका', 'ＤＨＡＫＡ', 'Dhaka city', 'ঢাকা শহর', 'Dhaka.']],
    [
      'BD:dhaka',
      ['Dhaka, Bangladesh', 'dhaka bangladesh', 'ঢাকা, বাংলাদেশ', 'Mirpur, Dhaka-1216', 'ঢাকা ১২০৭'],
    ],
    ['BD:chattogram', ['Chittagong', 'Chattogram', 'চট্টগ্রাম', 'CTG']],
    ['BD:bogura', ['বগু\u09DCা', 'বগু\u09A1\u09BCা', 'Bogra', 'Bogura Sadar']],
    ['BD:coxsbazar', ["Cox's Bazar", 'Cox’s Bāzār', 'coxsbazar', 'কক্সবাজার']],
    ['IN:gurugram', ['Gurgaon', 'Gurugram, Haryana', 'गुरुग्राम']],
    ['IN:mumbai', ['Bombay', 'मुंबई']],
    ['IN:delhi', ['New Delhi', 'नई दिल्ली', 'Delhi']],
    ['BR:saopaulo', ['São Paulo', 'Sa\u0303o Paulo - SP', 'sao paulo']],
    ['DE:munich', ['München', 'Muenchen', '80331 München']],
    ['RO:bucharest', ['București', 'Bucuresti']],
    ['TR:istanbul', ['İSTANBUL', 'ıstanbul']],
    ['EG:cairo', ['القاهرة', 'القاهره']],
    ['CN:beijing', ['北京', '北京市', 'Peking']],
    ['RU:moscow', ['Москва', 'г. Москва']],
    ['US:newyork', ['NYC', 'New York City', 'New York, NY, USA']],
    ['MX:mexicocity', ['Ciudad de México', 'Mexico City, Mexico', 'CDMX']],
    ['BD:notunpara', ['Notun Para', ' notun  para, Bangladesh']],
  ])('gives %s for %j', (key, spellings) => {
    for (const spelling of spellings) expect(cityKeyOf(key.slice(0, 2), spelling), spelling).toBe(key);
  });

  it('keeps Hyderabad in India apart from Hyderabad in Pakistan', () => {
    expect(cityKeyOf('IN', 'Hyderabad')).not.toBe(cityKeyOf('PK', 'Hyderabad'));
  });

  it.each([
    ['US', 'Avoca, New York', 'New York'],
    ['US', 'Manhattan, Kansas', 'New York'],
    ['US', 'Union City', 'Union'],
    ['BD', 'Savar, Dhaka', 'Dhaka'],
    ['BD', 'Ward 3', 'Ward 4'],
    ['BD', '???', '!!!'],
  ])('in %s keeps %s apart from %s', (country, one, other) => {
    expect(cityKeyOf(country, one)).not.toBe(cityKeyOf(country, other));
  });

  it('gives each row of the overlay one key of its own', () => {
    for (const [country, rows = []] of Object.entries(OVERLAY)) {
      const keys = rows.map((names) => new Set(names.map((name) => cityKeyOf(country, name))));
      expect(keys.filter((row) => row.size > 1)).toEqual([]);
      expect(new Set(keys.flatMap((row) => [...row])).size).toBe(rows.length);
    }
  });

  it('ignores spacing and Unicode form in any text', () => {
    const typed = fc.string({ unit: 'grapheme', maxLength: 40 });
    fc.assert(
      fc.property(typed, (city) => {
        expect(cityKeyOf('BD', `  ${city.normalize('NFD')} `)).toBe(cityKeyOf('BD', city));
      }),
    );
  });
});

describe('city suggestions', () => {
  it('lists the biggest first', () => {
    expect(suggestCities('BD', '').slice(0, 3)).toEqual(['Dhaka', 'Chattogram', 'Khulna']);
    expect(suggestCities('BD', 'ra').slice(0, 2)).toEqual(['Rangpur', 'Rajshahi']);
  });

  it('answers in the script that was typed', () => {
    expect(suggestCities('BD', 'চট্ট')).toEqual(['চট্টগ্রাম']);
  });

  it('offers the current name for an old one', () => {
    expect(suggestCities('BD', 'chitta')).toEqual(['Chattogram']);
  });

  it('offers only names that lead to different cities', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('BD', 'IN', 'DE'),
        fc.stringMatching(/^[a-zকচমद]{1,3}$/),
        (country, typed) => {
          const offered = suggestCities(country, typed);
          expect(new Set(offered.map((name) => cityKeyOf(country, name))).size).toBe(offered.length);
        },
      ),
    );
  });
});
