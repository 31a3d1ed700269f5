import {
  divIcon,
  type LatLng,
  latLng,
  type LatLngBounds,
  latLngBounds,
  type Map as LeafletMap,
  point,
} from 'leaflet';
import type { ReactNode } from 'react';
import { ImageOverlay, Marker, Rectangle } from 'react-leaflet';

import { unwrapLongitude } from '@/lib/map-geometry';
import { parsePosition } from '@/lib/zones/coordinates';

const VIEW_COVERAGE = 0.7;
const OUTLINE_STYLE = { color: 'var(--color-map-site)', weight: 2, dashArray: '5 5', fill: false };
// The class that Geoman gives its own handles.
const HANDLE_ICON = divIcon({ className: 'marker-icon', iconSize: [16, 16] });

/** Return undefined unless both texts are positions, and in the right order. */
export function parseBounds(
  northWestText: string,
  southEastText: string,
): LatLngBounds | undefined {
  const northWest = parsePosition(northWestText);
  const southEast = parsePosition(southEastText);
  if (!northWest || !southEast) {
    return undefined;
  }
  const east = unwrapLongitude(southEast.lng, northWest.lng);
  const isOrdered = northWest.lat > southEast.lat && northWest.lng < east;
  return isOrdered ? latLngBounds(northWest, [southEast.lat, east]) : undefined;
}

/** Return bounds in the middle of the map's view that have the proportions of `image`. */
export function computeCenteredBounds(
  map: LeafletMap,
  image: { width: number; height: number },
): LatLngBounds {
  const viewSize = map.getSize();
  const scale = VIEW_COVERAGE * Math.min(viewSize.x / image.width, viewSize.y / image.height);
  const halfSize = point(image.width, image.height).multiplyBy(scale / 2);
  const center = viewSize.divideBy(2);
  return latLngBounds(
    map.containerPointToLatLng(center.subtract(halfSize)),
    map.containerPointToLatLng(center.add(halfSize)),
  );
}

function moveBounds(bounds: LatLngBounds, newCenter: LatLng): LatLngBounds {
  const center = bounds.getCenter();
  return latLngBounds(
    [bounds.getNorthWest(), bounds.getSouthEast()].map(({ lat, lng }) =>
      latLng(lat + newCenter.lat - center.lat, lng + newCenter.lng - center.lng),
    ),
  );
}

interface HandleProps {
  position: LatLng;
  onMove: (position: LatLng) => void;
}

function Handle({ position, onMove }: HandleProps): ReactNode {
  return (
    <Marker
      draggable
      position={position}
      icon={HANDLE_ICON}
      eventHandlers={{ dragend: event => onMove(event.target.getLatLng()) }}
    />
  );
}

interface EditablePlanProps {
  imageUrl: string;
  bounds: LatLngBounds;
  onChange: (bounds: LatLngBounds) => void;
}

export function EditablePlan({ imageUrl, bounds, onChange }: EditablePlanProps): ReactNode {
  const corners = [
    bounds.getNorthWest(),
    bounds.getNorthEast(),
    bounds.getSouthEast(),
    bounds.getSouthWest(),
  ];
  return (
    <>
      <ImageOverlay
        url={imageUrl}
        bounds={bounds}
        pane="sitePlans"
        alt="The site plan being positioned"
        className="map-imagery"
      />
      <Rectangle bounds={bounds} pathOptions={OUTLINE_STYLE} interactive={false} />
      <Handle
        position={bounds.getCenter()}
        onMove={center => onChange(moveBounds(bounds, center))}
      />
      {corners.map((corner, index) => {
        const oppositeCorner = corners[(index + 2) % corners.length];
        return (
          <Handle
            key={index}
            position={corner}
            onMove={position => onChange(latLngBounds(position, oppositeCorner))}
          />
        );
      })}
    </>
  );
}
