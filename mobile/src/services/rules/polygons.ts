import type { Position } from '../../device/location';
import { getMetresPerLngDegree, METRES_PER_DEGREE, normalizeLongitude } from './positions';

/** Metres east and north of the tested position. */
interface Point {
  x: number;
  y: number;
}

type Edge = [start: Point, end: Point];

export interface ShapeMeasurement {
  isInside: boolean;
  boundaryDistanceM: number;
  areaM2: number;
}

/** Uses the server's projection: equirectangular, scaled at the ring's middle latitude. */
function projectEdges(vertices: Position[], origin: Position): Edge[] {
  const latitudes = vertices.map(vertex => vertex.lat);
  const middleLat = (Math.min(...latitudes) + Math.max(...latitudes)) / 2;
  const metresPerLngDegree = getMetresPerLngDegree(middleLat);
  // Offsets from one vertex keep the ring continuous across the antimeridian.
  const referenceLng = vertices[0]?.lng ?? 0;
  const originOffset = normalizeLongitude(origin.lng - referenceLng);
  const points = vertices.map(vertex => ({
    x: (normalizeLongitude(vertex.lng - referenceLng) - originOffset) * metresPerLngDegree,
    y: (vertex.lat - origin.lat) * METRES_PER_DEGREE,
  }));
  return points.map((start, index) => [start, points[(index + 1) % points.length] ?? start]);
}

function crossesPositiveXAxis([start, end]: Edge): boolean {
  const hasEndsOnBothSides = start.y > 0 !== end.y > 0;
  return hasEndsOnBothSides && start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0;
}

function computeOriginDistanceM([start, end]: Edge): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection =
    squaredLength === 0 ? 0 : -(start.x * deltaX + start.y * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

export function measurePolygon(vertices: Position[], position: Position): ShapeMeasurement {
  const edges = projectEdges(vertices, position);
  const shoelaceSum = edges.reduce(
    (sum, [start, end]) => sum + start.x * end.y - end.x * start.y,
    0,
  );
  return {
    isInside: edges.filter(crossesPositiveXAxis).length % 2 === 1,
    boundaryDistanceM: Math.min(...edges.map(computeOriginDistanceM)),
    areaM2: Math.abs(shoelaceSum) / 2,
  };
}
