import 'leaflet/dist/leaflet.css';

import type { MapAdapter, MapBounds, MapViewProps } from '@beatline/mobile/src/device/map';
import type { LatLngBoundsLiteral } from 'leaflet';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ImageOverlay, MapContainer, Pane, useMapEvents } from 'react-leaflet';

import styles from './map.module.css';
import { BaseLayer, MarkerLayer, ShapeLayer } from './mapLayers';

const MAX_ZOOM = 20;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function convertBounds({ north, south, east, west }: MapBounds): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east < west ? east + 360 : east],
  ];
}

function MapController({ viewport, padding = NO_PADDING, onPress }: MapViewProps): null {
  const map = useMapEvents({
    click: event => {
      const { lat, lng } = event.latlng.wrap();
      onPress?.({ lat, lng });
    },
  });

  const fitViewport = useEffectEvent(() => {
    const { x: width, y: height } = map.invalidateSize({ animate: false }).getSize();
    // A screen that navigation has hidden has no area, and Leaflet would compute a zoom of NaN.
    if (width <= padding.left + padding.right || height <= padding.top + padding.bottom) {
      return;
    }
    map.fitBounds(convertBounds(viewport), {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    });
    // Redraws the shapes on whole pixels, so that a scrim covers its site plan exactly.
    map.fire('moveend');
  });

  useEffect(() => {
    // The observer also reports the initial size, which applies each new viewport and padding.
    const observer = new ResizeObserver(() => fitViewport());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, viewport, padding.top, padding.right, padding.bottom, padding.left]);

  return null;
}

export function FakeMapView(props: MapViewProps): ReactElement {
  const { viewport, imageOverlays, shapes, markers, isInteractive, isDark } = props;
  return (
    <div
      className={styles.map}
      role="group"
      aria-label={props.accessibilityLabel}
      data-dark={isDark}
      data-interactive={isInteractive}
    >
      <MapContainer
        center={[viewport.north, viewport.west]}
        zoom={16}
        maxZoom={MAX_ZOOM}
        zoomSnap={0}
        zoomAnimation={false}
        zoomControl={false}
        attributionControl={false}
        keyboard={false}
        trackResize={false}
      >
        <MapController {...props} />
        <Pane name="base" className={styles.basePane}>
          <BaseLayer isDark={isDark} />
        </Pane>
        <Pane name="images" className={styles.imagePane}>
          {imageOverlays.map(({ id, uri, bounds }) => (
            <ImageOverlay key={id} url={uri} bounds={convertBounds(bounds)} />
          ))}
        </Pane>
        {shapes.map(shape => (
          <ShapeLayer key={shape.id} shape={shape} />
        ))}
        {markers.map((marker, index) => (
          <MarkerLayer key={marker.id} marker={marker} index={index} />
        ))}
      </MapContainer>
    </div>
  );
}

/** Draws the map with Leaflet and loads no tiles. */
export class FakeBrowserMapAdapter implements MapAdapter {
  readonly MapView = FakeMapView;
}
