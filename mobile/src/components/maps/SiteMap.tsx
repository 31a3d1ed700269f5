import { useMemo, type ReactElement } from 'react';

import { useSitePlanOverlays } from '../../api/media';
import type { Position } from '../../device/location';
import type { MapMarker, MapShape, MapViewProps } from '../../device/map';
import { useServices } from '../../hooks/useServices';
import { useSnapshot } from '../../hooks/useStores';
import { useTheme } from '../../theme';
import { CheckpointMarker, IncidentMarker, UserMarker } from './markers';
import {
  buildRouteShapes,
  buildScrimShape,
  buildTrailShapes,
  buildZoneShape,
  type MapCheckpoint,
} from './shapes';

interface SiteMapProps extends Pick<MapViewProps, 'viewport' | 'padding' | 'onPress'> {
  /** The accessible name. */
  label: string;
  checkpoints?: MapCheckpoint[];
  trail?: Position[];
  extraShapes?: MapShape[];
  userPosition?: Position | null;
  incidentPosition?: Position | null;
  isInteractive?: boolean;
}

/** The company's site plans and zones, with optional layers above them. Fills its parent. */
export function SiteMap({
  label,
  checkpoints,
  trail,
  extraShapes,
  userPosition,
  incidentPosition,
  isInteractive = true,
  ...mapProps
}: SiteMapProps): ReactElement {
  const { MapView } = useServices().adapters.map;
  const { isDark } = useTheme();
  const { zones, sitePlans } = useSnapshot() ?? {};
  const imageOverlays = useSitePlanOverlays();

  // iOS stacks shapes in the order of their creation, so a scrim must not wait for its image.
  const scrimShapes = useMemo(
    () => (isDark && sitePlans ? sitePlans.map(buildScrimShape) : []),
    [isDark, sitePlans],
  );
  const zoneShapes = useMemo(() => (zones ?? []).map(buildZoneShape), [zones]);
  const shapes = useMemo(
    () => [
      ...scrimShapes,
      ...zoneShapes,
      ...buildRouteShapes(checkpoints ?? []),
      ...(extraShapes ?? []),
      ...buildTrailShapes(trail ?? []),
    ],
    [scrimShapes, zoneShapes, checkpoints, extraShapes, trail],
  );

  const markers = (checkpoints ?? []).map(({ id, lat, lng, number, state }): MapMarker => ({
    id: `${id}-${number}-${state}`,
    position: { lat, lng },
    view: <CheckpointMarker number={number} state={state} />,
  }));
  if (incidentPosition) {
    markers.push({ id: 'incident', position: incidentPosition, view: <IncidentMarker /> });
  }
  if (userPosition) {
    markers.push({ id: 'user', position: userPosition, view: <UserMarker /> });
  }

  return (
    <MapView
      {...mapProps}
      accessibilityLabel={label}
      imageOverlays={imageOverlays}
      shapes={shapes}
      markers={markers}
      isInteractive={isInteractive}
      isDark={isDark}
    />
  );
}
