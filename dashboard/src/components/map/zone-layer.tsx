import type { ZoneKind, ZoneResponse } from '@beatline/api-client';
import type { PathOptions } from 'leaflet';
import { memo, type ReactNode } from 'react';
import { Circle, Polygon, Tooltip } from 'react-leaflet';

import type { ZoneGeometry } from '@/lib/map-geometry';

import { useToLatLng } from './projection';

export const ZONE_STYLES: Record<ZoneKind, PathOptions> = {
  site: { color: 'var(--color-map-site)', weight: 2, fillOpacity: 0.04, dashArray: undefined },
  restricted: {
    color: 'var(--color-map-restricted)',
    weight: 2,
    fillOpacity: 0.12,
    dashArray: '5 5',
  },
  patrolArea: {
    color: 'var(--color-map-patrol-area)',
    weight: 1.5,
    fillOpacity: 0.06,
    dashArray: '2 5',
  },
};

export type MapZone = ZoneGeometry & Pick<ZoneResponse, 'id' | 'name' | 'kind'>;

interface ZoneLayerProps {
  zones: readonly MapZone[];
  onSelect?: (zoneId: string) => void;
}

export const ZoneLayer = memo(function ZoneLayer({ zones, onSelect }: ZoneLayerProps): ReactNode {
  const toLatLng = useToLatLng();
  // Sites are drawn first, so that the zones inside them receive the pointer.
  const orderedZones = zones.toSorted(
    (left, right) => Number(right.kind === 'site') - Number(left.kind === 'site'),
  );

  return orderedZones.map(zone => {
    const interactive = zone.kind !== 'site' || Boolean(onSelect);
    // Leaflet reads `interactive` only when it creates the shape.
    const key = `${zone.id}:${interactive}`;
    const shapeProps = {
      interactive,
      pathOptions: ZONE_STYLES[zone.kind],
      eventHandlers: { click: () => onSelect?.(zone.id) },
      children: interactive && <Tooltip sticky>{zone.name}</Tooltip>,
    };
    return zone.center && zone.radiusM ? (
      <Circle key={key} center={toLatLng(zone.center)} radius={zone.radiusM} {...shapeProps} />
    ) : (
      <Polygon key={key} positions={(zone.polygon ?? []).map(toLatLng)} {...shapeProps} />
    );
  });
});
