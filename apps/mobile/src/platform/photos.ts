import { fittedSize } from '@community/domain/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's picker, which needs no permission. A browser may give more than `limit`. */
export async function pickPhotos(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

/** Makes a JPEG copy that fits the limit, and gives its address on the device. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  // The picker's own figures can be those of the photo before it is turned upright.
  const original = await editor.renderAsync();
  const fitted = await editor.resize(fittedSize(original.width, original.height)).renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  for (const held of [editor, original, fitted]) held.release();
  return saved.uri;
}
