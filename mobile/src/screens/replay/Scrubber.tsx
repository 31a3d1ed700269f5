import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';

const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader announces as the value. */
  valueText: string;
  /** Shown above the track, inside its touch target. */
  children: ReactNode;
  onSeek(fraction: number): void;
  /** Called for a screen reader's adjust gesture. */
  onStep(direction: 1 | -1): void;
}

export function Scrubber({
  label,
  fraction,
  valueText,
  children,
  onSeek,
  onStep,
}: ScrubberProps): ReactElement {
  const styles = useStyles();
  const widthRef = useRef(1);
  const leftPageXRef = useRef(0);

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    const touchFraction = (nativeEvent.pageX - leftPageXRef.current) / widthRef.current;
    onSeek(Math.min(Math.max(touchFraction, 0), 1));
  }

  function startDrag(event: GestureResponderEvent): void {
    // On Android, `locationX` is unreliable once the touch has left this view.
    leftPageXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
      onLayout={event => {
        widthRef.current = event.nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
      style={styles.touchTarget}
    >
      <View style={styles.labels}>{children}</View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
        <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  touchTarget: { flex: 1, gap: 10, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  progress: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
