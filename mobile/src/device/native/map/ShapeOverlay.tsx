import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import type { MapShape } from '../../map';
import { convertToLatLng } from './mapGeometry';

// Dash lengths are in pixels on Android and in points on iOS.
const DASH_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;
const DASH_PATTERN = [8 * DASH_SCALE, 6 * DASH_SCALE];

interface ShapeOverlayProps {
  shape: MapShape;
  zIndex: number;
}

function ShapeOverlayView({ shape, zIndex }: ShapeOverlayProps): ReactElement {
  const { strokeColor, strokeWidth, fillColor = 'transparent', isDashed } = shape.style;
  const lineDashPattern = isDashed ? DASH_PATTERN : undefined;
  const commonProps = { strokeColor, strokeWidth, lineDashPattern, zIndex };

  if (shape.type === 'circle') {
    const center = convertToLatLng(shape.center);
    return <Circle {...commonProps} center={center} radius={shape.radiusM} fillColor={fillColor} />;
  }

  const coordinates = shape.positions.map(convertToLatLng);
  if (shape.type === 'polygon') {
    return <Polygon {...commonProps} coordinates={coordinates} fillColor={fillColor} />;
  }
  // With round caps, Android draws dots instead of dashes.
  const lineCap = isDashed ? 'butt' : 'round';
  return <Polyline {...commonProps} coordinates={coordinates} lineCap={lineCap} />;
}

/** Memoised, so that a replay's frame converts only the shapes that changed. */
export const ShapeOverlay = memo(ShapeOverlayView);
