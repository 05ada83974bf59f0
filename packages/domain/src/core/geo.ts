export interface GeoPoint {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
const CELLS_PER_DEGREE = 50;
/** The side of the grid cell to which a home is rounded: about 2 km. */
export const GRID_DEGREES = 1 / CELLS_PER_DEGREE;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The haversine distance. */
export function distanceKm(a: GeoPoint, b: GeoPoint): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The centre of the point's grid cell. Each place has one spelling: no −0, no −180, and longitude 0 at the poles. */
export function snapToGrid(point: GeoPoint): GeoPoint {
  const snap = (degrees: number): number => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE || 0;
  const [lat, lng] = [snap(point.lat), snap(point.lng)];
  if (Math.abs(lat) === 90) return { lat, lng: 0 };
  return { lat, lng: lng === -180 ? 180 : lng };
}
