import { strFromU8, unzipSync } from 'fflate';
import { useState } from 'react';
import { locateTile, type TileAddress } from '@/constants/map-tiles';
import { PACKS } from '@/generated/map';
import { readAsset } from '@/platform/read-asset';

/** Gives a tile as base64, since only JSON crosses into a web view. Open sea has none. */
export type ReadTile = (address: TileAddress) => Promise<string | null>;

/** Reads each pack once, however many of its tiles are asked for together. */
function tileReader(onFailure: () => void): ReadTile {
  const opened = new Map<number, Promise<Uint8Array>>();
  return async (address) => {
    const { pack, file } = locateTile(address);
    const asset = PACKS[pack];
    if (asset === undefined) return null;
    const zip = opened.get(asset) ?? readAsset(asset);
    opened.set(asset, zip);
    try {
      const tile = unzipSync(await zip, { filter: ({ name }) => name === file })[file];
      return tile ? btoa(strFromU8(tile, true)) : null;
    } catch (error) {
      opened.delete(asset);
      onFailure();
      throw error;
    }
  };
}

interface Tiles {
  readTile: ReadTile;
  /** A pack did not load, as on the web without a connection. */
  failed: boolean;
  /** Goes up with each retry, which makes the map ask for its tiles again. */
  attempt: number;
  retry(): void;
}

/** The bundled map's tiles. Its packs stay in memory only while the map is open. */
export function useTiles(): Tiles {
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const [readTile] = useState(() => tileReader(() => setFailed(true)));
  const retry = (): void => {
    setFailed(false);
    setAttempt(attempt + 1);
  };
  return { readTile, failed, attempt, retry };
}
