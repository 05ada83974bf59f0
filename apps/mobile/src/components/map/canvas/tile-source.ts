import { strToU8 } from 'fflate';
import MVT from 'ol/format/MVT';
import type RenderFeature from 'ol/render/Feature';
import VectorTileSource from 'ol/source/VectorTile';
import TileState from 'ol/TileState';
import type VectorTile from 'ol/VectorTile';
import { LAST_TILE_ZOOM } from '@/constants/map-tiles';
import type { ReadTile } from '@/hooks/map/useTiles';

/** A source with no tile address: it asks the app for each tile, and the app reads its bundled packs. */
export function createTileSource(readTile: ReadTile): VectorTileSource {
  const format = new MVT();
  const load = async (tile: VectorTile<RenderFeature>): Promise<void> => {
    const [z = 0, x = 0, y = 0] = tile.getTileCoord();
    const encoded = await readTile({ z, x, y });
    const bytes = strToU8(atob(encoded ?? ''), true);
    tile.setFeatures(
      format.readFeatures(bytes.buffer, { extent: tile.extent ?? undefined, featureProjection: 'EPSG:3857' }),
    );
  };
  return new VectorTileSource({
    format,
    maxZoom: LAST_TILE_ZOOM,
    tileUrlFunction: String,
    tileLoadFunction: (tile) => {
      const vectorTile = tile as VectorTile<RenderFeature>;
      vectorTile.setLoader(() => void load(vectorTile).catch(() => tile.setState(TileState.ERROR)));
    },
  });
}
