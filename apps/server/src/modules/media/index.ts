import { photoUrlOf } from '@community/domain/media';
import type { Feature } from '#platform/feature';
import { deletePhotos } from './photos';
import { routes } from './routes';
import { sweep } from './sweep';
import { migrations } from './tables';

export { attachPhotos } from './photos';

export const mediaFeature: Feature = {
  migrations,
  routes,
  sweep,
  onMemberPurged: (tx, memberId) => deletePhotos(tx, (eb) => eb('ownerId', '=', memberId)),
  async exportMember(ctx, memberId) {
    const photos = await ctx.db.selectFrom('photos').selectAll().where('ownerId', '=', memberId).execute();
    return {
      photos: photos.map(({ id, createdAt }) => ({ url: ctx.publicUrl() + photoUrlOf(id), createdAt })),
    };
  },
};
