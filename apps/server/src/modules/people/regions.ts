// Space is cut into cubes about 100 km wide. With a member's cube among her terms, one index serves
// both words and places, and neither the poles nor the date line is a special case.
import type { GeoPoint } from '@community/domain/core';
import type { Circle } from '@community/domain/search';
import { chordOf, onSphere } from '#modules/finder';

const CUBES_PER_RADIUS = 64;
const ROUNDING = 1e-9;

const axesOf = (point: GeoPoint): number[] => onSphere(point).slice(1, -1).split(',').map(Number);
const stepOf = (axis: number): number => Math.floor(axis * CUBES_PER_RADIUS);

/** Whether a cube's nearest corner is inside the Earth, and its farthest outside. */
function meetsSurface(cube: number[]): boolean {
  const inner = cube.map((step) => (step < 0 ? -step - 1 : step));
  const outer = inner.map((step) => step + 1);
  return (
    Math.hypot(...inner) <= CUBES_PER_RADIUS + ROUNDING && Math.hypot(...outer) >= CUBES_PER_RADIUS - ROUNDING
  );
}

/** Members without a point have a region of their own. */
export function regionOf(point: GeoPoint | null): string {
  return point ? axesOf(point).map(stepOf).join() : '';
}

/** The regions that may hold a point of the circle. */
export function regionsAround({ centre, radiusKm }: Circle): string[] {
  const reach = chordOf(radiusKm);
  const [xs = [], ys = [], zs = []] = axesOf(centre).map((axis) => {
    const first = stepOf(axis - reach);
    return Array.from({ length: stepOf(axis + reach) - first + 1 }, (_, at) => first + at);
  });
  const cubes = xs.flatMap((x) => ys.flatMap((y) => zs.map((z) => [x, y, z])));
  return cubes.filter(meetsSurface).map((cube) => cube.join());
}
