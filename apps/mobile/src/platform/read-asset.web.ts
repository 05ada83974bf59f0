import { Asset } from 'expo-asset';

/** The bytes of a file in the web build. */
export async function readAsset(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`A bundled file answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
