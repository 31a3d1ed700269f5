import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActivePatrol } from '../../stores/dutyStore';
import { createStyleHook, radii, spacing } from '../../theme';

const MAX_SEGMENT_COUNT = 20;

export function CheckpointProgress({ patrol }: { patrol: ActivePatrol }): ReactElement | null {
  const styles = useStyles();
  const checkpointCount = patrol.checkpointIds.length;
  const visitedCount = patrol.validVisits.length;
  if (checkpointCount === 0) {
    return null;
  }
  const segmentCount = Math.min(checkpointCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((visitedCount * segmentCount) / checkpointCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Checkpoints visited"
      aria-valuemin={0}
      aria-valuemax={checkpointCount}
      aria-valuenow={visitedCount}
      style={styles.track}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.progress },
}));
