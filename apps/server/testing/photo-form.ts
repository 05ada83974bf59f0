import sharp from 'sharp';

/** The body of `POST /media`, with a photo of noise that no encoder can make small. */
export async function photoForm(): Promise<FormData> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const jpeg = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'red', noise } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
