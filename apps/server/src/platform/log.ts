import { pino, type DestinationStream, type Logger } from 'pino';

/** Database errors carry the offending row in `detail`, so only these parts of an error are kept. */
function describeError({ name, message, stack, code }: Error & { code?: string }): object {
  return { name, message, stack, code };
}

/** A JSON log. Give it ids and route templates, never members' text, addresses or query strings. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
