import type { TextFile } from './save-file';

const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ name, text, mimeType }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
