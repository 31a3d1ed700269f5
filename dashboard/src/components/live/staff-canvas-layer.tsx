import { bounds, DomUtil } from 'leaflet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Pane, useMap, useMapEvents } from 'react-leaflet';

import { useToLatLng } from '@/components/map/projection';
import { useFrameThrottle } from '@/lib/hooks/use-frame-throttle';
import type { StaffMember } from '@/lib/live/staff';

import { drawStaffMarkers, findMarkerAt, MARKER_RADIUS_PX, type StaffMarker } from './staff-canvas';

/** Above Leaflet's marker pane (600), so that a checkpoint does not cover a staff marker. */
export const STAFF_PANE_Z_INDEX = 610;
const PANE_STYLE = { zIndex: STAFF_PANE_Z_INDEX, pointerEvents: 'none' } as const;

interface StaffCanvasProps {
  staff: StaffMember[];
  onSelect: (userId: string) => void;
}

function StaffCanvas({ staff, onSelect }: StaffCanvasProps): ReactNode {
  const map = useMap();
  const toLatLng = useToLatLng();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const visibleMarkers = useRef<StaffMarker[]>([]);
  const runInNextFrame = useFrameThrottle();

  function redrawCanvas(): void {
    const canvas = canvasRef.current;
    const context = canvas?.getContext('2d');
    if (!canvas || !context) {
      return;
    }
    const size = map.getSize();
    const viewport = bounds(
      [-MARKER_RADIUS_PX, -MARKER_RADIUS_PX],
      size.add([MARKER_RADIUS_PX, MARKER_RADIUS_PX]),
    );
    visibleMarkers.current = staff.flatMap(member => {
      const point = map.latLngToContainerPoint(toLatLng(member));
      return viewport.contains(point) ? { x: point.x, y: point.y, member } : [];
    });

    DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));
    // Setting the size also clears the canvas.
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    canvas.style.width = `${size.x}px`;
    context.scale(devicePixelRatio, devicePixelRatio);
    drawStaffMarkers(context, visibleMarkers.current);
  }

  const scheduleRedraw = (): void => runInNextFrame(redrawCanvas);

  useEffect(scheduleRedraw);
  useMapEvents({
    move: scheduleRedraw,
    moveend: scheduleRedraw,
    click: ({ containerPoint }) => {
      const marker = findMarkerAt(visibleMarkers.current, containerPoint);
      if (marker) {
        onSelect(marker.member.userId);
      }
    },
    mousemove: ({ containerPoint }) => {
      const marker = findMarkerAt(visibleMarkers.current, containerPoint);
      map.getContainer().setAttribute('title', marker?.member.name ?? '');
      map.getContainer().classList.toggle('map-pointer', Boolean(marker));
    },
  });

  return <canvas ref={canvasRef} aria-hidden className="leaflet-zoom-hide" />;
}

/** Draws all staff on one canvas: thousands of DOM markers would block the main thread. */
export function StaffCanvasLayer(props: StaffCanvasProps): ReactNode {
  return (
    <Pane name="staff" style={PANE_STYLE}>
      <StaffCanvas {...props} />
    </Pane>
  );
}
