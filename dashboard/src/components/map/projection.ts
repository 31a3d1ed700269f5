import type { Position } from '@beatline/api-client';
import type { LatLngTuple } from 'leaflet';
import { createContext, use, useCallback } from 'react';

import { unwrapLongitude } from '@/lib/map-geometry';

export const CentralMeridianContext = createContext(0);

/** A converter to Leaflet's coordinates that keeps a site on the antimeridian in one piece. */
export function useToLatLng(): (position: Position) => LatLngTuple {
  const centralMeridian = use(CentralMeridianContext);
  return useCallback(
    ({ lat, lng }) => [lat, unwrapLongitude(lng, centralMeridian)],
    [centralMeridian],
  );
}
