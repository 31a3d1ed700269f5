import type { ComponentType, ReactElement } from 'react';

import type { Position } from './location';

export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapImageOverlay {
  id: string;
  uri: string;
  bounds: MapBounds;
}

export interface MapShapeStyle {
  strokeColor: string;
  strokeWidth: number;
  fillColor?: string;
  isDashed?: boolean;
}

export type MapShape = { id: string; style: MapShapeStyle } & (
  | { type: 'circle'; center: Position; radiusM: number }
  | { type: 'polygon' | 'polyline'; positions: Position[] }
);

export interface MapMarker {
  /** Must change when the appearance of `view` changes, because native maps rasterise markers. */
  id: string;
  position: Position;
  /** Centred on `position`. */
  view: ReactElement;
}

export interface MapViewProps {
  /** The area to show. The map moves whenever it receives a different object. */
  viewport: MapBounds;
  /** Edges of the map that other views cover, in points. */
  padding?: { top: number; right: number; bottom: number; left: number };
  imageOverlays: MapImageOverlay[];
  shapes: MapShape[];
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  isInteractive: boolean;
  isDark: boolean;
  accessibilityLabel: string;
  onPress?(position: Position): void;
}

/** The component fills its parent view. */
export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
}
