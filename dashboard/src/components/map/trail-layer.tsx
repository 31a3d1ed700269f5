import type { Position } from '@beatline/api-client';
import { memo, type ReactNode } from 'react';
import { Polyline } from 'react-leaflet';

import { useToLatLng } from './projection';

const SIMPLIFICATION_TOLERANCE_PX = 2;
const TRAIL_STYLE = { color: 'var(--color-map-site)', weight: 4, opacity: 1 };
const FADED_TRAIL_STYLE = { ...TRAIL_STYLE, opacity: 0.3 };

interface TrailLayerProps {
  positions: readonly Position[];
  isFaded?: boolean;
}

export const TrailLayer = memo(function TrailLayer({
  positions,
  isFaded,
}: TrailLayerProps): ReactNode {
  const toLatLng = useToLatLng();
  return (
    <Polyline
      className="map-trail"
      smoothFactor={SIMPLIFICATION_TOLERANCE_PX}
      positions={positions.map(toLatLng)}
      pathOptions={isFaded ? FADED_TRAIL_STYLE : TRAIL_STYLE}
      interactive={false}
    />
  );
});
