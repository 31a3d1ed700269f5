// Geoman extends Leaflet's classes, so it must load after Leaflet and before a map is created.
import 'leaflet';
import '@geoman-io/leaflet-geoman-free';
import '@geoman-io/leaflet-geoman-free/dist/leaflet-geoman.css';

import { Marker } from 'leaflet';
import { type ComponentProps, createContext, type ReactNode, use, useState } from 'react';
import { createPortal } from 'react-dom';

import { BaseMap } from '@/components/map/base-map';

import { CursorCoordinates } from './cursor-coordinates';
import { LocationTools } from './location-tools';

// Geoman's handles respond only to a pointer. Keyboard users type coordinates instead.
Marker.mergeOptions({ keyboard: false });

const PanelElementContext = createContext<HTMLElement | null>(null);

/** A map beside a panel. A child renders both its layers and, in `SidePanel`, its form or list. */
export function MapWorkspace({ children, ...props }: ComponentProps<typeof BaseMap>): ReactNode {
  const [panelElement, setPanelElement] = useState<HTMLElement | null>(null);
  return (
    <PanelElementContext value={panelElement}>
      <BaseMap {...props}>
        <LocationTools />
        <CursorCoordinates />
        {children}
      </BaseMap>
      <div
        ref={setPanelElement}
        className="flex w-80 shrink-0 flex-col border-l bg-surface xl:w-92"
      />
    </PanelElementContext>
  );
}

export function SidePanel({ children }: { children: ReactNode }): ReactNode {
  const panelElement = use(PanelElementContext);
  return panelElement && createPortal(children, panelElement);
}
