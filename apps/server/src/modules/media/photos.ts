import { randomUUID } from 'node:crypto';
import { photoIdOf, photoUrlOf } from '@community/domain/media';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found, invalid } from '#platform/errors';
import { readImage, removeFiles, writeFiles } from './files';
import { prepareImages, type Size } from './images';

/** Stores an upload and returns its URL. The row comes last, so no row lacks its files. */
export async function addPhoto(ctx: Context, ownerId: string, upload: Buffer): Promise<string> {
  const id = randomUUID();
  const images = await prepareImages(upload);
  try {
    await writeFiles(ctx, id, images);
    await ctx.db.insertInto('photos').values({ id, ownerId, createdAt: ctx.now() }).execute();
  } catch (error) {
    removeFiles(ctx, id);
    throw error;
  }
  return photoUrlOf(id);
}

/** A photo stops being served as soon as its owner asks for deletion. */
export async function readPhoto(ctx: Context, id: string, size: Size): Promise<Buffer> {
  const photo = await ctx.db
    .selectFrom('photos')
    .innerJoin('members', 'members.id', 'photos.ownerId')
    .select('photos.id')
    .where('photos.id', '=', id)
    .where('members.status', '=', 'active')
    .executeTakeFirst();
  return found(photo && (await readImage(ctx, id, size)));
}

/** Deletes rows, and their files once that has committed. */
export async function deletePhotos(
  ctx: Context,
  which: ExpressionOrFactory<Tables, 'photos', SqlBool>,
): Promise<void> {
  const deleted = await ctx.db.deleteFrom('photos').where(which).returning('id').execute();
  ctx.afterCommit(() => deleted.forEach(({ id }) => removeFiles(ctx, id)));
}

/** Makes these a record's photos and deletes its others. Each must be the owner's, and on no other record. */
export async function attachPhotos(
  tx: Context,
  ownerId: string,
  recordId: string,
  urls: readonly string[],
  field = 'photoUrls',
): Promise<void> {
  const ids = urls.flatMap((url) => photoIdOf(url) ?? []);
  if (ids.length < urls.length) throw invalid({ [field]: 'media.notUploaded' });
  if (ids.length > 0) {
    const { numUpdatedRows } = await tx.db
      .updateTable('photos')
      .set({ recordId })
      .where('id', 'in', ids)
      .where('ownerId', '=', ownerId)
      .where((eb) => eb('recordId', 'is', null).or('recordId', '=', recordId))
      .executeTakeFirstOrThrow();
    if (Number(numUpdatedRows) < ids.length) throw invalid({ [field]: 'media.notAvailable' });
  }
  await deletePhotos(tx, (eb) =>
    eb.and([eb.and({ ownerId, recordId }), ...ids.map((id) => eb('id', '!=', id))]),
  );
}
