import { z } from 'zod';
import { recordId } from '../core';
import { rule } from '../messages';

/** Pixels on a stored photo's long side. */
export const MAX_PHOTO_SIDE = 1280;

const PHOTO_PATH = '/api/media/';

export function photoUrlOf(id: string): string {
  return PHOTO_PATH + id;
}

/** Null for any other address, such as that of a pick still on the device. */
export function photoIdOf(url: string): string | null {
  const id = url.slice(PHOTO_PATH.length);
  return url.startsWith(PHOTO_PATH) && recordId.safeParse(id).data === id ? id : null;
}

/** A photo's URL, as `POST /media` gave it. */
export const uploadedPhoto = z
  .string()
  .max(300)
  .refine((url) => photoIdOf(url) !== null, { error: rule('media.notUploaded') });

/** The size that fits the limit. A smaller photo keeps its own. */
export function fittedSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
