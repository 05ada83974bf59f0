import sharp, { type Metadata, type Sharp } from 'sharp';
import type { Client, Reply } from './client';

export function plainImage(width: number, height: number, background = 'teal'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Sends any bytes to `POST /media`, claiming that they are a JPEG. */
export function upload(member: Client, bytes: Buffer | string): Promise<Reply> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(Buffer.from(bytes))], { type: 'image/jpeg' }), 'photo.jpg');
  return member.post('/media', form);
}

async function download(url: string): Promise<Buffer> {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

export async function measure(url: string): Promise<Metadata> {
  return sharp(await download(url)).metadata();
}
