import { Directory, File, Paths } from 'expo-file-system';

const OUTGOING = 'Outgoing';
/** Ours, and those in which the pickers, the resizer and the printer leave their copies. */
const FOLDERS = [OUTGOING, 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** A free place for a file that goes to the share sheet. It must outlive the sheet, since the other app reads it later. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, OUTGOING);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

/** Deletes the member's photos, CV, recovery codes and exported data from the app's cache. */
export async function wipeCachedFiles(): Promise<void> {
  for (const folder of FOLDERS.map((name) => new Directory(Paths.cache, name)))
    if (folder.exists) folder.delete();
}
