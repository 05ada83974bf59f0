/** A tsquery over the terms of `terms.ts`. */
export type Condition = string;

/** No member has this term. It folds away, so that a search which cannot match is never sent. */
export const NOBODY: Condition = 'x';

export const term = (field: string, word: string): Condition => `'${field}${word}'`;

function joined(parts: Condition[], operator: string): Condition {
  const distinct = [...new Set(parts)];
  return distinct.length > 1 ? `(${distinct.join(` ${operator} `)})` : (distinct[0] ?? NOBODY);
}

export function anyOf(parts: Condition[]): Condition {
  return joined(
    parts.filter((part) => part !== NOBODY),
    '|',
  );
}

/** With `<0>`, all the parts must be in one entry. */
export function allOf(parts: Condition[], operator: '&' | '<0>' = '&'): Condition {
  return parts.includes(NOBODY) ? NOBODY : joined(parts, operator);
}
