import { bounds, DomUtil } from 'leaflet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Pane, useMap, useMapEvents } from 'react-leaflet';

import { useToLatLng } from '@/components/map/projection';
import { useFrameThrottle } from '@/lib/hooks/use-frame-throttle';
import type { StaffMember } from '@/lib/live/staff';

import { findMarkerAt, MARKER_RADIUS_PX } from './marker-layout';
import { drawStaffMarkers, type StaffMarker } from './staff-canvas';

/** Above Leaflet's marker pane (600), so that a checkpoint does not cover a staff marker. */
export const STAFF_PANE_Z_INDEX = 610;
const PANE_STYLE = { zIndex: STAFF_PANE_Z_INDEX, pointerEvents: 'none' } as const;

interface StaffCanvasProps {
  staff: StaffMember[];
  selectedUserId: string | undefined;
  onSelect: (userId: string) => void;
}

function StaffCanvas({ staff, selectedUserId, onSelect }: StaffCanvasProps): ReactNode {
  const map = useMap();
  const toLatLng = useToLatLng();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const visibleMarkers = useRef<StaffMarker[]>([]);
  const runInNextFrame = useFrameThrottle();

  function listVisibleMarkers(): StaffMarker[] {
    const viewport = bounds(
      [-MARKER_RADIUS_PX, -MARKER_RADIUS_PX],
      map.getSize().add([MARKER_RADIUS_PX, MARKER_RADIUS_PX]),
    );
    const topLeft = map.getPixelBounds().getTopLeft();
    const markers: StaffMarker[] = [];
    for (const member of staff) {
      const point = map.project(toLatLng(member)).subtract(topLeft);
      if (viewport.contains(point)) {
        markers.push({ x: Math.round(point.x), y: Math.round(point.y), member });
      }
    }
    return markers;
  }

  function redrawCanvas(): void {
    const canvas = canvasRef.current;
    const context = canvas?.getContext('2d');
    if (!canvas || !context) {
      return;
    }
    const size = map.getSize();
    DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));
    // Setting the size also clears the canvas.
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    canvas.style.width = `${size.x}px`;
    context.scale(devicePixelRatio, devicePixelRatio);
    visibleMarkers.current = drawStaffMarkers(context, listVisibleMarkers(), selectedUserId);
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
