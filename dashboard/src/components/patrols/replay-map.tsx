import type { IncidentResponse, PatrolDetailResponse } from '@beatline/api-client';
import { TriangleAlert, X } from 'lucide-react';
import { memo, type ReactNode, useMemo } from 'react';

import { BaseMap } from '@/components/map/base-map';
import { PinMarker } from '@/components/map/pin-marker';
import { RouteLayer } from '@/components/map/route-layer';
import { ZoneLayer } from '@/components/map/zone-layer';
import { getInitials } from '@/lib/format';
import { getPosition } from '@/lib/map-geometry';
import type { ReplayFrame, ReplayPoint } from '@/lib/patrols/replay';
import { getVisitedIds } from '@/lib/patrols/visits';
import { useZones } from '@/lib/query/configuration';

import { ReplayTrail } from './replay-trail';

interface PatrolRecords {
  patrol: PatrolDetailResponse;
  incidents: IncidentResponse[] | undefined;
}

/** Takes `visitCount`, not the time, so that it renders once a visit instead of once a frame. */
const RecordMarkers = memo(function RecordMarkers({
  patrol,
  incidents = [],
  visitCount,
}: PatrolRecords & { visitCount: number }): ReactNode {
  const visits = patrol.visits.slice(0, visitCount);
  return (
    <>
      <RouteLayer checkpoints={patrol.checkpoints} visitedIds={getVisitedIds(visits)} />
      {visits.map(visit => {
        const position = visit.invalidReason === 'outside_radius' && getPosition(visit);
        return (
          position && (
            <PinMarker
              key={visit.id}
              position={position}
              label={`Attempt too far from ${visit.checkpointName}`}
              variant="danger"
              sizePx={20}
            >
              <X />
            </PinMarker>
          )
        );
      })}
      {incidents.map(incident => {
        const position = getPosition(incident);
        return (
          position && (
            <PinMarker
              key={incident.id}
              position={position}
              label={`Incident: ${incident.title}`}
              variant="warning"
            >
              <TriangleAlert />
            </PinMarker>
          )
        );
      })}
    </>
  );
});

interface ReplayMapProps extends PatrolRecords {
  points: ReplayPoint[];
  frame: ReplayFrame | undefined;
  timeMs: number;
}

export function ReplayMap({ patrol, incidents, points, frame, timeMs }: ReplayMapProps): ReactNode {
  const zones = useZones().data;
  const extent = useMemo(() => [...points, ...patrol.checkpoints], [points, patrol.checkpoints]);
  const visitCount = patrol.visits.filter(visit => Date.parse(visit.at) <= timeMs).length;

  return (
    <BaseMap
      label="Map of the patrol"
      fitPositions={extent}
      fitKey={points.length > 0 ? 'path' : 'route'}
    >
      {zones && <ZoneLayer zones={zones} />}
      <RecordMarkers patrol={patrol} incidents={incidents} visitCount={visitCount} />
      {frame && (
        <>
          <ReplayTrail points={points} frame={frame} />
          <PinMarker position={frame.position} label={patrol.userName} sizePx={30} isSelected>
            {getInitials(patrol.userName)}
          </PinMarker>
        </>
      )}
    </BaseMap>
  );
}
