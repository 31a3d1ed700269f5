import type { Position, SitePlanResponse, ZoneResponse } from '@beatline/api-client';

const METERS_PER_DEGREE = 111_195;

export type ZoneGeometry = Pick<ZoneResponse, 'center' | 'radiusM' | 'polygon'>;

/** Return the length of a degree of longitude at `lat`, relative to a degree of latitude. */
function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Return positions whose bounding box contains the zone. */
export function getZoneExtent({ center, radiusM, polygon }: ZoneGeometry): Position[] {
  if (!center || !radiusM) {
    return polygon ?? [];
  }
  const latDelta = radiusM / METERS_PER_DEGREE;
  const lngDelta = latDelta / getLongitudeScale(center.lat);
  return [
    { lat: center.lat - latDelta, lng: center.lng - lngDelta },
    { lat: center.lat + latDelta, lng: center.lng + lngDelta },
  ];
}

export function getSitePlanExtent({ north, south, east, west }: SitePlanResponse): Position[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Return the longitude at the centre of the world copy that keeps `positions` together. */
export function getCentralMeridian(positions: readonly Position[]): number {
  return positions.length > 0 && positions.every(({ lng }) => Math.abs(lng) > 170) ? 180 : 0;
}

/** Shift `lng` by whole turns to within 180 degrees of `centralMeridian`. */
export function unwrapLongitude(lng: number, centralMeridian: number): number {
  return lng - 360 * Math.round((lng - centralMeridian) / 360);
}

/** Return the `positions` within `marginM` of the bounding box of `extent`. */
export function filterNearExtent(
  positions: readonly Position[],
  extent: readonly Position[],
  marginM: number,
): Position[] {
  const centralMeridian = getCentralMeridian(extent);
  const latitudes = extent.map(({ lat }) => lat);
  const longitudes = extent.map(({ lng }) => unwrapLongitude(lng, centralMeridian));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return positions.filter(({ lat, lng }) => {
    const unwrappedLng = unwrapLongitude(lng, centralMeridian);
    const latDelta = Math.max(0, south - lat, lat - north);
    const lngDelta = Math.max(0, west - unwrappedLng, unwrappedLng - east);
    return Math.hypot(latDelta, lngDelta * getLongitudeScale(lat)) * METERS_PER_DEGREE <= marginM;
  });
}

/** Return a record's position, or null if it has none or it was deleted. */
export function getPosition({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}
