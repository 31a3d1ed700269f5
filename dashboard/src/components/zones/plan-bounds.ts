import {
  type LatLng,
  latLng,
  type LatLngBounds,
  latLngBounds,
  type Map as LeafletMap,
  point,
} from 'leaflet';

import { unwrapLongitude } from '@/lib/map-geometry';
import { parsePosition } from '@/lib/zones/coordinates';

const VIEW_COVERAGE = 0.7;

/** Return undefined unless both texts are positions, and in the right order. */
export function parseBounds(
  northWestText: string,
  southEastText: string,
): LatLngBounds | undefined {
  const northWest = parsePosition(northWestText);
  const southEast = parsePosition(southEastText);
  if (!northWest || !southEast) {
    return undefined;
  }
  const east = unwrapLongitude(southEast.lng, northWest.lng);
  const isOrdered = northWest.lat > southEast.lat && northWest.lng < east;
  return isOrdered ? latLngBounds(northWest, [southEast.lat, east]) : undefined;
}

/** Return bounds in the middle of the map's view that have the proportions of `image`. */
export function computeCenteredBounds(
  map: LeafletMap,
  image: { width: number; height: number },
): LatLngBounds {
  const viewSize = map.getSize();
  const scale = VIEW_COVERAGE * Math.min(viewSize.x / image.width, viewSize.y / image.height);
  const halfSize = point(image.width, image.height).multiplyBy(scale / 2);
  const center = viewSize.divideBy(2);
  return latLngBounds(
    map.containerPointToLatLng(center.subtract(halfSize)),
    map.containerPointToLatLng(center.add(halfSize)),
  );
}

export function moveBounds(bounds: LatLngBounds, newCenter: LatLng): LatLngBounds {
  const center = bounds.getCenter();
  return latLngBounds(
    [bounds.getNorthWest(), bounds.getSouthEast()].map(({ lat, lng }) =>
      latLng(lat + newCenter.lat - center.lat, lng + newCenter.lng - center.lng),
    ),
  );
}
