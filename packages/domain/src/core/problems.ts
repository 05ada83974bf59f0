import type { z } from 'zod';
import type { MessageKey } from '../messages';

/** The broken rules of a record, by field. A rule that needs the day or the member returns these. */
export type Problems = Partial<Record<string, MessageKey | false | null>>;

export function listProblems(problems: Problems): [field: string, key: MessageKey][] {
  return Object.entries(problems).flatMap(([field, key]) => (key ? [[field, key]] : []));
}

/** Adds such rules to a form's schema. They run once every field is valid by itself. */
export function withRules<S extends z.ZodType>(schema: S, rules: (value: z.output<S>) => Problems): S {
  return schema.check(({ value, issues }) => {
    if (issues.length > 0) return;
    for (const [field, message] of listProblems(rules(value))) {
      issues.push({ code: 'custom', path: field.split('.'), message, input: value });
    }
  });
}
