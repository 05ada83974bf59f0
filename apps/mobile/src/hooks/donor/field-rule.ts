import type { MessageKey } from '@community/domain/messages';
import type { z } from 'zod';

/** Adds a domain rule to one field, so that a step can check it before the rest of the form is filled in. */
export function withRule<S extends z.ZodType>(
  field: S,
  problem: (value: z.output<S>) => MessageKey | null,
): S {
  return field.check(({ value, issues }) => {
    const message = issues.length === 0 && problem(value);
    if (message) issues.push({ code: 'custom', message, input: value });
  });
}
