import { divIcon, type LatLng, latLng, type LatLngBounds, latLngBounds } from 'leaflet';
import { type ReactNode, useMemo, useState } from 'react';
import { ImageOverlay, Marker, Rectangle } from 'react-leaflet';

import { moveBounds } from './plan-bounds';

const OUTLINE_STYLE = { color: 'var(--color-map-site)', weight: 2, dashArray: '5 5', fill: false };
// The class that Geoman gives its own handles.
const HANDLE_ICON = divIcon({ className: 'marker-icon', iconSize: [16, 16] });
// Above the checkpoints' markers.
const HANDLE_Z_INDEX_OFFSET = 1000;

interface DragHandleProps {
  position: LatLng;
  computeBounds: (position: LatLng) => LatLngBounds;
  onDrag: (bounds: LatLngBounds) => void;
  onDragEnd: (bounds: LatLngBounds) => void;
}

function DragHandle({
  position: { lat, lng },
  computeBounds,
  onDrag,
  onDragEnd,
}: DragHandleProps): ReactNode {
  // react-leaflet moves the marker for each new `position` object, which would interrupt a drag.
  const position = useMemo(() => latLng(lat, lng), [lat, lng]);
  return (
    <Marker
      draggable
      position={position}
      icon={HANDLE_ICON}
      zIndexOffset={HANDLE_Z_INDEX_OFFSET}
      eventHandlers={{
        drag: event => onDrag(computeBounds(event.target.getLatLng())),
        dragend: event => onDragEnd(computeBounds(event.target.getLatLng())),
      }}
    />
  );
}

interface EditablePlanProps {
  imageUrl: string;
  bounds: LatLngBounds;
  onChange: (bounds: LatLngBounds) => void;
}

export function EditablePlan({ imageUrl, bounds, onChange }: EditablePlanProps): ReactNode {
  const [draggedBounds, setDraggedBounds] = useState<LatLngBounds>();
  const corners = [
    bounds.getNorthWest(),
    bounds.getNorthEast(),
    bounds.getSouthEast(),
    bounds.getSouthWest(),
  ];

  function commitBounds(newBounds: LatLngBounds): void {
    setDraggedBounds(undefined);
    onChange(newBounds);
  }

  return (
    <>
      <ImageOverlay
        url={imageUrl}
        bounds={draggedBounds ?? bounds}
        pane="sitePlans"
        alt="The site plan being positioned"
        className="map-imagery"
      />
      <Rectangle bounds={draggedBounds ?? bounds} pathOptions={OUTLINE_STYLE} interactive={false} />
      <DragHandle
        position={bounds.getCenter()}
        computeBounds={center => moveBounds(bounds, center)}
        onDrag={setDraggedBounds}
        onDragEnd={commitBounds}
      />
      {corners.map((corner, index) => {
        const oppositeCorner = corners[(index + 2) % corners.length];
        return (
          <DragHandle
            key={index}
            position={corner}
            computeBounds={position => latLngBounds(position, oppositeCorner)}
            onDrag={setDraggedBounds}
            onDragEnd={commitBounds}
          />
        );
      })}
    </>
  );
}
