import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Overlay } from 'react-native-maps';

import type { MapViewProps } from '../../map';
import {
  convertToLatLng,
  convertToOverlayBounds,
  convertToPosition,
  convertToRegion,
  isDrawable,
} from './mapGeometry';
import { ShapeOverlay } from './ShapeOverlay';

const ANIMATION_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps on Android and Apple Maps on iOS. */
export function MapView(props: MapViewProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map, so a theme change remounts it.
  return <ThemedMapView key={props.isDark ? 'dark' : 'light'} {...props} />;
}

function ThemedMapView({
  viewport,
  padding,
  imageOverlays,
  shapes,
  markers,
  isInteractive,
  isDark,
  accessibilityLabel,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [isMapReady, setIsMapReady] = useState(false);

  // Android throws on a camera move before layout and ignores one before the map is ready. iOS
  // reports readiness only when tiles start to render, so `isMapReady` repeats the move without
  // being a precondition for it.
  useEffect(() => {
    if (hasLayout) {
      mapRef.current?.animateToRegion(convertToRegion(viewport), ANIMATION_DURATION_MS);
    }
  }, [viewport, hasLayout, isMapReady]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'box-only'}
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => setHasLayout(layout.width * layout.height > 0)}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(viewport)}
        mapPadding={padding}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        rotateEnabled={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={event => onPress?.(convertToPosition(event.nativeEvent.coordinate))}
      >
        {imageOverlays.map(({ id, uri, bounds }) => (
          <Overlay
            key={id}
            style={styles.imageOverlay}
            image={{ uri }}
            bounds={convertToOverlayBounds(bounds)}
          />
        ))}
        {shapes.filter(isDrawable).map((shape, index) => (
          <ShapeOverlay key={shape.id} shape={shape} zIndex={index + 1} />
        ))}
        {/* With the default `tracksViewChanges`, Android rasterises a marker after each layout and
            then stops. Turning it off can leave a bitmap taken before the first layout. */}
        {markers.map(({ id, position, view }, index) => (
          <Marker
            key={id}
            coordinate={convertToLatLng(position)}
            anchor={CENTER_ANCHOR}
            zIndex={index}
          >
            <View collapsable={false}>{view}</View>
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  imageOverlay: { zIndex: -1 },
});
