import { zipSync, type Zippable } from 'fflate';
import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyFeature, type LegacyTile } from 'geojson-vt';
import vtpbf from 'vt-pbf';
import { LAST_TILE_ZOOM, locateTile, type TileAddress } from '../../src/constants/map-tiles';

export interface MapData {
  water: Feature[];
  towns: Feature[];
  extra: Feature[];
}
type Layers = Record<keyof MapData, LegacyTile>;

const EXTENT = 8192;
const BUFFER = 64;
const FIRST_EXTRA_ZOOM = 6;
/** A fixed date makes a rebuild byte for byte the same, so browsers keep their cached packs. */
const PACKED_AT = '2000-01-02';

const [LOW, HIGH] = [-BUFFER, EXTENT + BUFFER];
// prettier-ignore
const LAND: LegacyFeature = { type: 3, tags: null, geometry: [[[LOW, LOW], [HIGH, LOW], [HIGH, HIGH], [LOW, HIGH], [LOW, LOW]]] };

/** Clipping leaves a ring that surrounds the tile running along the tile's margin. */
function surroundsTile(ring: number[][]): boolean {
  const isOnMargin = (value: number): boolean => value === LOW || value === HIGH;
  const corners = new Set(ring.filter((point) => point.every(isOnMargin)).map(String));
  return corners.size === 4 && ring.every((point) => point.some(isOnMargin));
}

function isJustRingsAround(feature: LegacyFeature, count: number): boolean {
  return feature.type === 3 && feature.geometry.length === count && feature.geometry.every(surroundsTile);
}

/** Inland, the sea's outline and the continent's both surround the tile, and cancel out. */
const isVisibleWater = (feature: LegacyFeature): boolean => !isJustRingsAround(feature, 2);

function isOpenSea({ water, towns, extra }: Layers): boolean {
  const isAllWater = water.features.some((feature) => isJustRingsAround(feature, 1));
  return isAllWater && towns.features.length + extra.features.length === 0;
}

function tileCutter(data: MapData): (address: TileAddress) => Layers {
  const index = (features: Feature[]): GeoJSONVT =>
    new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: LAST_TILE_ZOOM, extent: EXTENT, buffer: BUFFER, tolerance: 12 },
    );
  const [water, towns, extra] = [index(data.water), index(data.towns), index(data.extra)];
  return ({ z, x, y }) => {
    const cut = (source: GeoJSONVT): LegacyFeature[] => source.getTile(z, x, y)?.features ?? [];
    // Tiles are 512 pixels wide, so those of zoom z are on screen from the map's zoom z + 1 to z + 2.
    const isLabelled = ({ tags }: LegacyFeature): boolean =>
      z === LAST_TILE_ZOOM || Number(tags?.zoom) <= z + 2;
    return {
      water: { features: cut(water).filter(isVisibleWater) },
      towns: { features: cut(towns).filter(isLabelled) },
      extra: { features: z >= FIRST_EXTRA_ZOOM ? cut(extra) : [] },
    };
  };
}

function* everyTile(): Generator<TileAddress> {
  for (let z = 0; z <= LAST_TILE_ZOOM; z += 1) {
    for (let x = 0; x < 2 ** z; x += 1) for (let y = 0; y < 2 ** z; y += 1) yield { z, x, y };
  }
}

/** Cuts the data into vector tiles and zips them, by pack name. Open sea gets no tile: it is the background. */
export function buildPacks(data: MapData): Map<string, Uint8Array> {
  const layersAt = tileCutter(data);
  const packs: Record<string, Zippable> = {};
  for (const address of everyTile()) {
    const layers = layersAt(address);
    if (isOpenSea(layers)) continue;
    const filled = Object.entries({ land: { features: [LAND] }, ...layers }).filter(
      ([, layer]) => layer.features.length > 0,
    );
    const { pack, file } = locateTile(address);
    (packs[pack] ??= {})[file] = vtpbf.fromGeojsonVt(Object.fromEntries(filled), {
      version: 2,
      extent: EXTENT,
    });
  }
  return new Map(Object.entries(packs).map(([name, files]) => [name, zipSync(files, { mtime: PACKED_AT })]));
}
