import { cleanFigures } from './text';

/** Marks after Latin, Greek, Cyrillic and Arabic letters are accents. In Indic scripts they are vowels, and stay. */
const ACCENTED =
  /([a-z\u00DF-\u024F\u0370-\u052F\u0620-\u064A\u066E-\u06D5])[\u0300-\u036F\u064B-\u065F\u0670]+/g;
const SILENT = /['`\u02BB\u02BC\u2018\u2019\u0640\u200C\u200D]/g;
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ł: 'l', ı: 'i', ς: 'σ',
  ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ٱ: 'ا',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form in which two texts are compared: without case, accents, apostrophes or extra spaces. */
export function fold(text: string): string {
  return cleanFigures(text.replace(/\u00B4/g, ''))
    .toLowerCase()
    .replace(SILENT, '')
    .normalize('NFD')
    .replace(ACCENTED, '$1')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(/ +/g, ' ')
    .trim();
}
