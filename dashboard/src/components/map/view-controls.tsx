import type { Position } from '@beatline/api-client';
import { Maximize, Minus, Plus } from 'lucide-react';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useMap } from 'react-leaflet';

import { Button } from '@/components/ui/button';

import { MapOverlay } from './map-overlay';
import { useToLatLng } from './projection';

const MAX_FIT_ZOOM = 18;
const FIT_MARGIN_PX = 24;

export interface ViewControlsProps {
  /** What the map shows at first, and after "Fit to view". */
  fitPositions: readonly Position[];
  /** The map fits again when this changes, and not when `fitPositions` does. */
  fitKey: string;
  /** Pixels that an overlay covers. */
  fitPadding?: { top?: number; bottom?: number };
}

export function ViewControls({
  fitPositions,
  fitKey,
  fitPadding = {},
}: ViewControlsProps): ReactNode {
  const map = useMap();
  const toLatLng = useToLatLng();
  const canFit = fitPositions.length > 0;

  function fitView(): void {
    if (canFit) {
      map.fitBounds(fitPositions.map(toLatLng), {
        animate: false,
        maxZoom: MAX_FIT_ZOOM,
        paddingTopLeft: [FIT_MARGIN_PX, FIT_MARGIN_PX + (fitPadding.top ?? 0)],
        paddingBottomRight: [FIT_MARGIN_PX, FIT_MARGIN_PX + (fitPadding.bottom ?? 0)],
      });
    }
  }

  const handleFitKeyChange = useEffectEvent(fitView);
  useEffect(() => handleFitKeyChange(), [fitKey, canFit, toLatLng]);

  // Leaflet listens for the window's resize event, which a sidebar or a panel does not fire.
  useEffect(() => {
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  const buttons = [
    { label: 'Zoom in', icon: Plus, onClick: () => map.zoomIn() },
    { label: 'Zoom out', icon: Minus, onClick: () => map.zoomOut() },
    { label: 'Fit to view', icon: Maximize, onClick: fitView, disabled: !canFit },
  ];
  return (
    <MapOverlay className="right-4 bottom-4 flex flex-col rounded-control border bg-surface shadow-card">
      {buttons.map(({ label, icon: Icon, ...props }) => (
        <Button key={label} variant="ghost" size="icon" aria-label={label} title={label} {...props}>
          <Icon />
        </Button>
      ))}
    </MapOverlay>
  );
}
