import { describeIssue } from '@community/domain/messages';
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { ruleText } from '@/config/rule-text';

/** Where a rule about the whole record goes. */
const WHOLE_FORM = 'wholeForm';

/** Checks a form against a domain schema, and words each field's first problem. */
export function ruleResolver<In extends FieldValues, Out>(
  schema: z.ZodType<Out, In>,
): Resolver<In, unknown, Out> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errors[issue.path.join('.') || WHOLE_FORM] ??= {
        type: 'rule',
        message: describeIssue(issue, ruleText),
      };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

export interface PlacedError {
  path: string;
  type: unknown;
  message: string;
}

/** react-hook-form's tree of errors as a list. */
export function listErrors(tree: unknown, path: string[] = []): PlacedError[] {
  if (!tree || typeof tree !== 'object') return [];
  const { type, message } = tree as Partial<FieldError>;
  if (typeof message === 'string') return [{ path: path.join('.'), type, message }];
  return Object.entries(tree).flatMap(([key, branch]) => listErrors(branch, [...path, key]));
}

/** Whether an error at `path` is about the field `name` or a part of it. */
export function belongsTo(path: string, name: string): boolean {
  return `${path}.`.startsWith(`${name}.`);
}
