import type { Position } from '@beatline/api-client';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';

import { useToLatLng } from '@/components/map/projection';

const MAX_ZOOM = 17.5;
const PADDING_PX = 72;

/** Moves the map to each new, non-empty `positions`, and otherwise leaves it where it is. */
export function FitView({ positions }: { positions: readonly Position[] | undefined }): null {
  const map = useMap();
  const toLatLng = useToLatLng();
  useEffect(() => {
    if (positions?.length) {
      map.fitBounds(positions.map(toLatLng), {
        animate: false,
        maxZoom: Math.max(MAX_ZOOM, map.getZoom()),
        padding: [PADDING_PX, PADDING_PX],
      });
    }
  }, [map, positions, toLatLng]);
  return null;
}
