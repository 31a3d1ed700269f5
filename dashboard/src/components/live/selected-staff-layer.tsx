import { getPatrolOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { memo, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Pane, useMap } from 'react-leaflet';

import { PinMarker } from '@/components/map/pin-marker';
import { useToLatLng } from '@/components/map/projection';
import { RouteLayer } from '@/components/map/route-layer';
import { TrailLayer } from '@/components/map/trail-layer';
import { getInitials } from '@/lib/format';
import type { StaffMember } from '@/lib/live/staff';
import { isAccurateFix } from '@/lib/patrols/replay';
import { getVisitedIds } from '@/lib/patrols/visits';
import { useLocationPoints } from '@/lib/query/location-points';

import { STAFF_PANE_Z_INDEX } from './staff-canvas-layer';
import { STAFF_STYLES } from './staff-styles';

const OFF_PATROL_TRAIL_MS = 60 * 60_000;
const PANE_STYLE = { zIndex: STAFF_PANE_Z_INDEX + 1 };

const PatrolRouteLayer = memo(function PatrolRouteLayer({
  patrolId,
}: {
  patrolId: string;
}): ReactNode {
  const patrol = useQuery(getPatrolOptions({ path: { id: patrolId } })).data;
  return (
    patrol && (
      <RouteLayer checkpoints={patrol.checkpoints} visitedIds={getVisitedIds(patrol.visits)} />
    )
  );
});

/** The marker, route and trail of `member`. Without a patrol, the trail covers the last hour. */
export function SelectedStaffLayer({ member }: { member: StaffMember }): ReactNode {
  const map = useMap();
  const toLatLng = useToLatLng();
  const [offPatrolSince] = useState(() =>
    new Date(
      Math.max(Date.parse(member.shift.checkInAt), Date.parse(member.at) - OFF_PATROL_TRAIL_MS),
    ).toISOString(),
  );
  const points = useLocationPoints(
    { userId: member.userId, since: member.patrol?.startedAt ?? offPatrolSince },
    member.at,
  ).data;
  const trail = useMemo(() => points?.filter(isAccurateFix) ?? [], [points]);

  // The padding keeps the marker clear of LiveCounts and StaffCard.
  const panToMember = useEffectEvent(() => {
    map.panInside(toLatLng(member), { paddingTopLeft: [32, 104], paddingBottomRight: [32, 190] });
  });
  useEffect(() => panToMember(), []);

  return (
    <>
      <TrailLayer positions={trail} />
      {member.patrolId && <PatrolRouteLayer patrolId={member.patrolId} />}
      <Pane name="selectedStaff" style={PANE_STYLE}>
        <PinMarker
          position={member}
          label={member.name}
          variant={STAFF_STYLES[member.status].color}
          sizePx={30}
          isSelected
        >
          {getInitials(member.name)}
        </PinMarker>
      </Pane>
    </>
  );
}
