import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import {
  applyTouchMove,
  applyZoom,
  clampToFrame,
  IDENTITY_TRANSFORM,
  type Point,
  type Size,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 300;
const MAX_TAP_DISTANCE = 10;

interface ZoomGestures {
  transform: ZoomTransform;
  /** Also true from the start of a pinch, before the scale has changed. */
  isZoomed: boolean;
  responderHandlers: GestureResponderHandlers;
}

/** Handles pinch, pan and double tap for a `frame` at the window's top left corner. */
export function useZoomGestures(photo: Size, frame: Size): ZoomGestures {
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const [isPinching, setIsPinching] = useState(false);
  const touchesRef = useRef<Point[]>([]);
  // Null once the gesture is no longer a tap.
  const tapPointRef = useRef<Point | null>(null);
  const lastTapMsRef = useRef(0);

  function convertToPoint({ pageX, pageY }: { pageX: number; pageY: number }): Point {
    return { x: pageX - frame.width / 2, y: pageY - frame.height / 2 };
  }

  function updateTouches({ nativeEvent }: GestureResponderEvent): Point[] {
    touchesRef.current = nativeEvent.touches.map(convertToPoint);
    setIsPinching(nativeEvent.touches.length > 1);
    return touchesRef.current;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    tapPointRef.current = convertToPoint(nativeEvent);
  }

  function handleMove(event: GestureResponderEvent): void {
    const previousTouches = touchesRef.current;
    const touches = updateTouches(event);
    const tapPoint = tapPointRef.current;
    if (
      tapPoint &&
      touches.some(({ x, y }) => Math.hypot(x - tapPoint.x, y - tapPoint.y) > MAX_TAP_DISTANCE)
    ) {
      tapPointRef.current = null;
    }
    setTransform(current =>
      clampToFrame(applyTouchMove(current, previousTouches, touches), photo, frame),
    );
  }

  function handleRelease(): void {
    const tapPoint = tapPointRef.current;
    const isDoubleTap = Date.now() - lastTapMsRef.current <= DOUBLE_TAP_INTERVAL_MS;
    lastTapMsRef.current = tapPoint && !isDoubleTap ? Date.now() : 0;
    if (tapPoint && isDoubleTap) {
      const zoomedTransform = applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, tapPoint);
      setTransform(
        transform.scale > 1 ? IDENTITY_TRANSFORM : clampToFrame(zoomedTransform, photo, frame),
      );
    }
  }

  const isZoomed = isPinching || transform.scale > 1;
  return {
    transform,
    isZoomed,
    responderHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: handleGrant,
      onResponderStart: updateTouches,
      onResponderMove: handleMove,
      onResponderEnd: updateTouches,
      onResponderRelease: handleRelease,
      onResponderTerminationRequest: () => !isZoomed,
      onResponderTerminate: () => setIsPinching(false),
    },
  };
}
