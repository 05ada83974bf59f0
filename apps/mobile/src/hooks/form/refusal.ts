import { type ApiError, isRefusal } from '@/api/errors';

/** The server's reason for saying no, or null for any other failure. */
export function refusalOf(error: unknown): ApiError | null {
  return isRefusal(error) ? error : null;
}
