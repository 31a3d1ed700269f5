import type { PatrolCheckpoint } from '@beatline/api-client';
import { QrCode } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { Circle } from 'react-leaflet';

import { PinMarker } from './pin-marker';
import { useToLatLng } from './projection';

const RADIUS_STYLE = {
  color: 'var(--color-map-site)',
  weight: 1,
  opacity: 0.6,
  fillOpacity: 0.1,
};

interface CheckpointLayerProps {
  checkpoints: readonly PatrolCheckpoint[];
  selectedId?: string;
  onSelect?: (checkpointId: string) => void;
}

/** Checkpoints with their radii, in no order. RouteLayer draws those of a route. */
export function CheckpointLayer({
  checkpoints,
  selectedId,
  onSelect,
}: CheckpointLayerProps): ReactNode {
  const toLatLng = useToLatLng();
  return checkpoints.map(checkpoint => (
    <Fragment key={checkpoint.id}>
      <Circle
        center={toLatLng(checkpoint)}
        radius={checkpoint.radiusM}
        pathOptions={RADIUS_STYLE}
        interactive={false}
      />
      <PinMarker
        position={checkpoint}
        label={checkpoint.name}
        variant={checkpoint.id === selectedId ? 'primary' : 'outline'}
        isSelected={checkpoint.id === selectedId}
        onClick={onSelect && (() => onSelect(checkpoint.id))}
      >
        <QrCode className="stroke-2!" />
      </PinMarker>
    </Fragment>
  ));
}
