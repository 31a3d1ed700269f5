import type { ZoneResponse } from '@beatline/api-client';

import type { Position } from '../../device/location';
import type { IncidentLocation } from '../../stores/incidentDraftStore';
import { normalizeLongitude } from '../rules/positions';

function computeMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function computeCenter({ center, polygon }: ZoneResponse): Position | null {
  const origin = polygon?.[0];
  if (!polygon || !origin) {
    return center;
  }
  const lngOffsets = polygon.map(vertex => normalizeLongitude(vertex.lng - origin.lng));
  return {
    lat: computeMidrange(polygon.map(vertex => vertex.lat)),
    lng: normalizeLongitude(origin.lng + computeMidrange(lngOffsets)),
  };
}

/** Returns where the marker starts without a current fix: the last fix, else the site's centre. */
export function suggestLocation(
  lastFix: Position | null,
  zones: ZoneResponse[],
  shiftSiteId: string | undefined,
): IncidentLocation | null {
  const site =
    zones.find(zone => zone.id === shiftSiteId) ?? zones.find(zone => zone.kind === 'site');
  const position = lastFix ?? (site && computeCenter(site));
  return position ? { lat: position.lat, lng: position.lng, source: 'map' } : null;
}
