import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { i18n } from '@/config/i18n';
import { serverUrl } from '@/config/server';

import { ApiError } from './errors';

const TIMEOUT_MS = 10_000;

/** The one axios client. Features call it through `api` in `./client`, which adds the access token. */
export const http = axios.create({
  baseURL: serverUrl('/api'),
  timeout: TIMEOUT_MS,
  withCredentials: true,
  paramsSerializer: { indexes: null },
});

/** What a crash reporter may know of a failed call. `path` has no query string, but may hold record ids. */
export interface FailedCall {
  method: string;
  path: string;
  status: number;
  code: string;
  requestId?: string;
}

const failureListeners = new Set<(call: FailedCall) => void>();

/** Calls `listener` for every failed call. Returns the function that stops it. */
export function onFailedCall(listener: (call: FailedCall) => void): () => void {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

interface ErrorBody {
  error?: { code?: string; message?: string; fields?: Record<string, string> };
}

function toApiError(response: AxiosResponse<ErrorBody | null> | undefined): ApiError {
  const status = response?.status ?? 0;
  if (status < 400 || status >= 500) {
    const message = i18n.t('session:errors.unreachable');
    return new ApiError({ kind: 'unreachable', status, code: 'unreachable', message });
  }
  const {
    code = 'refused',
    message = i18n.t('session:errors.refused'),
    fields,
  } = response?.data?.error ?? {};
  return new ApiError({ kind: 'refused', status, code, message, fields });
}

/** Makes one call and returns its body, or throws an `ApiError`. */
export async function send<T>(config: AxiosRequestConfig): Promise<T> {
  try {
    const headers = { 'Accept-Language': i18n.language, ...config.headers };
    return (await http.request<T>({ ...config, headers })).data;
  } catch (cause) {
    if (isCancel(cause) || !isAxiosError<ErrorBody>(cause)) throw cause;
    const error = toApiError(cause.response);
    const call: FailedCall = {
      method: config.method ?? 'GET',
      path: config.url?.split('?')[0] ?? '',
      status: error.status,
      code: error.code,
      requestId: cause.response?.headers['x-request-id'],
    };
    failureListeners.forEach((listener) => listener(call));
    throw error;
  }
}
