import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a bundled file. Android keeps it inside the app's archive, so it is copied out first. */
export async function readAsset(asset: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
