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

const NO_CHECKPOINTS: MapCheckpoint[] = [];

function buildCheckpointMarker({ id, lat, lng, number, state }: MapCheckpoint): MapMarker {
  return {
    id: `${id}-${number}-${state}`,
    position: { lat, lng },
    view: <CheckpointMarker number={number} state={state} />,
  };
}

/** The company's site plans and zones, with optional layers above them. Fills its parent. */
export function SiteMap({
  label,
  checkpoints = NO_CHECKPOINTS,
  trail,
  extraShapes,
  userPosition,
  incidentPosition,
  isInteractive = true,
  ...mapProps
}: SiteMapProps): ReactElement {
  const { MapView } = useServices().adapters.map;
  const { isDark, shapeColors } = useTheme();
  const { zones, sitePlans } = useSnapshot() ?? {};
  const imageOverlays = useSitePlanOverlays();

  // iOS stacks shapes in the order of their creation, so a scrim exists from the first render,
  // before its image has loaded and also in the light theme, where it is transparent.
  const scrimShapes = useMemo(
    () => (sitePlans ?? []).map(sitePlan => buildScrimShape(sitePlan, shapeColors)),
    [sitePlans, shapeColors],
  );
  const zoneShapes = useMemo(
    () => (zones ?? []).map(zone => buildZoneShape(zone, shapeColors)),
    [zones, shapeColors],
  );
  const shapes = useMemo(
    () => [
      ...scrimShapes,
      ...zoneShapes,
      ...buildRouteShapes(checkpoints, shapeColors),
      ...(extraShapes ?? []),
      ...buildTrailShapes(trail ?? [], shapeColors),
    ],
    [scrimShapes, zoneShapes, checkpoints, extraShapes, trail, shapeColors],
  );

  // In drawing order. A visited checkpoint is on top, so that its tick shows while the user is there.
  const markers = checkpoints.filter(({ state }) => state !== 'visited').map(buildCheckpointMarker);
  if (incidentPosition) {
    markers.push({ id: 'incident', position: incidentPosition, view: <IncidentMarker /> });
  }
  if (userPosition) {
    markers.push({ id: 'user', position: userPosition, view: <UserMarker /> });
  }
  markers.push(
    ...checkpoints.filter(({ state }) => state === 'visited').map(buildCheckpointMarker),
  );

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
