import { latLng } from 'leaflet';

import { convertToPosition, demo, type DemoRoute } from '../../demo';
import type { PanelState, Waypoint } from './panelStore';

type Walk = Pick<PanelState, 'position' | 'waypoints' | 'legIndex'>;

/** Returns the road waypoints of `legs`, each leg ending at its checkpoint. */
export function buildWaypoints(legs: DemoRoute['legs']): Waypoint[] {
  return legs.flatMap(leg => [
    ...leg.waypoints.map(point => ({ ...convertToPosition(point), isCheckpoint: false })),
    ...demo.checkpoints
      .filter(checkpoint => checkpoint.name === leg.checkpoint)
      .map(checkpoint => ({ ...convertToPosition(checkpoint), isCheckpoint: true })),
  ]);
}

/** Moves `stepM` towards the next waypoint, and no further than that waypoint. */
export function advanceWalk({ position, waypoints, legIndex }: Walk, stepM: number): Walk {
  const [target, ...laterWaypoints] = waypoints;
  if (target === undefined) {
    return { position, waypoints, legIndex };
  }
  const fraction = stepM / latLng(position).distanceTo(target);
  if (fraction >= 1) {
    return {
      position: { lat: target.lat, lng: target.lng },
      waypoints: laterWaypoints,
      legIndex: target.isCheckpoint ? legIndex + 1 : legIndex,
    };
  }
  return {
    position: {
      lat: position.lat + (target.lat - position.lat) * fraction,
      lng: position.lng + (target.lng - position.lng) * fraction,
    },
    waypoints,
    legIndex,
  };
}
