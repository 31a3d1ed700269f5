import type { LatLng, MapOverlayProps, Region } from 'react-native-maps';

import { normalizeLongitude } from '../../../services/rules/positions';
import type { Position } from '../../location';
import type { MapBounds, MapShape } from '../../map';

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

/** Bounds that cross the antimeridian may have `east` below `west` or above 180. */
export function convertToRegion({ north, south, east, west }: MapBounds): Region {
  const longitudeDelta = east >= west ? east - west : east - west + 360;
  return {
    latitude: (north + south) / 2,
    longitude: normalizeLongitude(west + longitudeDelta / 2),
    latitudeDelta: north - south,
    longitudeDelta,
  };
}

export function convertToOverlayBounds(bounds: MapBounds): MapOverlayProps['bounds'] {
  return [
    [bounds.north, bounds.east],
    [bounds.south, bounds.west],
  ];
}

/** The native maps do not accept a line or polygon with too few vertices. */
export function isDrawable(shape: MapShape): boolean {
  switch (shape.type) {
    case 'circle':
      return true;
    case 'polyline':
      return shape.positions.length >= 2;
    case 'polygon':
      return shape.positions.length >= 3;
  }
}
