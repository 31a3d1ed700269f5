import type { Position } from '@beatline/dev/demo';

export { POSITIONS } from '@beatline/dev/demo';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

export function offsetNorth({ lat, lng }: Position, distanceM: number): Position {
  return { lat: lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE, lng };
}
