import type { Position } from '@beatline/api-client';
import { latLngBounds, type Point, point } from 'leaflet';
import { Maximize, Minus, Plus } from 'lucide-react';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useMap } from 'react-leaflet';

import { Button } from '@/components/ui/button';

import { MapOverlay } from './map-overlay';
import { useToLatLng } from './projection';

const MAX_FIT_ZOOM = 18;
const FIT_MARGIN_PX = 24;
/** The corner of the map that the buttons cover. */
const CONTROLS_SIZE_PX = { width: 54, height: 126 };

export interface ViewControlsProps {
  /** What the map shows at first, and after "Fit to view". */
  fitPositions: readonly Position[];
  /** The map fits again when this changes, and not when `fitPositions` does. */
  fitKey: string;
  /** Pixels that an overlay covers. */
  fitPadding?: { top?: number; bottom?: number };
}

interface Padding {
  paddingTopLeft: Point;
  paddingBottomRight: Point;
}

/** The paddings that keep the content above or beside the buttons, the centred ones first. */
function listPaddings({ top = 0, bottom = 0 }: { top?: number; bottom?: number }): Padding[] {
  const margin = point(FIT_MARGIN_PX, FIT_MARGIN_PX);
  const { width, height } = CONTROLS_SIZE_PX;
  const above = margin.add([0, Math.max(bottom, height)]);
  const beside = margin.add([width, bottom]);
  return [
    { paddingTopLeft: margin.add([0, Math.max(top, height)]), paddingBottomRight: above },
    { paddingTopLeft: margin.add([width, top]), paddingBottomRight: beside },
    { paddingTopLeft: margin.add([0, top]), paddingBottomRight: above },
    { paddingTopLeft: margin.add([0, top]), paddingBottomRight: beside },
  ];
}

export function ViewControls({
  fitPositions,
  fitKey,
  fitPadding = {},
}: ViewControlsProps): ReactNode {
  const map = useMap();
  const toLatLng = useToLatLng();
  const canFit = fitPositions.length > 0;

  function fitView({ animate }: { animate: boolean }): void {
    if (!canFit) {
      return;
    }
    const bounds = latLngBounds(fitPositions.map(toLatLng));
    const getFitZoom = ({ paddingTopLeft, paddingBottomRight }: Padding): number =>
      Math.min(
        MAX_FIT_ZOOM,
        map.getBoundsZoom(bounds, false, paddingTopLeft.add(paddingBottomRight)),
      );
    // The first of those that show the content largest.
    const [padding] = listPaddings(fitPadding).toSorted(
      (left, right) => getFitZoom(right) - getFitZoom(left),
    );
    map.fitBounds(bounds, { ...padding, animate, maxZoom: MAX_FIT_ZOOM });
  }

  const handleFitKeyChange = useEffectEvent(() => fitView({ animate: false }));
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
    {
      label: 'Fit to view',
      icon: Maximize,
      onClick: () => fitView({ animate: true }),
      disabled: !canFit,
    },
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
