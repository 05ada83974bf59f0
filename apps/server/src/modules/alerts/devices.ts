import type { DeviceInput } from '@community/domain/alerts';
import type { Context } from '#platform/context';

const MAX_DEVICES = 10;

/** A token belongs to whoever registered it last. A member keeps her ten most recent. */
export function registerDevice(
  ctx: Context,
  memberId: string,
  input: DeviceInput,
): Promise<DeviceInput & { id: string }> {
  return ctx.transaction(async ({ db, now }) => {
    const row = { ...input, memberId, updatedAt: now() };
    const device = await db
      .insertInto('devices')
      .values(row)
      .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(row))
      .returning('id')
      .executeTakeFirstOrThrow();
    const older = db
      .selectFrom('devices')
      .select('id')
      .where('memberId', '=', memberId)
      .orderBy('updatedAt', 'desc')
      .offset(MAX_DEVICES);
    await db.deleteFrom('devices').where('id', 'in', older).execute();
    return { ...input, ...device };
  });
}
