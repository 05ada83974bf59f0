import { createHash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Context } from './context';
import { refuse } from './errors';

const digest = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');

/**
 * Runs `create` in a transaction with a new record id, and returns that id. If the call repeats an earlier
 * `Idempotency-Key`, it returns the earlier id and runs nothing, so check rules and limits inside `create`.
 */
export function createOnce(
  ctx: Context,
  request: Pick<FastifyRequest, 'headers' | 'url' | 'body' | 'viewer'>,
  create: (tx: Context, id: string) => Promise<unknown>,
): Promise<string> {
  const header = request.headers['idempotency-key'];
  const recordId = randomUUID();
  return ctx.transaction(async (tx) => {
    if (header) {
      const bodyHash = digest([request.body]);
      // A parallel repeat waits here until the first call has committed or failed.
      const first = await tx.db
        .insertInto('idempotencyKeys')
        .values({
          memberId: request.viewer.id,
          key: digest([request.url, header]),
          bodyHash,
          recordId,
          createdAt: tx.now(),
        })
        .onConflict((conflict) =>
          conflict.columns(['memberId', 'key']).doUpdateSet((eb) => ({ key: eb.ref('excluded.key') })),
        )
        .returning(['recordId', 'bodyHash'])
        .executeTakeFirstOrThrow();
      if (first.bodyHash !== bodyHash) throw refuse(409, 'alreadySaved', 'common.alreadySaved');
      if (first.recordId !== recordId) return first.recordId;
    }
    await create(tx, recordId);
    return recordId;
  });
}
