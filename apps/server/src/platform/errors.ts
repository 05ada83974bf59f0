import { listProblems, type Problems } from '@community/domain/core';
import type { MessageKey, MessageParams } from '@community/domain/messages';

/** A call that breaks a rule. The error handler words it in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly key: MessageKey,
    readonly params: MessageParams = {},
    readonly problems: Problems = {},
  ) {
    super(code);
  }
}

export function refuse(status: number, code: string, key: MessageKey, params?: MessageParams): Refusal {
  return new Refusal(status, code, key, params);
}

export function invalid(problems: Problems, params?: MessageParams): Refusal {
  return new Refusal(400, 'invalid', listProblems(problems)[0]?.[1] ?? 'common.invalid', params, problems);
}

/** Also the answer for anything hidden from the caller. */
export function notFound(): Refusal {
  return refuse(404, 'notFound', 'common.notFound');
}

export function notYours(): Refusal {
  return refuse(403, 'forbidden', 'common.notYours');
}

export function requireNoProblems(problems: Problems): void {
  if (listProblems(problems).length > 0) throw invalid(problems);
}

export function found<T>(record: T | null | undefined): T {
  if (record == null) throw notFound();
  return record;
}
