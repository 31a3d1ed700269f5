// Geoman's drawing and editing modes, each active while its component is mounted.
import type { ZoneKind, ZoneShape } from '@beatline/api-client';
import { type Circle, circle, type LatLngTuple, type Layer, type Polygon, polygon } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from 'react-leaflet';

import { ZONE_STYLES } from '@/components/map/zone-layer';
import { unwrapLongitude } from '@/lib/map-geometry';
import { parsePositions } from '@/lib/zones/coordinates';

// Geoman shows the handles nearest to the pointer. A thousand would make dragging slow.
const MAX_VISIBLE_HANDLES = 60;

interface DrawingToolProps {
  kind: ZoneKind;
  shape: ZoneShape;
  onChange: (layer: Layer) => void;
}

export function DrawingTool({ kind, shape, onChange }: DrawingToolProps): null {
  const map = useMap();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    function handleCreate({ layer }: { layer: Layer }): void {
      layer.remove();
      handleChange(layer);
    }

    map.on('pm:create', handleCreate);
    map.pm.enableDraw(shape === 'circle' ? 'Circle' : 'Polygon', {
      snappable: false,
      tooltips: false,
      templineStyle: ZONE_STYLES[kind],
      hintlineStyle: { ...ZONE_STYLES[kind], dashArray: '5 5' },
    });
    return () => {
      map.off('pm:create', handleCreate);
      map.pm.disableDraw();
    };
  }, [kind, map, shape]);
  return null;
}

function createLayer(
  shape: ZoneShape,
  latLngs: LatLngTuple[],
  radiusM: number,
): Circle | Polygon | undefined {
  if (shape === 'polygon') {
    return latLngs.length >= 3 ? polygon(latLngs) : undefined;
  }
  const isComplete = latLngs.length === 1 && radiusM > 0 && Number.isFinite(radiusM);
  return isComplete ? circle(latLngs[0], { radius: radiusM }) : undefined;
}

interface EditableShapeProps extends DrawingToolProps {
  /** The centre or the vertices, as typed. Incomplete text draws nothing. */
  coordinates: string;
  radiusM: number;
}

export function EditableShape({
  kind,
  shape,
  coordinates,
  radiusM,
  onChange,
}: EditableShapeProps): null {
  const map = useMap();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const latLngs = parsePositions(coordinates).map(({ lat, lng }): LatLngTuple => [
      lat,
      unwrapLongitude(lng, map.getCenter().lng),
    ]);
    const layer = createLayer(shape, latLngs, radiusM);
    if (!layer) {
      return undefined;
    }
    layer.setStyle({ ...ZONE_STYLES[kind], weight: 3, fillOpacity: 0.12 }).addTo(map);
    layer.pm.enable({
      snappable: false,
      removeLayerBelowMinVertexCount: false,
      limitMarkersToCount: MAX_VISIBLE_HANDLES,
    });
    layer.on('pm:edit', () => handleChange(layer));
    return () => {
      layer.off('pm:edit');
      layer.pm.disable();
      layer.remove();
    };
  }, [coordinates, kind, map, radiusM, shape]);
  return null;
}
