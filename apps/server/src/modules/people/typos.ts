/** In a shorter word, one slip makes too many other words. */
const MIN_TYPED_LENGTH = 3;

export const mayHaveTypo = (word: string): boolean =>
  [...word].length >= MIN_TYPED_LENGTH && !/\d/.test(word);

/** A word, and the word without each letter in turn. Two words that are one slip apart share one of these. */
export function shortenings(word: string): string[] {
  const letters = [...word];
  const shorter = letters.map((_, gone) => letters.filter((__, at) => at !== gone).join(''));
  return [...new Set([word, ...shorter])].filter(Boolean);
}

/** Whether one letter was added, lost or changed, or two neighbours were swapped. */
export function oneSlipApart(typed: string, word: string): boolean {
  if (typed === word) return false;
  const [a, b] = [[...typed], [...word]];
  let at = 0;
  while (a[at] === b[at]) at += 1;
  const sameAfter = (inA: number, inB: number): boolean =>
    a.slice(at + inA).join('') === b.slice(at + inB).join('');
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return sameAfter(1, 1) || sameAfter(1, 0) || sameAfter(0, 1) || (swapped && sameAfter(2, 2));
}
