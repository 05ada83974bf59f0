import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  bytes: number;
  text(): Promise<string>;
}

/** Asks for one file of any type, since phones often do not know a JSON file as one. Null if she cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return null;
  const file = picked.file ?? new File(picked.uri);
  return { name: picked.name, bytes: file.size, text: () => file.text() };
}
