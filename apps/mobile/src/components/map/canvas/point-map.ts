import { GRID_DEGREES, snapToGrid, type GeoPoint } from '@community/domain/core';
import ScaleLine from 'ol/control/ScaleLine';
import type { Coordinate } from 'ol/coordinate';
import Feature from 'ol/Feature';
import { fromExtent } from 'ol/geom/Polygon';
import { defaults as defaultInteractions } from 'ol/interaction/defaults';
import VectorLayer from 'ol/layer/Vector';
import VectorTileLayer from 'ol/layer/VectorTile';
import OlMap from 'ol/Map';
import Overlay from 'ol/Overlay';
import { fromLonLat, toLonLat, transformExtent } from 'ol/proj';
import VectorSource from 'ol/source/Vector';
import View from 'ol/View';
import { type Bounds, MAP_BOUNDS } from '@/constants/map-tiles';
import type { ReadTile } from '@/hooks/map/useTiles';
import type { MapPalette } from './palette';
import { createTileSource } from './tile-source';
import { cellStyle, tileStyle } from './tile-style';

/** A town fills the screen at this zoom. */
const CLOSE_ZOOM = 10.6;
const CLOSEST_ZOOM = 14;
/** A finger covers a whole district from far out, so each tap there also moves this much closer. */
const TAP_ZOOM_STEP = 2;
const MARGIN = [40, 24, 40, 24];

export interface PointMapOptions {
  target: HTMLElement;
  pin: HTMLElement;
  /** The first view is around this point, or else of `bounds`. */
  start: GeoPoint | null;
  bounds: Bounds;
  rounded: boolean;
  readTile: ReadTile;
  onPick(point: GeoPoint): void;
}

const project = (bounds: Bounds): number[] => transformExtent(bounds, 'EPSG:4326', 'EPSG:3857');
const coordinateOf = ({ lat, lng }: GeoPoint): Coordinate => fromLonLat([lng, lat]);

function cellAround(point: GeoPoint): Bounds {
  const { lat, lng } = snapToGrid(point);
  const half = GRID_DEGREES / 2;
  return [lng - half, lat - half, lng + half, lat + half];
}

/** An OpenLayers map with one pin. It reports a point only when the member places or moves the pin. */
export class PointMap {
  private readonly map: OlMap;
  private readonly view = new View({
    extent: project(MAP_BOUNDS),
    maxZoom: CLOSEST_ZOOM,
    enableRotation: false,
  });
  private readonly cell = new Feature();
  private readonly tiles = new VectorTileLayer({ declutter: true });
  private readonly pin: Overlay;

  constructor(private readonly options: PointMapOptions) {
    const { target, start, bounds } = options;
    this.loadTiles();
    this.pin = new Overlay({ element: options.pin, positioning: 'bottom-center' });
    this.map = new OlMap({
      target,
      view: this.view,
      layers: [this.tiles, new VectorLayer({ source: new VectorSource({ features: [this.cell] }) })],
      overlays: [this.pin],
      controls: [new ScaleLine()],
      // By default a map that can take the focus ignores drags until it has it.
      interactions: defaultInteractions({ onFocusOnly: false, doubleClickZoom: false, shiftDragZoom: false }),
    });
    this.show(start);
    this.map.on('click', ({ coordinate }) => this.tap(coordinate));
    // A web view, or a modal that is sliding in, has no size at first.
    const frame = (): void => {
      const area = project(start ? cellAround(start) : bounds);
      this.view.fit(area, { padding: MARGIN, maxZoom: CLOSE_ZOOM });
    };
    if (this.map.getSize()?.every(Boolean)) frame();
    else this.map.once('change:size', frame);
  }

  paint(palette: MapPalette): void {
    this.tiles.setStyle(tileStyle(palette));
    this.cell.setStyle(cellStyle(palette));
  }

  /** Slides the pin by some pixels, without reporting it yet. It stays inside the view. */
  slidePin(dx: number, dy: number): void {
    const [x = 0, y = 0] = this.map.getPixelFromCoordinate(this.pin.getPosition() ?? []);
    const [width = 0, height = 0] = this.map.getSize() ?? [];
    const within = (value: number, most: number): number => Math.min(Math.max(value, 0), most);
    this.show(pointAt(this.map.getCoordinateFromPixel([within(x + dx, width), within(y + dy, height)])));
  }

  /** Reports the pin where it stands, or at a new place. A home's exact position goes no further than here. */
  dropPin(coordinate = this.pin.getPosition()): void {
    if (!coordinate) return;
    const point = this.options.rounded ? snapToGrid(pointAt(coordinate)) : pointAt(coordinate);
    this.show(point);
    this.options.onPick(point);
  }

  dropPinInMiddle(): void {
    this.dropPin(this.view.getCenter());
  }

  zoomBy(steps: number, anchor?: Coordinate): void {
    const duration = matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : 200;
    const zoom = this.view.getConstrainedZoom((this.view.getZoom() ?? 0) + steps);
    this.view.animate({ zoom, anchor, duration });
  }

  /** Starts with a new source, because one that is only refreshed keeps its failed tiles. */
  loadTiles(): void {
    this.tiles.setSource(createTileSource(this.options.readTile));
  }

  close(): void {
    this.map.dispose();
  }

  /** Draws the pin, and for a home the grid cell that it falls in. */
  private show(point: GeoPoint | null): void {
    this.pin.setPosition(point ? coordinateOf(point) : undefined);
    const hasCell = point && this.options.rounded;
    this.cell.setGeometry(hasCell ? fromExtent(project(cellAround(point))) : undefined);
  }

  private tap(coordinate: Coordinate): void {
    this.dropPin(coordinate);
    const stepsLeft = CLOSE_ZOOM - (this.view.getZoom() ?? 0);
    if (stepsLeft > 0) this.zoomBy(Math.min(stepsLeft, TAP_ZOOM_STEP), coordinate);
  }
}

function pointAt(coordinate: Coordinate): GeoPoint {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat, lng };
}
