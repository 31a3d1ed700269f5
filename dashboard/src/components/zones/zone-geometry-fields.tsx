import { Circle, type Layer, Polygon } from 'leaflet';
import { MousePointerClick, RotateCcw } from 'lucide-react';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { MAP_EDIT_OPTIONS, serializeLatLngs } from '@/components/map-editor/map-positions';
import { useFitOnInput } from '@/components/map-editor/use-fit-on-input';
import { Button } from '@/components/ui/button';
import { SelectField, TextareaField, TextField } from '@/components/ui/form-inputs';
import { Notice } from '@/components/ui/notice';

import { DrawingTool, EditableShape } from './shape-tools';
import type { ZoneValues } from './zone-form';

const SHAPE_OPTIONS = [
  { value: 'polygon', label: 'Polygon' },
  { value: 'circle', label: 'Circle' },
];

const DRAWING_INSTRUCTIONS = {
  polygon: 'Click each corner on the map, then the first one again.',
  circle: 'Click the centre on the map, then the edge.',
};

/** The typed coordinates and the shape on the map. Editing either one updates the other. */
export function ZoneGeometryFields({ form }: { form: UseFormReturn<ZoneValues> }): ReactNode {
  const { control, setValue } = form;
  const [kind, shape, radiusM] = useWatch({ control, name: ['kind', 'shape', 'radiusM'] });
  const coordinatesField = shape === 'circle' ? 'center' : 'polygon';
  const coordinates = useWatch({ control, name: coordinatesField });
  const handleInput = useFitOnInput(coordinates);

  function storeGeometry(layer: Layer): void {
    if (layer instanceof Circle) {
      setValue('center', serializeLatLngs([layer.getLatLng()]), MAP_EDIT_OPTIONS);
      setValue('radiusM', Math.round(layer.getRadius()), MAP_EDIT_OPTIONS);
    } else if (layer instanceof Polygon) {
      setValue('polygon', serializeLatLngs(layer.getLatLngs().flat(2)), MAP_EDIT_OPTIONS);
    }
  }

  return (
    <>
      <div className="flex items-end gap-2">
        <SelectField
          control={control}
          name="shape"
          label="Shape"
          options={SHAPE_OPTIONS}
          className="flex-1"
        />
        <Button
          variant="secondary"
          disabled={!coordinates}
          onClick={() => setValue(coordinatesField, '', { shouldDirty: true })}
        >
          <RotateCcw />
          Redraw
        </Button>
      </div>
      <Notice tone="info" icon={MousePointerClick}>
        {coordinates ? 'Drag the handles to adjust it.' : DRAWING_INSTRUCTIONS[shape]}
      </Notice>
      {shape === 'circle' ? (
        <div className="grid grid-cols-[1fr_5.25rem] gap-2">
          <TextField
            control={control}
            name="center"
            label="Centre"
            onInput={handleInput}
            hint="Latitude, longitude"
          />
          <TextField control={control} name="radiusM" label="Radius (m)" inputMode="decimal" />
        </div>
      ) : (
        <TextareaField
          control={control}
          name="polygon"
          label="Corners"
          onInput={handleInput}
          rows={4}
          hint="Latitude, longitude, one corner per line. Right-click a handle to remove its corner."
        />
      )}
      {coordinates ? (
        <EditableShape
          kind={kind}
          shape={shape}
          coordinates={coordinates}
          radiusM={Number(radiusM)}
          onChange={storeGeometry}
        />
      ) : (
        <DrawingTool kind={kind} shape={shape} onChange={storeGeometry} />
      )}
    </>
  );
}
