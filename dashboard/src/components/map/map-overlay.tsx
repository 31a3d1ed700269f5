import type { ComponentProps, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from 'react-leaflet';

import { mergeClassNames } from '@/lib/class-names';

/** Floats above the map. It lies outside Leaflet's container, so the map gets none of its events. */
export function MapOverlay({ className, ...props }: ComponentProps<'div'>): ReactNode {
  const container = useMap().getContainer();
  return createPortal(
    <div className={mergeClassNames('absolute z-1000', className)} {...props} />,
    container.parentElement ?? container,
  );
}
