import type { Position } from '@beatline/api-client';
import { useCallback, useEffect } from 'react';
import { useMap } from 'react-leaflet';

import { useToLatLng } from '@/components/map/projection';

const MAX_ZOOM = 17.5;
const PADDING_PX = 72;

/** A function that moves the map to `positions`, unless there are none. */
export function useFitView(): (positions: readonly Position[] | undefined) => void {
  const map = useMap();
  const toLatLng = useToLatLng();
  return useCallback(
    positions => {
      if (positions?.length) {
        map.fitBounds(positions.map(toLatLng), {
          animate: false,
          maxZoom: Math.max(MAX_ZOOM, map.getZoom()),
          padding: [PADDING_PX, PADDING_PX],
        });
      }
    },
    [map, toLatLng],
  );
}

/** Moves the map to each new, non-empty `positions`, and otherwise leaves it where it is. */
export function FitView({ positions }: { positions: readonly Position[] | undefined }): null {
  const fitView = useFitView();
  useEffect(() => fitView(positions), [fitView, positions]);
  return null;
}
