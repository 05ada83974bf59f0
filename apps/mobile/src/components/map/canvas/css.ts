import { radius, size, space, typeScale } from '@/theme/tokens';
import type { MapPalette } from './palette';

export const FONT = 'system-ui, -apple-system, Roboto, sans-serif';

/** All that the map's elements need. OpenLayers' own sheet is left out: it would load with every page. */
export const mapCss = ({ land, water, text, red, onRed, border }: MapPalette): string => `
.map, .map-view { position: absolute; inset: 0; }
.map { background: ${water}; color: ${text}; font: 600 ${typeScale.tag.fontSize}px ${FONT}; direction: ltr;
  user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent; }
.map .ol-viewport, .map-pin { touch-action: none; }
.map-view { outline: none; }
.map-view:focus-visible::after { content: '+'; position: absolute; inset: 0; display: grid; place-items: center;
  font: 300 36px/1 ${FONT}; border: 2px solid ${red}; pointer-events: none; }
.map-tools { position: absolute; right: ${space.md}px; bottom: ${space.md}px; display: grid; gap: ${space.sm}px; }
.map-tool { width: ${size.touch}px; height: ${size.touch}px; padding: 11px; cursor: pointer; color: inherit;
  background: ${land}; border: 1px solid ${border}; border-radius: ${radius.tile}px; }
.map-tool:active { opacity: 0.7; }
.map-tool svg { display: block; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; }
.map-pin { width: ${size.touch}px; height: 52px; cursor: grab; }
.map-pin svg { display: block; fill: ${red}; stroke: ${onRed}; stroke-width: 2; transition: opacity 0.15s; }
.map-pin circle { fill: ${onRed}; }
.map-pin.held { cursor: grabbing; }
.map-pin.held svg { opacity: 0.75; }
.map .ol-scale-line { position: absolute; left: ${space.md}px; bottom: ${space.md}px; }
.map .ol-scale-line-inner { border: solid ${text}; border-width: 0 1px 1px; text-align: center; }
`;
