import { Share } from 'react-native';

export interface Shared {
  message: string;
  url?: string;
}

/** Opens the system's share sheet. The link goes in the text, since Android shares nothing else. */
export async function share({ message, url }: Shared): Promise<void> {
  await Share.share({ message: [message, url].filter(Boolean).join('\n') });
}
