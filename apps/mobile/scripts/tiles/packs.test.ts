import { unzipSync } from 'fflate';
import type { Feature } from 'geojson';
import MVT from 'ol/format/MVT.js';
import { describe, expect, it } from 'vitest';
import type { Town } from '../../../../scripts/geonames';
import { locateTile, type TileAddress } from '../../src/constants/map-tiles';
import { parseExtra } from './extra';
import { buildPacks } from './packs';
import { countryBounds, townLabels } from './towns';

const town = (name: string, lng: number, lat: number, population: number, country = 'BD'): Town => ({
  name,
  asciiName: name,
  alternateNames: [],
  country,
  lng,
  lat,
  population,
  isSeat: false,
  isNeighbourhood: false,
});
const collection = (geometry: object, properties: object = {}): string =>
  JSON.stringify({ type: 'FeatureCollection', features: [{ type: 'Feature', properties, geometry }] });

/** All the world is sea, but for one island. */
// prettier-ignore
const SEA: Feature = { type: 'Feature', properties: null, geometry: { type: 'Polygon', coordinates: [
  [[-180, -90], [180, -90], [180, 90], [-180, 90], [-180, -90]],
  [[80, 15], [80, 30], [100, 30], [100, 15], [80, 15]],
] } };
const hospital = collection(
  { type: 'Point', coordinates: [90.398, 23.726] },
  { name: 'ঢাকা মেডিকেল', phone: '1' },
);
const packs = buildPacks({
  water: [SEA],
  towns: townLabels([town('Dhaka', 90.41, 23.71, 9_000_000), town('Tongi', 90.4, 23.89, 300_000)]),
  extra: parseExtra(hospital).features,
});

function read(address: TileAddress): Record<string, unknown>[] | undefined {
  const { pack, file } = locateTile(address);
  const zip = packs.get(pack);
  const tile = zip && unzipSync(zip)[file];
  return tile && new MVT().readFeatures(tile.buffer).map((feature) => feature.getProperties());
}

describe('tile packs', () => {
  it('has a tile for land and for a coast, and none for open sea', () => {
    expect(read({ z: 7, x: 94, y: 55 })).toEqual([{ layer: 'land' }]);
    expect(read({ z: 7, x: 92, y: 55 })).toEqual([{ layer: 'land' }, { layer: 'water' }]);
    expect(read({ z: 7, x: 20, y: 55 })).toBeUndefined();
  });

  it('names a town only once its bigger neighbour leaves it room', () => {
    const names = (address: TileAddress): unknown[] =>
      (read(address) ?? []).filter(({ layer }) => layer === 'towns').map(({ name }) => name);
    expect(names({ z: 3, x: 6, y: 3 })).toEqual(['Dhaka']);
    expect(names({ z: 7, x: 96, y: 55 })).toEqual(['Dhaka', 'Tongi']);
  });

  it("adds an operator's landmarks, without the properties that the map does not read", () => {
    expect(read({ z: 7, x: 96, y: 55 })).toContainEqual({ layer: 'extra', name: 'ঢাকা মেডিকেল' });
  });

  it('refuses extra GeoJSON in metres, and says where', () => {
    const projected = collection({ type: 'Point', coordinates: [10_063_000, 2_720_000] });
    expect(() => parseExtra(projected)).toThrow(/longitude and latitude[^]*features\[0\]\.geometry/);
  });

  it('frames a country that crosses the 180th meridian on one side of it', () => {
    const fiji = [
      town('Suva', 178.4, -18.1, 9, 'FJ'),
      town('Nadi', 177.4, -17.8, 5, 'FJ'),
      town('Tubou', -178.8, -18.2, 1, 'FJ'),
    ];
    expect(countryBounds(fiji).FJ).toEqual([177.4, -18.2, 178.4, -17.8]);
  });
});
