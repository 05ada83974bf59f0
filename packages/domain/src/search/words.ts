import { fold } from '../core';

const WORD = /[\p{L}\p{M}\p{N}]+(?:\+\+|#)?/gu;
/** Scripts written without spaces: Thai, Lao, kana, Han and Hangul. */
const UNSPACED = /([\u0E00-\u0EFF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF]+)/;
const MAX_WORD_LENGTH = 40;

function charactersAndPairs(run: string): string[] {
  return [...run].flatMap((character, at) =>
    at === 0 ? [character] : [run.slice(at - 1, at + 1), character],
  );
}

/** Every folded word of a text, in order. `C++` and `C#` stay apart from `C`. */
export function wordsInOrder(text: string): string[] {
  const words = (fold(text).match(WORD) ?? [])
    .flatMap((word) => word.split(UNSPACED))
    .flatMap((part) =>
      UNSPACED.test(part) ? charactersAndPairs(part) : [[...part].slice(0, MAX_WORD_LENGTH).join('')],
    );
  return words.filter(Boolean);
}

/** The distinct folded words of a text, in order. */
export function wordsOf(text: string): string[] {
  return [...new Set(wordsInOrder(text))];
}
