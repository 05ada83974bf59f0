const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const DASHES = /[\u2010-\u2015\u2212\uFE58\uFE63\uFF0D]/g;
/** Control characters other than white space, invisible marks that pasting brings, and broken surrogates. */
const UNPRINTABLE = /[\0-\x08\x0E-\x1F\x7F-\x9F\u00AD\u200B\u202A-\u202E\u2066-\u2069\uFEFF\p{Cs}]/gu;

/** Unicode lays out every script's digits from zero to nine, in runs of ten. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let start = code;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
  return String((code - start) % 10);
}

/** Writes the digits of any script as 0-9. */
export function asciiDigits(text: string): string {
  return text.replace(FOREIGN_DIGITS, digitValue);
}

/** One line of text as it is stored: composed, printable, with single spaces. */
export function cleanLine(text: string): string {
  return text.replace(UNPRINTABLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Like `cleanLine`, but keeps line breaks and up to one empty line. */
export function cleanParagraphs(text: string): string {
  return text
    .split(/\r\n|[\n\r]/)
    .map(cleanLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** A typed or pasted number, date or code, with ASCII digits and any dash as a minus. */
export function cleanFigures(text: string): string {
  return asciiDigits(cleanLine(text.replace(/[\u200E\u200F\u061C]/g, '').normalize('NFKC'))).replace(
    DASHES,
    '-',
  );
}
