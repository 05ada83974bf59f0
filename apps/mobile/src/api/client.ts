import type { AxiosRequestConfig } from 'axios';

import { isRefusal } from './errors';
import { send } from './http';
import { currentTokens } from './session';
import { signedOut } from './tokens';

const UPLOAD_TIMEOUT_MS = 90_000;

export interface CallOptions {
  /** The query string. An array repeats its name; undefined and null are left out. */
  params?: object;
  /** Makes a repeated create return the first result. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** Makes a call as the signed-in member. If the token is refused, it refreshes once and repeats the call. */
async function call<T>({ idempotencyKey, ...config }: AxiosRequestConfig & CallOptions): Promise<T> {
  const tokens = currentTokens();
  if (!tokens) throw signedOut();
  const sendWith = (token: string): Promise<T> =>
    send<T>({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
    });

  const token = await tokens.access();
  const reply = await sendWith(token).catch(async (error: unknown) => {
    if (isRefusal(error) && error.status === 401) return sendWith(await tokens.access(token));
    throw error;
  });
  if (tokens !== currentTokens()) throw signedOut();
  return reply;
}

const withBody =
  (method: string) =>
  <T = void>(url: string, data: unknown = {}, options?: CallOptions): Promise<T> =>
    call<T>({ method, url, data, ...options });

/** The server's API. Paths are below `/api`; each call returns the reply's body or throws an `ApiError`. */
export const api = {
  get: <T>(url: string, options?: CallOptions): Promise<T> => call<T>({ method: 'GET', url, ...options }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: <T = void>(url: string, options?: CallOptions): Promise<T> =>
    call<T>({ method: 'DELETE', url, ...options }),
  /** Posts a multipart form, with time enough for a photo on a weak signal. */
  upload: <T>(url: string, form: FormData, options?: CallOptions): Promise<T> =>
    call<T>({
      method: 'POST',
      url,
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      ...options,
    }),
};
