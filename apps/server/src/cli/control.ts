// How an operator's command reaches the server that holds the embedded database: a loopback port and a
// secret, both in a file that only the data folder's owner can read.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import type { Context } from '#platform/context';
import type { Settings } from '#platform/settings';
import { withInstallation } from './installation';
import { nameOf, type Operation } from './operation';

interface Address {
  port: number;
  secret: string;
}

const HOST = '127.0.0.1';
const WRONG_SECRET = 403;
const addressFile = ({ dataDir }: Settings): string => join(dataDir, 'control.json');

/** Takes operations until the returned function is called. */
export async function acceptOperations(ctx: Context, operations: Operation[]): Promise<() => Promise<void>> {
  const secret = randomUUID();

  async function answer(call: IncomingMessage): Promise<string> {
    const [name, ...args] = (await json(call)) as string[];
    const operation = operations.find((candidate) => nameOf(candidate) === name);
    if (!operation) throw new Error(`The running server has no command ${name}. Restart it first.`);
    return operation.run(ctx, ...args);
  }

  const server = createServer((call, reply) => {
    if (call.headers.authorization !== secret) return reply.writeHead(WRONG_SECRET).end();
    return answer(call).then(
      (result) => reply.end(result),
      (error: Error) => reply.writeHead(400).end(error.message),
    );
  }).listen(0, HOST);
  await once(server, 'listening');
  const address: Address = { port: (server.address() as AddressInfo).port, secret };
  await writeFile(addressFile(ctx.settings), JSON.stringify(address), { mode: 0o600 });
  return async () => {
    await rm(addressFile(ctx.settings), { force: true });
    await once(server.close(), 'close');
  };
}

/** The running server's answer, or null if none is running. A killed server leaves its file behind. */
async function askServer(settings: Settings, words: string[]): Promise<IncomingMessage | null> {
  try {
    const { port, secret } = JSON.parse(await readFile(addressFile(settings), 'utf8')) as Address;
    const call = request({
      host: HOST,
      port,
      method: 'POST',
      agent: false,
      headers: { authorization: secret },
    });
    const [reply] = (await once(call.end(JSON.stringify(words)), 'response')) as [IncomingMessage];
    return reply.statusCode === WRONG_SECRET ? null : reply;
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes((error as NodeJS.ErrnoException).code ?? '')) return null;
    throw error;
  }
}

/** Runs an operation in the server that holds the embedded database. Null if there is no such server. */
export async function performInServer(
  settings: Settings,
  operation: Operation,
  ...args: string[]
): Promise<string | null> {
  const reply = settings.databaseUrl ? null : await askServer(settings, [nameOf(operation), ...args]);
  if (reply && reply.statusCode !== 200) throw new Error(await text(reply));
  return reply && text(reply);
}

/** Runs an operation in that server if there is one, and otherwise here. */
export async function perform(settings: Settings, operation: Operation, ...args: string[]): Promise<string> {
  const result = await performInServer(settings, operation, ...args);
  return result ?? withInstallation(settings, (ctx) => operation.run(ctx, ...args));
}
