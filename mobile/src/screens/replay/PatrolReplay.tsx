import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState, ErrorState } from '../../components/common';
import type { RequestState } from '../../services/api/RequestState';
import type { CheckpointResult, PatrolRecord } from '../../services/records/patrols';
import { getReplayRange } from '../../services/replay/timeline';
import type { TimedFix } from '../../services/rules/fixes';
import { createStyleHook, useTheme } from '../../theme';
import { ReplayControls, ReplayControlsSkeleton } from './ReplayControls';
import { ReplayMap } from './ReplayMap';
import { useReplayClock } from './useReplayClock';

interface PatrolReplayProps {
  patrol: PatrolRecord;
  checkpoints: CheckpointResult[];
  path: TimedFix[];
  request: RequestState;
}

/** Owns the replay's clock, so that a tick renders only the map and its controls. */
export function PatrolReplay({
  patrol,
  checkpoints,
  path,
  request,
}: PatrolReplayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const clock = useReplayClock(getReplayRange(patrol, path));

  if (path.length > 0) {
    return (
      <>
        <View style={styles.map}>
          <ReplayMap
            path={path}
            checkpoints={checkpoints}
            timeMs={clock.timeMs}
            isPatrolActive={patrol.status === 'active'}
          />
        </View>
        <ReplayControls clock={clock} path={path} />
      </>
    );
  }
  if (request.isLoading) {
    return (
      <>
        <View style={[styles.map, styles.centered]}>
          <ActivityIndicator color={colors.muted} aria-label="Loading the path" />
        </View>
        <ReplayControlsSkeleton />
      </>
    );
  }
  return (
    <View style={styles.placeholder}>
      {request.error === null ? (
        <EmptyState
          icon="wrong-location"
          title="No path to replay"
          message="No accurate positions are stored for this patrol."
        />
      ) : (
        <ErrorState
          title="Couldn't load the path"
          error={request.error}
          onRetry={request.retryRequest}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  map: { height: '33%', backgroundColor: colors.border },
  centered: { alignItems: 'center', justifyContent: 'center' },
  placeholder: {
    minHeight: '33%',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
