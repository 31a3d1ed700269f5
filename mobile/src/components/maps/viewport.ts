import type { Position } from '../../device/location';
import type { MapBounds } from '../../device/map';
import {
  getMetresPerLngDegree,
  METRES_PER_DEGREE,
  normalizeLongitude,
} from '../../services/rules/positions';

const WORLD_BOUNDS: MapBounds = { north: 70, south: -60, east: 170, west: -170 };

/** Returns the bounds of `positions`, with `marginM` added on every side. */
export function computeViewport(positions: Position[], marginM: number): MapBounds {
  const origin = positions[0];
  if (!origin) {
    return WORLD_BOUNDS;
  }
  const latitudes = positions.map(position => position.lat);
  const lngOffsets = positions.map(position => normalizeLongitude(position.lng - origin.lng));
  const latMargin = marginM / METRES_PER_DEGREE;
  const lngMargin = marginM / getMetresPerLngDegree(origin.lat);
  return {
    north: Math.max(...latitudes) + latMargin,
    south: Math.min(...latitudes) - latMargin,
    east: normalizeLongitude(origin.lng + Math.max(...lngOffsets) + lngMargin),
    west: normalizeLongitude(origin.lng + Math.min(...lngOffsets) - lngMargin),
  };
}
