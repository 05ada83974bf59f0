import { MAX_PHOTO_SIDE } from '@community/domain/media';
import sharp from 'sharp';
import { invalid } from '#platform/errors';

export const SIZES = ['full', 'small'] as const;
export type Size = (typeof SIZES)[number];

const THUMBNAIL_SIDE = 320;
const MAX_MEGAPIXELS = 52;

/** How a JPEG, a PNG and a WebP begin. Nothing else reaches a decoder. */
const SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// An upload is read once, so caching it would only hold memory.
sharp.cache(false);

function unreadable(): never {
  throw invalid({ file: 'media.notPhoto' });
}

/** Sharp writes no metadata unless asked to, so the place and the camera are left behind. */
function shrink(image: Buffer, side: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** An upload as upright JPEGs of each size, or a refusal that says what is wrong with it. */
export async function prepareImages(upload: Buffer): Promise<Record<Size, Buffer>> {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) unreadable();
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw invalid({ file: 'media.tooManyPixels' }, { limit: MAX_MEGAPIXELS });
  const full = await shrink(upload, MAX_PHOTO_SIDE).catch(unreadable);
  return { full, small: await shrink(full, THUMBNAIL_SIDE) };
}
