import { useMemo, type ReactElement } from 'react';

import type { Position } from '../../device/location';
import { SiteMap } from './SiteMap';
import { computeViewport } from './viewport';

const MARGIN_M = 100;

interface PositionMapProps {
  position: Position;
  subject: 'incident' | 'user';
  isInteractive?: boolean;
}

/** The surroundings of one recorded position. */
export function PositionMap({ position, subject, isInteractive }: PositionMapProps): ReactElement {
  const { lat, lng } = position;
  const viewport = useMemo(() => computeViewport([{ lat, lng }], MARGIN_M), [lat, lng]);
  return (
    <SiteMap
      label="Map of the location"
      viewport={viewport}
      incidentPosition={subject === 'incident' ? position : null}
      userPosition={subject === 'user' ? position : null}
      isInteractive={isInteractive}
    />
  );
}
