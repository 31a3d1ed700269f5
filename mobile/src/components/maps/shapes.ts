import type { SitePlanResponse, ZoneKind, ZoneResponse } from '@beatline/api-client';

import type { Position } from '../../device/location';
import type { MapShape, MapShapeStyle } from '../../device/map';
import { mapColors } from '../../theme';
import type { CheckpointState } from './markers';

export interface MapCheckpoint extends Position {
  id: string;
  /** One-based position on the route. */
  number: number;
  radiusM: number;
  state: CheckpointState;
}

const ZONE_STYLES: Record<ZoneKind, MapShapeStyle> = {
  site: { strokeColor: mapColors.site, strokeWidth: 1.5, fillColor: mapColors.transparent },
  restricted: {
    strokeColor: mapColors.restricted,
    strokeWidth: 1.5,
    fillColor: mapColors.restrictedFill,
  },
  patrolArea: {
    strokeColor: mapColors.patrolArea,
    strokeWidth: 1,
    fillColor: mapColors.transparent,
  },
};

export function buildZoneShape({ id, kind, center, radiusM, polygon }: ZoneResponse): MapShape {
  const style = ZONE_STYLES[kind];
  return center && radiusM !== null
    ? { id, style, type: 'circle', center, radiusM }
    : { id, style, type: 'polygon', positions: polygon ?? [] };
}

/** Dims a site plan in the dark theme. The native maps can neither tint nor fade an image. */
export function buildScrimShape({ id, north, south, east, west }: SitePlanResponse): MapShape {
  return {
    id: `scrim-${id}`,
    type: 'polygon',
    positions: [
      { lat: north, lng: west },
      { lat: north, lng: east },
      { lat: south, lng: east },
      { lat: south, lng: west },
    ],
    style: { strokeColor: mapColors.transparent, strokeWidth: 0, fillColor: mapColors.planScrim },
  };
}

/** Returns the line through `checkpoints`, and the radius of the next one. */
export function buildRouteShapes(checkpoints: MapCheckpoint[]): MapShape[] {
  const line: MapShape = {
    id: 'route',
    type: 'polyline',
    positions: checkpoints,
    style: { strokeColor: mapColors.route, strokeWidth: 2.5, isDashed: true },
  };
  const circles = checkpoints
    .filter(checkpoint => checkpoint.state === 'next')
    .map((checkpoint): MapShape => ({
      id: `radius-${checkpoint.id}`,
      type: 'circle',
      center: checkpoint,
      radiusM: checkpoint.radiusM,
      style: { strokeColor: mapColors.trail, strokeWidth: 1, fillColor: mapColors.halo },
    }));
  return checkpoints.length > 1 ? [line, ...circles] : circles;
}

export function buildTrailShapes(positions: Position[]): MapShape[] {
  const style = { strokeColor: mapColors.trail, strokeWidth: 4 };
  return positions.length > 1 ? [{ id: 'trail', type: 'polyline', positions, style }] : [];
}
