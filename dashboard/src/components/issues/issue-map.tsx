import type { Position } from '@beatline/api-client';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMapEvents } from 'react-leaflet';

import { BaseMap } from '@/components/map/base-map';
import { PinMarker } from '@/components/map/pin-marker';
import { ZoneLayer } from '@/components/map/zone-layer';
import { getZoneExtent } from '@/lib/map-geometry';
import { useZones } from '@/lib/query/configuration';

const VISIBLE_RADIUS_M = 120;

interface IssueMapProps {
  position: Position | null;
  /** Makes the map an input, which then starts with all sites in view. */
  onChange?: (position: Position) => void;
}

function PositionInput({ onChange }: { onChange: (position: Position) => void }): ReactNode {
  const map = useMapEvents({
    click: ({ latlng }) => onChange({ lat: latlng.lat, lng: latlng.wrap().lng }),
    keypress: ({ originalEvent }) => {
      if (originalEvent.key === 'Enter') {
        const { lat, lng } = map.getCenter().wrap();
        onChange({ lat, lng });
      }
    },
  });
  return null;
}

export function IssueMap({ position, onChange }: IssueMapProps): ReactNode {
  const zones = useZones().data;
  const extent = onChange
    ? []
    : getZoneExtent({ center: position, radiusM: VISIBLE_RADIUS_M, polygon: null });
  return (
    <BaseMap label="Location of the issue" hasWheelZoom={Boolean(onChange)} fitPositions={extent}>
      {zones && <ZoneLayer zones={zones} />}
      {position && (
        <PinMarker position={position} label="Issue" variant="danger" sizePx={30}>
          <MapPin />
        </PinMarker>
      )}
      {onChange && <PositionInput onChange={onChange} />}
    </BaseMap>
  );
}
