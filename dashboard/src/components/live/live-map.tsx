import type { ReactNode } from 'react';

import { BaseMap } from '@/components/map/base-map';
import { ZoneLayer } from '@/components/map/zone-layer';
import { getZoneExtent } from '@/lib/map-geometry';
import { useZones } from '@/lib/query/configuration';

export function LiveMap(): ReactNode {
  const zones = useZones().data ?? [];
  return (
    <BaseMap label="Live map" fitPositions={zones.flatMap(getZoneExtent)}>
      <ZoneLayer zones={zones} />
    </BaseMap>
  );
}
