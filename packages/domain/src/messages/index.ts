import type { z } from 'zod';
import type english from './en';

type Catalog = typeof english;

/** Names a rule message, as `<file>.<key>`. The wording is in `messages/en` and `messages/bn`. */
export type MessageKey = {
  [File in keyof Catalog]: `${File}.${keyof Catalog[File] & string}`;
}[keyof Catalog];
export type MessageParams = Record<string, string | number>;
export type Translate = (key: MessageKey, params?: MessageParams) => string;

export const LANGUAGES = ['en', 'bn'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Checks a message's key where zod would take any string. */
export function rule(key: MessageKey): MessageKey {
  return key;
}

const isMessageKey = (message: string): message is MessageKey => /^[a-z]+\.\w+$/.test(message);

function describeBound(
  issue: z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig,
  translate: Translate,
): string {
  const small = issue.code === 'too_small';
  const limit = Number(small ? issue.minimum : issue.maximum);
  if (issue.origin === 'string') {
    if (small && limit === 1) return translate('common.required');
    return translate(small ? 'common.tooShort' : 'common.tooLong', { limit });
  }
  if (issue.origin === 'array') return translate(small ? 'common.tooFew' : 'common.tooMany', { limit });
  return translate(small ? 'common.tooLow' : 'common.tooHigh', { limit });
}

const FORMAT_MESSAGES: Partial<Record<string, MessageKey>> = {
  date: 'common.date',
  datetime: 'common.dateTime',
  email: 'common.email',
};
const TYPE_MESSAGES: Partial<Record<string, MessageKey>> = {
  number: 'common.number',
  int: 'common.wholeNumber',
};

/** Words a zod issue for a member. Parse with `reportInput` to tell a missing value from a wrong one. */
export function describeIssue(issue: z.core.$ZodIssue, translate: Translate): string {
  if (isMessageKey(issue.message))
    return translate(issue.message, 'params' in issue ? issue.params : undefined);
  switch (issue.code) {
    case 'too_small':
    case 'too_big':
      return describeBound(issue, translate);
    case 'invalid_type':
      return translate(
        issue.input == null ? 'common.required' : (TYPE_MESSAGES[issue.expected] ?? 'common.notValid'),
      );
    case 'invalid_format':
      return translate(FORMAT_MESSAGES[issue.format] ?? 'common.notValid');
    case 'invalid_value':
      return translate('common.choose');
    default:
      return translate('common.notValid');
  }
}
