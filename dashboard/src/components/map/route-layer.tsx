import type { PatrolCheckpoint } from '@beatline/api-client';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Polyline } from 'react-leaflet';

import { PinMarker } from './pin-marker';
import { useToLatLng } from './projection';

const ROUTE_STYLE = { color: 'var(--color-muted)', weight: 2.5, dashArray: '1 7' };

interface RouteLayerProps {
  /** In the route's order. */
  checkpoints: readonly PatrolCheckpoint[];
  /** Omitted for a route that is shown without a patrol. */
  visitedIds?: ReadonlySet<string>;
  onSelect?: (checkpointId: string) => void;
}

/** Numbered checkpoints, ticked once visited, and a dotted line to each that is not. */
export function RouteLayer({ checkpoints, visitedIds, onSelect }: RouteLayerProps): ReactNode {
  const toLatLng = useToLatLng();
  const unvisitedVariant = visitedIds ? 'outline' : 'primary';
  const remainingSegments = checkpoints.flatMap((checkpoint, index) =>
    index === 0 || visitedIds?.has(checkpoint.id)
      ? []
      : [[checkpoints[index - 1], checkpoint].map(toLatLng)],
  );
  return (
    <>
      <Polyline positions={remainingSegments} pathOptions={ROUTE_STYLE} interactive={false} />
      {checkpoints.map((checkpoint, index) => {
        const isVisited = visitedIds?.has(checkpoint.id);
        return (
          <PinMarker
            key={checkpoint.id}
            position={checkpoint}
            label={`${index + 1}. ${checkpoint.name}${isVisited ? ' (visited)' : ''}`}
            variant={isVisited ? 'success' : unvisitedVariant}
            sizePx={visitedIds ? 24 : 30}
            onClick={onSelect && (() => onSelect(checkpoint.id))}
          >
            {isVisited ? <Check /> : index + 1}
          </PinMarker>
        );
      })}
    </>
  );
}
