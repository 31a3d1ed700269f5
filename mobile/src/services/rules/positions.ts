import type { Position } from '../../device/location';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetresPerLngDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the equivalent longitude in the range [-180, 180). */
export function normalizeLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Returns the great-circle distance. */
export function computeDistanceM(start: Position, end: Position): number {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = end.lat * RADIANS_PER_DEGREE;
  const lngDifference = (end.lng - start.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((endLat - startLat) / 2) ** 2 +
    Math.cos(startLat) * Math.cos(endLat) * Math.sin(lngDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
