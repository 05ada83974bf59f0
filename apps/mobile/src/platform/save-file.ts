import { shareAsync } from 'expo-sharing';
import { outgoingFile } from './cached-files';

export interface TextFile {
  name: string;
  text: string;
  mimeType: string;
}

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export async function saveFile({ name, text, mimeType }: TextFile): Promise<void> {
  const file = outgoingFile(name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
