import type { FeatureLike } from 'ol/Feature';
import CircleStyle from 'ol/style/Circle';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Style, { type StyleFunction } from 'ol/style/Style';
import Text from 'ol/style/Text';
import { FONT } from './css';
import type { MapPalette } from './palette';

/** Metres to a pixel at zoom 0, on the equator. */
const WORLD_RESOLUTION = 156_543.034;
const LANDMARKS_FROM_ZOOM = 11;
/** Of two labels that overlap, the one with the higher z-index stays. */
const TOP_LABEL = 100;

const fill = (color: string): Fill => new Fill({ color });

function stylesFor(
  palette: MapPalette,
): Record<'land' | 'water' | 'area' | 'road' | 'river' | 'city' | 'town' | 'landmark', Style> {
  const halo = new Stroke({ color: palette.land, width: 3 });
  const words = (font: string, color: string, options = {}): Text =>
    new Text({ font: `${font} ${FONT}`, fill: fill(color), stroke: halo, ...options });
  const place = (font: string, color: string, radius: number): Style =>
    new Style({
      image: new CircleStyle({ radius, fill: fill(color) }),
      text: words(font, color, { offsetY: -12, padding: [2, 4, 2, 4] }),
    });
  const line = (color: string, width: number): Style =>
    new Style({
      zIndex: 3,
      stroke: new Stroke({ color, width }),
      text: words('400 11px', palette.muted, { placement: 'line' }),
    });
  return {
    land: new Style({ zIndex: 0, fill: fill(palette.land) }),
    area: new Style({ zIndex: 1, fill: fill(palette.area), text: words('400 11px', palette.muted) }),
    water: new Style({ zIndex: 2, fill: fill(palette.water) }),
    river: line(palette.water, 3),
    road: line(palette.road, 1),
    city: place('700 14px', palette.text, 3.5),
    town: place('500 12px', palette.muted, 2),
    landmark: place('600 11px', palette.text, 2.5),
  };
}

/** Draws the tiles' layers: `land`, `water`, `towns`, and an operator's `extra`. */
export function tileStyle(palette: MapPalette): StyleFunction {
  const styles = stylesFor(palette);
  const extraStyle = (feature: FeatureLike, zoom: number): Style | undefined => {
    const shape = feature.getGeometry()?.getType() ?? '';
    const isWater = feature.get('kind') === 'water';
    if (shape.endsWith('Polygon')) return isWater ? styles.water : styles.area;
    if (shape.endsWith('LineString')) return isWater ? styles.river : styles.road;
    return zoom >= LANDMARKS_FROM_ZOOM ? styles.landmark : undefined;
  };
  const townStyle = (feature: FeatureLike, zoom: number): Style | undefined => {
    if (feature.get('zoom') > zoom) return undefined;
    const style = feature.get('major') ? styles.city : styles.town;
    style.setZIndex(TOP_LABEL - feature.get('zoom'));
    return style;
  };
  return (feature, resolution) => {
    const layer: string = feature.get('layer');
    if (layer === 'land' || layer === 'water') return styles[layer];
    const zoom = Math.round(Math.log2(WORLD_RESOLUTION / resolution));
    const style = layer === 'towns' ? townStyle(feature, zoom) : extraStyle(feature, zoom);
    style?.getText()?.setText(feature.get('name'));
    return style;
  };
}

/** The grid cell that stands for a home. */
export function cellStyle({ red }: MapPalette): Style {
  return new Style({ fill: fill(`${red}2E`), stroke: new Stroke({ color: red, width: 1.5 }) });
}
