import { useCallback, useSyncExternalStore } from 'react';
import { useMap } from 'react-leaflet';

const MAX_WORLD_VIEW_ZOOM = 6;

/** Whether the map is zoomed out too far to show a site. */
export function useIsWorldView(): boolean {
  const map = useMap();
  const subscribeToZoom = useCallback(
    (listener: () => void) => {
      map.on('zoomend', listener);
      return () => void map.off('zoomend', listener);
    },
    [map],
  );
  return useSyncExternalStore(subscribeToZoom, () => map.getZoom() < MAX_WORLD_VIEW_ZOOM);
}
