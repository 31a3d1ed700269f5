import type { ReactNode } from 'react';

import { BaseMap } from '@/components/map/base-map';
import { ZoneLayer } from '@/components/map/zone-layer';
import type { StaffMember } from '@/lib/live/staff';
import { filterNearExtent, getZoneExtent } from '@/lib/map-geometry';
import { useSites, useZones } from '@/lib/query/configuration';

import { SelectedStaffLayer } from './selected-staff-layer';
import { StaffCanvasLayer } from './staff-canvas-layer';

const FIT_PADDING = { top: 80, bottom: 56 };
/** Fitting a user who is farther from the sites would make them too small to read. */
const MAX_FIT_DISTANCE_M = 1000;

interface LiveMapProps {
  siteId: string | undefined;
  /** Undefined until loaded. */
  staff: StaffMember[] | undefined;
  selectedMember: StaffMember | undefined;
  onSelect: (userId: string) => void;
}

export function LiveMap({ siteId, staff, selectedMember, onSelect }: LiveMapProps): ReactNode {
  const zones = useZones().data;
  const siteExtent = useSites()
    .filter(site => !siteId || site.id === siteId)
    .flatMap(getZoneExtent);
  const staffExtent = filterNearExtent(staff ?? [], siteExtent, MAX_FIT_DISTANCE_M);
  return (
    <BaseMap
      label="Map of guards on duty"
      fitPositions={[...siteExtent, ...staffExtent]}
      fitKey={`${siteId}:${Boolean(staff)}`}
      fitPadding={FIT_PADDING}
    >
      {zones && <ZoneLayer zones={zones} />}
      <StaffCanvasLayer
        staff={staff ?? []}
        selectedUserId={selectedMember?.userId}
        onSelect={onSelect}
      />
      {selectedMember && <SelectedStaffLayer key={selectedMember.userId} member={selectedMember} />}
    </BaseMap>
  );
}
