import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '../../components/common';
import { SiteMap } from '../../components/maps/SiteMap';
import { computeViewport } from '../../components/maps/viewport';
import { SyncPill } from '../../components/status/SyncPill';
import { usePatrolTrail } from '../../hooks/usePatrolTrail';
import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useServices } from '../../hooks/useServices';
import { radii, sizes, spacing } from '../../theme';

const ROUTE_MARGIN_M = 30;
const FOLLOW_MARGIN_M = 120;
/** In a shorter uncovered area, the markers of a whole route overlap. */
const MIN_ROUTE_VIEW_HEIGHT = 150;

export function PatrolMap({ patrolId }: { patrolId: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const checkpoints = useRouteCheckpoints();
  const trail = usePatrolTrail(patrolId);
  const position = useStore(useServices().location.store, state => state.lastFix) ?? trail.at(-1);
  const hasRoute = checkpoints.length > 0;
  const padding = useMemo(
    () => ({
      top: insets.top + sizes.touchTarget + spacing.xl,
      right: spacing.lg,
      bottom: radii.sheet + sizes.touchTarget + spacing.sm,
      left: spacing.lg,
    }),
    [insets.top],
  );
  const [height, setHeight] = useState(Infinity);
  const canFitRoute = hasRoute && height - padding.top - padding.bottom >= MIN_ROUTE_VIEW_HEIGHT;
  // Null until the user chooses a view.
  const [isFollowingChosen, setIsFollowingChosen] = useState<boolean | null>(null);
  const isFollowing = isFollowingChosen ?? !canFitRoute;

  const { north, south, east, west } =
    isFollowing && position
      ? computeViewport([position], FOLLOW_MARGIN_M)
      : computeViewport([...checkpoints, ...trail], ROUTE_MARGIN_M);
  // A new `viewport` resets the user's pan and zoom, so a fix within the bounds must not create one.
  const viewport = useMemo(() => ({ north, south, east, west }), [north, south, east, west]);

  return (
    <View style={styles.map} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <SiteMap
        label="Patrol map"
        viewport={viewport}
        padding={padding}
        checkpoints={checkpoints}
        trail={trail}
        userPosition={position}
      />
      <View style={styles.controls}>
        <SyncPill />
        {hasRoute && position && (
          <IconButton
            isFloating
            color="info"
            icon={isFollowing ? 'zoom-out-map' : 'my-location'}
            label={isFollowing ? 'Show the whole route' : 'Follow my position'}
            onPress={() => setIsFollowingChosen(!isFollowing)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    right: spacing.lg,
    bottom: radii.sheet + spacing.sm,
  },
});
