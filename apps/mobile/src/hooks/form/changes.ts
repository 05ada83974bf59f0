import type { z } from 'zod';

type Values = Record<string, unknown>;

/** The entries of `values` that differ from `baseline`. */
export function differences<T extends Values>(values: T, baseline: Values): Partial<T> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(baseline[name]);
  return Object.fromEntries(Object.entries(values).filter(differs)) as Partial<T>;
}

/** The baseline of each changed field that is a list. */
export function listsAmong(changes: Values, baseline: Values): Record<string, unknown[]> {
  const lists = Object.keys(changes).map((name) => [name, baseline[name]]);
  return Object.fromEntries(lists.filter(([, list]) => Array.isArray(list)));
}

function without(list: unknown[], others: unknown[]): unknown[] {
  const known = new Set(others.map((item) => JSON.stringify(item)));
  return list.filter((item) => !known.has(JSON.stringify(item)));
}

/** Brings into a draft's lists what was saved or removed since it was typed, as by an import. */
export function withListsMerged(changes: Values, before: Record<string, unknown[]>, saved: Values): Values {
  const merged = { ...changes };
  for (const [name, old] of Object.entries(before)) {
    const [typed, now] = [changes[name], saved[name]];
    if (Array.isArray(typed) && Array.isArray(now))
      merged[name] = [...without(typed, without(old, now)), ...without(now, [...old, ...typed])];
  }
  return merged;
}

/** What an update must send: the parsed fields that the member changed. */
export function changedFields<Out extends Values>(
  schema: z.ZodType<Out>,
  parsed: Out,
  typed: Values,
  baseline: Values,
): Partial<Out> {
  const before = schema.safeParse(baseline);
  if (before.success) return differences(parsed, before.data);
  // The saved record no longer passes (its date has gone by, say), so compare what was typed.
  const touched = differences(typed, baseline);
  return Object.fromEntries(
    Object.entries(parsed).filter(([name]) => name in touched || !(name in typed)),
  ) as Partial<Out>;
}
