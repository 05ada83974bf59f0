import { copyText } from './clipboard';
import type { Shared } from './share';

/** Opens the browser's share sheet, or copies the text where there is none. */
export async function share({ message, url }: Shared): Promise<void> {
  const text = [message, url].filter(Boolean).join('\n');
  if (!navigator.share) return copyText(text);
  await navigator
    .share({ text })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : copyText(text)));
}
