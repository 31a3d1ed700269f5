export const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** In points, from the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** The photo's scale, and the position of its centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function computeMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** At least 1, so that it can be a divisor. */
function computeSpan(first: Point, second: Point): number {
  return Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
}

/** Scales by `factor`, and moves the part of the photo that is at `from` to `to`. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  from: Point,
  to = from,
): ZoomTransform {
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    x: to.x + (transform.x - from.x) * appliedFactor,
    y: to.y + (transform.y - from.y) * appliedFactor,
    scale,
  };
}

/** One touch pans and two also scale. Both arrays list the same touches in the same order. */
export function applyTouchMove(
  transform: ZoomTransform,
  previousTouches: Point[],
  touches: Point[],
): ZoomTransform {
  const [previousFirst, previousSecond] = previousTouches;
  const [first, second] = touches;
  if (!previousFirst || !first || previousTouches.length !== touches.length) {
    return transform;
  }
  if (!previousSecond || !second) {
    return applyZoom(transform, 1, previousFirst, first);
  }
  return applyZoom(
    transform,
    computeSpan(first, second) / computeSpan(previousFirst, previousSecond),
    computeMidpoint(previousFirst, previousSecond),
    computeMidpoint(first, second),
  );
}

/** Stops panning at the photo's edges. At scale 1 the photo is fitted inside `frame`. */
export function clampToFrame(
  { x, y, scale }: ZoomTransform,
  photo: Size,
  frame: Size,
): ZoomTransform {
  const displayScale = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const maxX = Math.max(0, (photo.width * displayScale - frame.width) / 2);
  const maxY = Math.max(0, (photo.height * displayScale - frame.height) / 2);
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}
