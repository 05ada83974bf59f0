// A signature is a Bloom filter of a donor's terms. It is small enough to sit in the ordered indexes,
// so a walk passes over nearly everyone who does not fit without reading her row.
import { crc32 } from 'node:zlib';

export const SIGNATURE_BITS = 512;
/** A word sets a bit for each of these starts, so a typed prefix sets only bits that the whole word does. */
const START_LENGTHS = [2, 3, 4, 6];

const bitOf = (key: string): bigint => 1n << BigInt(crc32(key) % SIGNATURE_BITS);

/** The bits of a term that must match whole. */
function bitsOfCode(code: string): bigint {
  return bitOf(code) | bitOf(`${code}1`) | bitOf(`${code}22`);
}

/** Only one bit depends on the field, so the others also serve a search in every field. */
function bitsOfWord(field: string, word: string): bigint {
  const starts = START_LENGTHS.filter((length) => length <= word.length).map((length) =>
    word.slice(0, length),
  );
  return [`${field} ${word.slice(0, 2)}`, ...starts].reduce((bits, key) => bits | bitOf(key), 0n);
}

/** A word's term starts with its field's letter, and no other term starts with a letter. */
export function bitsOf(term: string): bigint {
  return term < 'a' ? bitsOfCode(term) : bitsOfWord(term.charAt(0), term.slice(1));
}

/** The text of a `bit` value. */
export function asBitString(bits: bigint): string {
  return `x${bits.toString(16).padStart(SIGNATURE_BITS / 4, '0')}`;
}

export function signatureOf(terms: string[]): string {
  return asBitString(terms.reduce((bits, term) => bits | bitsOf(term), 0n));
}
