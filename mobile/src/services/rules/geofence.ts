import type { ZoneResponse } from '@beatline/api-client';

import type { Position } from '../../device/location';
import type { Fix } from './fixes';
import { measurePolygon, type ShapeMeasurement } from './polygons';
import { computeDistanceM } from './positions';

/** Absorbs floating-point error for positions on the boundary, which counts as inside. */
const BOUNDARY_TOLERANCE_M = 0.01;

/** A circle (`center` and `radiusM`) or a `polygon`. */
type Shape = Partial<Pick<ZoneResponse, 'center' | 'radiusM' | 'polygon'>>;

export interface GeofenceResult extends ShapeMeasurement {
  /** Inside by less than the fix's accuracy. */
  isBorderline: boolean;
}

export interface SiteMatch extends GeofenceResult {
  site: ZoneResponse;
}

function measureCircle(center: Position, radiusM: number, position: Position): ShapeMeasurement {
  const distanceM = computeDistanceM(center, position);
  return {
    isInside: distanceM <= radiusM,
    boundaryDistanceM: Math.abs(distanceM - radiusM),
    areaM2: Math.PI * radiusM ** 2,
  };
}

export function evaluateGeofence({ center, radiusM, polygon }: Shape, fix: Fix): GeofenceResult {
  const measurement =
    center && radiusM ? measureCircle(center, radiusM, fix) : measurePolygon(polygon ?? [], fix);
  const isInside = measurement.isInside || measurement.boundaryDistanceM <= BOUNDARY_TOLERANCE_M;
  return {
    ...measurement,
    isInside,
    isBorderline: isInside && measurement.boundaryDistanceM < fix.accuracyM,
  };
}

/** Returns the smallest site that contains `fix`, else the nearest site, else null. */
export function findClosestSite(zones: ZoneResponse[], fix: Fix): SiteMatch | null {
  const matches = zones
    .filter(zone => zone.kind === 'site')
    .map(site => ({ site, ...evaluateGeofence(site, fix) }));
  const [smallest] = matches
    .filter(match => match.isInside)
    .sort((first, second) => first.areaM2 - second.areaM2);
  const [nearest] = matches.sort(
    (first, second) => first.boundaryDistanceM - second.boundaryDistanceM,
  );
  return smallest ?? nearest ?? null;
}
