'use dom';

import type { GeoPoint } from '@community/domain/core';
import type { DOMProps } from 'expo/dom';
import { type KeyboardEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Bounds } from '@/constants/map-tiles';
import type { ReadTile } from '@/hooks/map/useTiles';
import { mapCss } from './css';
import type { MapPalette } from './palette';
import { Pin } from './Pin';
import { PointMap } from './point-map';

interface Props {
  /** Where the pin starts. From then on the map moves it, and reports each new place. */
  start: GeoPoint | null;
  bounds: Bounds;
  rounded: boolean;
  palette: MapPalette;
  labels: Record<'map' | 'pin' | 'zoomIn' | 'zoomOut' | 'pinInMiddle', string>;
  /** A higher number reads the tiles again. */
  attempt: number;
  readTile: ReadTile;
  onPick(point: GeoPoint): void;
  dom?: DOMProps;
}

/** The map. On a phone Expo runs it in a web view, so its props are JSON and its functions are messages. */
export default function MapCanvas(props: Props): ReactNode {
  const { palette, labels, attempt } = props;
  const target = useRef<HTMLDivElement>(null);
  const map = useRef<PointMap>(null);
  // OpenLayers moves this element into its own tree, so React reaches it through a portal.
  const [pin] = useState(() => document.createElement('div'));
  // Props cross into a web view as fresh copies on every render, so the map is built from the first ones.
  const [first] = useState(props);

  useEffect(() => {
    map.current = target.current && new PointMap({ ...first, target: target.current, pin });
    return () => map.current?.close();
  }, [first, pin]);
  useEffect(() => map.current?.paint(palette), [palette]);
  useEffect(() => {
    if (attempt > 0) map.current?.loadTiles();
  }, [attempt]);

  const dropOnEnter = ({ key }: KeyboardEvent): void => {
    if (key === 'Enter' || key === ' ') map.current?.dropPinInMiddle();
  };

  return (
    <div className="map">
      <style>{mapCss(palette)}</style>
      <div
        ref={target}
        className="map-view"
        role="application"
        aria-label={labels.map}
        tabIndex={0}
        onKeyDown={dropOnEnter}
      />
      <div className="map-tools">
        <Tool label={labels.pinInMiddle} path={PIN_OUTLINE} onPress={() => map.current?.dropPinInMiddle()} />
        <Tool label={labels.zoomIn} path="M10 3v14M3 10h14" onPress={() => map.current?.zoomBy(1)} />
        <Tool label={labels.zoomOut} path="M3 10h14" onPress={() => map.current?.zoomBy(-1)} />
      </div>
      {createPortal(
        <Pin
          label={labels.pin}
          onSlide={(dx, dy) => map.current?.slidePin(dx, dy)}
          onDrop={() => map.current?.dropPin()}
        />,
        pin,
      )}
    </div>
  );
}

const PIN_OUTLINE = 'M10 19c-3-4-6-7-6-11a6 6 0 0 1 12 0c0 4-3 7-6 11zM10 7.5v1';

function Tool({ label, path, onPress }: { label: string; path: string; onPress(): void }): ReactNode {
  return (
    <button type="button" className="map-tool" aria-label={label} title={label} onClick={onPress}>
      <svg viewBox="0 0 20 20" aria-hidden>
        <path d={path} />
      </svg>
    </button>
  );
}
