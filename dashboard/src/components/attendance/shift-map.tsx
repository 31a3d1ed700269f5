import type { ShiftResponse } from '@beatline/api-client';
import { LogIn, LogOut } from 'lucide-react';
import type { ReactNode } from 'react';

import { BaseMap } from '@/components/map/base-map';
import { PinMarker } from '@/components/map/pin-marker';
import { ZoneLayer } from '@/components/map/zone-layer';
import { getPosition, getZoneExtent } from '@/lib/map-geometry';
import { useSites } from '@/lib/query/configuration';

export function ShiftMap({ shift }: { shift: ShiftResponse }): ReactNode {
  const sites = useSites().filter(site => site.id === shift.siteId);
  const checkInPosition = getPosition(shift.checkIn);
  const checkOutPosition = shift.checkOut && getPosition(shift.checkOut);
  const extent = [...sites.flatMap(getZoneExtent), checkInPosition, checkOutPosition].filter(
    position => position !== null,
  );

  return (
    <BaseMap
      label="Map of the check-in and check-out"
      fitPositions={extent}
      fitKey={String(extent.length)}
    >
      <ZoneLayer zones={sites} />
      {checkInPosition && (
        <PinMarker
          position={checkInPosition}
          label="Checked in"
          labelSide="left"
          variant="success"
          sizePx={28}
        >
          <LogIn />
        </PinMarker>
      )}
      {checkOutPosition && (
        <PinMarker
          position={checkOutPosition}
          label="Checked out"
          labelSide="right"
          variant={shift.checkOut?.insideZone ? 'primary' : 'warning'}
          sizePx={28}
        >
          <LogOut />
        </PinMarker>
      )}
    </BaseMap>
  );
}
