import bengali from 'i18n-iso-countries/langs/bn.json' with { type: 'json' };
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import { COUNTRY_CODES, fold } from '../core';

type NamesByCode = Record<string, string | string[] | undefined>;

const ISO_NAMES: Record<'en' | 'bn', NamesByCode> = { en: english.countries, bn: bengali.countries };

/** What people say, where ISO 3166 has a formal title. */
const EVERYDAY_NAMES: Record<'en' | 'bn', NamesByCode> = {
  en: {
    BN: 'Brunei',
    CN: 'China',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
  },
  bn: {
    CN: 'চীন',
    GB: 'যুক্তরাজ্য',
    KP: 'উত্তর কোরিয়া',
    KR: 'দক্ষিণ কোরিয়া',
    LA: 'লাওস',
    MD: 'মলদোভা',
    PS: 'ফিলিস্তিন',
    SY: 'সিরিয়া',
    TW: 'তাইওয়ান',
    US: 'যুক্তরাষ্ট্র',
  },
};

function namesIn(language: 'en' | 'bn', code: string): string[] {
  return [EVERYDAY_NAMES[language][code] ?? [], ISO_NAMES[language][code] ?? []].flat();
}

/** A country's everyday name in the app's language; an unknown code reads as itself. */
export function countryName(code: string, language: string): string {
  return namesIn(language.startsWith('bn') ? 'bn' : 'en', code)[0] ?? code;
}

/** Every name of a country in every language of the app, and its code. */
export function countrySpellings(code: string): string[] {
  return [...namesIn('en', code), ...namesIn('bn', code), code];
}

/** The countries with a name, in any language, that holds the typed text. The closest come first. */
export function findCountries(typed: string, language: string): { code: string; name: string }[] {
  const wanted = fold(typed);
  const closeness = (code: string): number => {
    if (!wanted) return 1;
    const spellings = countrySpellings(code).map(fold);
    if (spellings.includes(wanted)) return 3;
    if (spellings.some((spelling) => spelling.startsWith(wanted))) return 2;
    return spellings.some((spelling) => spelling.includes(wanted)) ? 1 : 0;
  };
  const { compare } = new Intl.Collator(language);
  return COUNTRY_CODES.map((code) => ({ code, name: countryName(code, language), score: closeness(code) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || compare(a.name, b.name))
    .map(({ code, name }) => ({ code, name }));
}
