/** The deepest zoom with tiles of its own. The map magnifies these to go closer. */
export const LAST_TILE_ZOOM = 7;
/** One pack holds a tile of this zoom and all the tiles inside it. */
const PACK_ZOOM = 3;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** West, south, east and north, in degrees. */
export type Bounds = [number, number, number, number];

/** Nobody lives on the ice beyond these, so the map stops there. */
export const MAP_BOUNDS: Bounds = [-180, -60, 180, 80];

/** The pack that holds a tile, and the tile's file name in it. */
export function locateTile({ z, x, y }: TileAddress): { pack: string; file: string } {
  const depth = z - PACK_ZOOM;
  return { pack: depth < 0 ? 'world' : `cell_${x >> depth}_${y >> depth}`, file: `${z}/${x}/${y}` };
}
