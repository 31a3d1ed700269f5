import type { MapMarker, MapShape, MapShapeStyle } from '@beatline/mobile/src/device/map';
import { divIcon, type PathOptions } from 'leaflet';
import { useMemo, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Circle, Marker, Polygon, Polyline } from 'react-leaflet';

import { convertToPosition } from '../../demo';
import styles from './map.module.css';

const BASE_LAYER_EXTENT_PX = 40_000;
/** Leaflet adds a marker's y coordinate to its z-index; this step outweighs any screen height. */
const MARKER_Z_INDEX_STEP = 10_000;

const WATER_POSITIONS = [
  { x: -BASE_LAYER_EXTENT_PX, y: 1040 },
  { x: 0, y: 1040 },
  { x: 150, y: 1090 },
  { x: 1850, y: 1090 },
  { x: 2000, y: 1030 },
  { x: BASE_LAYER_EXTENT_PX, y: 1030 },
  { x: 0, y: BASE_LAYER_EXTENT_PX },
].map(convertToPosition);

const ROAD_POSITIONS = [
  { x: -BASE_LAYER_EXTENT_PX, y: 64 },
  { x: BASE_LAYER_EXTENT_PX, y: 64 },
  { x: BASE_LAYER_EXTENT_PX, y: 95 },
  { x: -BASE_LAYER_EXTENT_PX, y: 95 },
].map(convertToPosition);

const LIGHT_BASE_COLORS = { water: '#bfdcf2', road: '#ffffff' };

/** The light colours as they appear under the app's site plan scrim. */
const DARK_BASE_COLORS = { water: '#596c87', road: '#767c8d' };

/** Continues the demo site plan's water and road beyond its edges, in place of map tiles. */
export function BaseLayer({ isDark }: { isDark: boolean }): ReactElement {
  const { water, road } = isDark ? DARK_BASE_COLORS : LIGHT_BASE_COLORS;
  const options = { stroke: false, fillOpacity: 1, interactive: false };
  return (
    <>
      <Polygon positions={WATER_POSITIONS} pathOptions={{ fillColor: water }} {...options} />
      <Polygon positions={ROAD_POSITIONS} pathOptions={{ fillColor: road }} {...options} />
    </>
  );
}

function buildPathOptions(style: MapShapeStyle): PathOptions {
  return {
    color: style.strokeColor,
    weight: style.strokeWidth,
    dashArray: style.isDashed ? [style.strokeWidth / 2, style.strokeWidth * 2.5] : undefined,
    fill: style.fillColor !== undefined,
    fillColor: style.fillColor,
    fillOpacity: 1,
  };
}

export function ShapeLayer({ shape }: { shape: MapShape }): ReactElement {
  const options = {
    pathOptions: buildPathOptions(shape.style),
    className: `map-shape-${shape.id}`,
    interactive: false,
  };
  switch (shape.type) {
    case 'circle':
      return <Circle center={shape.center} radius={shape.radiusM} {...options} />;
    case 'polygon':
      return <Polygon positions={shape.positions} {...options} />;
    case 'polyline':
      return <Polyline positions={shape.positions} {...options} />;
  }
}

export function MarkerLayer({ marker, index }: { marker: MapMarker; index: number }): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const icon = useMemo(
    () => divIcon({ html: container, className: styles.marker, iconSize: [0, 0] }),
    [container],
  );
  return (
    <>
      <Marker
        position={marker.position}
        icon={icon}
        zIndexOffset={index * MARKER_Z_INDEX_STEP}
        interactive={false}
        keyboard={false}
      />
      {createPortal(marker.view, container)}
    </>
  );
}
