import type { ReactNode } from 'react';
import { ScaleControl } from 'react-leaflet';

import { useIsWorldView } from './use-is-world-view';

export function MapScale(): ReactNode {
  return !useIsWorldView() && <ScaleControl position="bottomleft" imperial={false} />;
}
