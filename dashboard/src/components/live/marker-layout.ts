export const MARKER_RADIUS_PX = 14;
/** The distance between the centres of two markers that do not touch. */
const MARKER_SPACING_PX = 2 * MARKER_RADIUS_PX + 4;
const POINTS_PER_RING_STEP = 6;

export interface Point {
  x: number;
  y: number;
}

function isWithinDistance(left: Point, right: Point, distancePx: number): boolean {
  return (left.x - right.x) ** 2 + (left.y - right.y) ** 2 < distancePx ** 2;
}

/** Return the point that overlaps none of `occupiedPoints`, on the smallest ring around `origin`. */
function findFreePoint(origin: Point, occupiedPoints: readonly Point[]): Point {
  for (let ringIndex = 0; ; ringIndex++) {
    const radiusPx = ringIndex * MARKER_SPACING_PX;
    const pointCount = Math.max(1, ringIndex * POINTS_PER_RING_STEP);
    for (let index = 0; index < pointCount; index++) {
      const angle = (2 * Math.PI * index) / pointCount;
      const candidate = {
        x: origin.x + radiusPx * Math.cos(angle),
        y: origin.y + radiusPx * Math.sin(angle),
      };
      if (!occupiedPoints.some(point => isWithinDistance(point, candidate, 2 * MARKER_RADIUS_PX))) {
        return candidate;
      }
    }
  }
}

/** Move each marker that overlaps an earlier one to a free point. `origin` is its true position. */
export function spreadMarkers<Marker extends Point>(
  markers: readonly Marker[],
): (Marker & { origin: Point })[] {
  const spread: (Marker & { origin: Point })[] = [];
  for (const marker of markers) {
    const origin = { x: marker.x, y: marker.y };
    spread.push({ ...marker, ...findFreePoint(origin, spread), origin });
  }
  return spread;
}

/** Return the marker nearest to `point`, if one is within a marker's radius. */
export function findMarkerAt<Marker extends Point>(
  markers: readonly Marker[],
  point: Point,
): Marker | undefined {
  const getDistancePx = ({ x, y }: Point): number => Math.hypot(x - point.x, y - point.y);
  return markers
    .filter(marker => isWithinDistance(marker, point, MARKER_RADIUS_PX))
    .sort((left, right) => getDistancePx(left) - getDistancePx(right))
    .at(0);
}
