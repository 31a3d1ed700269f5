import type { SitePlanResponse, ZoneResponse } from '@beatline/api-client';

import type { Position } from '../../device/location';
import type { MapShape } from '../../device/map';
import type { ShapeColors } from '../../theme';
import type { CheckpointState } from './markers';

export interface MapCheckpoint extends Position {
  id: string;
  /** One-based position on the route. */
  number: number;
  radiusM: number;
  state: CheckpointState;
}

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

export function buildZoneShape(
  { id, kind, center, radiusM, polygon }: ZoneResponse,
  colors: ShapeColors,
): MapShape {
  const style = {
    strokeColor: colors[kind],
    strokeWidth: 1.5,
    fillColor: kind === 'restricted' ? colors.restrictedFill : TRANSPARENT,
  };
  return center && radiusM !== null
    ? { id, style, type: 'circle', center, radiusM }
    : { id, style, type: 'polygon', positions: polygon ?? [] };
}

/** Dims a site plan in the dark theme. The native maps can neither tint nor fade an image. */
export function buildScrimShape(
  { id, north, south, east, west }: SitePlanResponse,
  colors: ShapeColors,
): MapShape {
  return {
    id: `scrim-${id}`,
    type: 'polygon',
    positions: [
      { lat: north, lng: west },
      { lat: north, lng: east },
      { lat: south, lng: east },
      { lat: south, lng: west },
    ],
    style: { strokeColor: TRANSPARENT, strokeWidth: 0, fillColor: colors.planScrim },
  };
}

/** Returns the line through `checkpoints`, and the radius of the next one. */
export function buildRouteShapes(checkpoints: MapCheckpoint[], colors: ShapeColors): MapShape[] {
  const line: MapShape = {
    id: 'route',
    type: 'polyline',
    positions: checkpoints,
    style: { strokeColor: colors.route, strokeWidth: 2.5, isDashed: true },
  };
  const circles = checkpoints
    .filter(checkpoint => checkpoint.state === 'next')
    .map((checkpoint): MapShape => ({
      id: `radius-${checkpoint.id}`,
      type: 'circle',
      center: checkpoint,
      radiusM: checkpoint.radiusM,
      style: { strokeColor: colors.trail, strokeWidth: 1, fillColor: colors.radiusFill },
    }));
  return checkpoints.length > 1 ? [line, ...circles] : circles;
}

export function buildTrailShapes(positions: Position[], colors: ShapeColors): MapShape[] {
  const style = { strokeColor: colors.trail, strokeWidth: 4 };
  return positions.length > 1 ? [{ id: 'trail', type: 'polyline', positions, style }] : [];
}
