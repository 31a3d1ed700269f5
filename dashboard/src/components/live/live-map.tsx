import { type ReactNode, useMemo } from 'react';

import { BaseMap } from '@/components/map/base-map';
import { ZoneLayer } from '@/components/map/zone-layer';
import type { StaffMember } from '@/lib/live/staff';
import { getZoneExtent } from '@/lib/map-geometry';
import { useZones } from '@/lib/query/configuration';

import { SelectedStaffLayer } from './selected-staff-layer';
import { StaffCanvasLayer } from './staff-canvas-layer';

const FIT_PADDING = { top: 56, bottom: 56 };

interface LiveMapProps {
  siteId: string | undefined;
  staff: StaffMember[];
  selectedMember: StaffMember | undefined;
  onSelect: (userId: string) => void;
}

export function LiveMap({ siteId, staff, selectedMember, onSelect }: LiveMapProps): ReactNode {
  const zones = useZones().data;
  const siteExtent = useMemo(
    () => zones?.filter(zone => zone.id === siteId).flatMap(getZoneExtent),
    [zones, siteId],
  );
  return (
    <BaseMap
      label="Map of guards on duty"
      fitPositions={siteExtent}
      fitKey={siteId}
      fitPadding={FIT_PADDING}
    >
      {zones && <ZoneLayer zones={zones} />}
      <StaffCanvasLayer staff={staff} onSelect={onSelect} />
      {selectedMember && <SelectedStaffLayer key={selectedMember.userId} member={selectedMember} />}
    </BaseMap>
  );
}
