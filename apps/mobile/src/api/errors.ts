interface ApiErrorDetails {
  kind: 'refused' | 'unreachable';
  /** The HTTP status, or 0 when no answer came. */
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** A failed call: `refused` is a 4xx with the rule's message; `unreachable` is a 5xx, a timeout or no network. */
export class ApiError extends Error {
  readonly kind: ApiErrorDetails['kind'];
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor({ kind, status, code, message, fields }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** Whether the server answered and said no, so that trying again would change nothing. */
export function isRefusal(error: unknown): error is ApiError & { kind: 'refused' } {
  return error instanceof ApiError && error.kind === 'refused';
}
