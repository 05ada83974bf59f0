import { Linking } from 'react-native';
import { i18n } from '@/config/i18n';
import { toast } from './toast';

/** Members write links, so only calls, mail and web pages are ever opened. */
export function isOpenable(url: string): boolean {
  return /^(tel:|mailto:|https?:\/\/)\S/i.test(url);
}

export async function openLink(url: string): Promise<void> {
  const refuse = (): void => toast.error(i18n.t('notOpened'));
  if (isOpenable(url)) await Linking.openURL(url).catch(refuse);
  else refuse();
}
