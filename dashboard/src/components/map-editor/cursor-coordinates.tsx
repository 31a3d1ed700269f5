import type { Position } from '@beatline/api-client';
import { type ReactNode, useState } from 'react';
import { useMapEvents } from 'react-leaflet';

import { MapOverlay } from '@/components/map/map-overlay';
import { formatCoordinates } from '@/lib/format';

export function CursorCoordinates(): ReactNode {
  const [position, setPosition] = useState<Position>();
  useMapEvents({
    mousemove: event => setPosition(event.latlng.wrap()),
    mouseout: () => setPosition(undefined),
  });

  return (
    position && (
      <MapOverlay className="pointer-events-none bottom-4 left-1/2 -translate-x-1/2 rounded-lg border bg-surface px-2.5 py-1 text-xs tabular-nums shadow-card">
        {formatCoordinates(position)}
      </MapOverlay>
    )
  );
}
