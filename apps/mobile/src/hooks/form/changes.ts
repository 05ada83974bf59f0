import type { z } from 'zod';

type Values = Record<string, unknown>;

/** The entries of `values` that differ from `baseline`. */
export function differences<T extends Values>(values: T, baseline: Values): Partial<T> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(baseline[name]);
  return Object.fromEntries(Object.entries(values).filter(differs)) as Partial<T>;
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
