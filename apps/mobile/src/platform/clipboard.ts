import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/config/i18n';
import { toast } from './toast';

/** Copies text and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.success(i18n.t('copied'));
  else toast.error(i18n.t('notCopied'));
}
