import type { Context } from '#platform/context';

/**
 * An operator's command on the data. The embedded database has room for one process, so while a server
 * is running on it, the command runs inside that server.
 */
export interface Operation {
  /** Its name and arguments, as in `reset-link <username>`. */
  usage: string;
  about: string;
  /** Gives the text to print. A thrown error's message is shown to the operator. */
  run(ctx: Context, ...args: string[]): Promise<string>;
}

export const nameOf = ({ usage }: Operation): string => usage.split(' ')[0] ?? usage;
