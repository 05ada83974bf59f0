/** SQLSTATE classes and codes: connection, resources, shutdown or timeout, I/O, deadlock, lock wait, read-only. */
const PASSING_SQL_STATE = /^(08...|53...|57...|58030|40001|40P01|55P03|25006|25P03)$/;
const PASSING_SYSTEM_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
]);
/** PostgreSQL has no code for a quota or a limit on file size. */
const WRITE_REFUSED = /^could not (extend|write to) file/;
/** pg and Kysely give these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client (has encountered a connection error|was closed)|Postgres connection has been discarded|Cannot use a pool after|driver has already been destroyed)/;

/** Whether a failure lies with the database or the disk, so that the same call may work later. */
export function isUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    PASSING_SQL_STATE.test(code) ||
    PASSING_SYSTEM_CODES.has(code) ||
    WRITE_REFUSED.test(error.message) ||
    LOST_CONNECTION.test(error.message) ||
    isUnavailable(error.cause)
  );
}
