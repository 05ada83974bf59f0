import { photoPart } from '@/platform/photo-part';
import { api } from './client';

/** Sends a photo from the device and gives its URL. */
export async function uploadPhoto(uri: string): Promise<string> {
  const form = new FormData();
  form.append('file', await photoPart(uri));
  return (await api.upload<{ url: string }>('/media', form)).url;
}
