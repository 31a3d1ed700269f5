import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Skeleton, Touchable } from '../../components/common';
import { formatTime, formatTimeWithSeconds } from '../../formatting/time';
import {
  findNearestFixTime,
  findNextFixTime,
  findPreviousFixTime,
} from '../../services/replay/timeline';
import type { TimedFix } from '../../services/rules/fixes';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Scrubber } from './Scrubber';
import type { ReplayClock } from './useReplayClock';

/** A screen reader's user crosses the whole patrol in at most this many steps. */
const MAX_STEP_COUNT = 50;
const MAX_FONT_SCALE = 1.15;

interface ReplayControlsProps {
  clock: ReplayClock;
  path: TimedFix[];
}

export function ReplayControls({ clock, path }: ReplayControlsProps): ReactElement {
  const styles = useStyles();
  const { startMs, endMs, timeMs, isPlaying, speed } = clock;
  const durationMs = endMs - startMs;

  function stepToFix(direction: 1 | -1): void {
    const findFixTime = direction === 1 ? findNextFixTime : findPreviousFixTime;
    clock.seekToTime(findFixTime(path, timeMs + (direction * durationMs) / MAX_STEP_COUNT));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={clock.togglePlayback}
        style={[styles.button, styles.playButton]}
      >
        <Icon name={isPlaying ? 'pause' : 'play-arrow'} size={26} color="onFill" />
      </Touchable>
      <Scrubber
        label="Replay time"
        fraction={durationMs === 0 ? 1 : (timeMs - startMs) / durationMs}
        valueText={formatTimeWithSeconds(timeMs)}
        onSeek={fraction =>
          clock.seekToTime(findNearestFixTime(path, startMs + fraction * durationMs))
        }
        onStep={stepToFix}
      >
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(startMs)}
        </AppText>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.time}>
          {formatTimeWithSeconds(timeMs)}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(endMs)}
        </AppText>
      </Scrubber>
      <Touchable
        aria-label={`Speed ${speed}×`}
        onPress={clock.selectNextSpeed}
        style={[styles.button, styles.speedButton]}
      >
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>{`${speed}×`}</AppText>
      </Touchable>
    </View>
  );
}

export function ReplayControlsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} />
      <Skeleton height={12} width="75%" />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 74,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  playButton: { width: sizes.touchTarget, backgroundColor: colors.primary },
  speedButton: { width: 60, borderWidth: 1, borderColor: colors.controlBorder },
  time: { fontVariant: ['tabular-nums'] },
}));
