import { type LatLng, Util } from 'leaflet';

import { serializePositions } from '@/lib/zones/coordinates';

// About 0.1 m.
const FRACTION_DIGITS = 6;

/** Options for a form value that the admin sets on the map. */
export const MAP_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function serializeLatLngs(latLngs: readonly LatLng[]): string {
  return serializePositions(
    latLngs.map(latLng => ({
      lat: Util.formatNum(latLng.lat, FRACTION_DIGITS),
      lng: Util.formatNum(latLng.wrap().lng, FRACTION_DIGITS),
    })),
  );
}
