import {
  createSitePlan,
  deleteSitePlan,
  type SitePlanCreate,
  type SitePlanResponse,
  updateSitePlan,
} from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { LatLngBounds } from 'leaflet';
import { Move, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useMap } from 'react-leaflet';
import * as yup from 'yup';

import { ConfirmButton } from '@/components/map-editor/confirm-button';
import { EditorPanel } from '@/components/map-editor/editor-panel';
import { MAP_EDIT_OPTIONS, serializeLatLngs } from '@/components/map-editor/map-positions';
import { useFitOnInput } from '@/components/map-editor/use-fit-on-input';
import { useSaveRecord } from '@/components/map-editor/use-save-record';
import { TextField } from '@/components/ui/form-inputs';
import { Notice } from '@/components/ui/notice';
import { nameSchema } from '@/lib/field-schemas';
import { parsePositions, positionTextSchema, serializePositions } from '@/lib/zones/coordinates';

import { EditablePlan } from './editable-plan';
import { computeCenteredBounds, parseBounds } from './plan-bounds';
import { PlanImageField, type UploadedImage } from './plan-image-field';

const planSchema = yup.object({
  name: nameSchema,
  imageUrl: yup.string().required('Choose the image of the plan.'),
  northWest: positionTextSchema,
  southEast: positionTextSchema.test(
    'corner-order',
    'This corner must lie south and east of the top left corner.',
    (southEast, { parent }) => Boolean(parseBounds(parent.northWest, southEast)),
  ),
});

type PlanValues = yup.InferType<typeof planSchema>;
type PlanFields = Omit<SitePlanCreate, 'id'>;

const NEW_PLAN_VALUES: PlanValues = { name: '', imageUrl: '', northWest: '', southEast: '' };

function buildValues({ name, imageUrl, north, south, east, west }: SitePlanResponse): PlanValues {
  return {
    name,
    imageUrl,
    northWest: serializePositions([{ lat: north, lng: west }]),
    southEast: serializePositions([{ lat: south, lng: east }]),
  };
}

function buildFields({ name, imageUrl, northWest, southEast }: PlanValues): PlanFields {
  const [{ lat: north, lng: west }] = parsePositions(northWest);
  const [{ lat: south, lng: east }] = parsePositions(southEast);
  return { name, imageUrl, north, south, east, west };
}

interface SitePlanEditorProps {
  plan: SitePlanResponse | undefined;
  onClose: () => void;
}

export function SitePlanEditor({ plan, onClose }: SitePlanEditorProps): ReactNode {
  const map = useMap();
  const form = useForm({
    resolver: yupResolver(planSchema),
    defaultValues: plan ? buildValues(plan) : NEW_PLAN_VALUES,
  });
  const { control, getValues, setValue } = form;
  const [imageUrl, northWest, southEast] = useWatch({
    control,
    name: ['imageUrl', 'northWest', 'southEast'],
  });
  const bounds = parseBounds(northWest, southEast);
  const handleInput = useFitOnInput(`${northWest}\n${southEast}`);
  const savePlan = useSaveRecord<PlanFields>('site-plans', plan?.id, {
    create: createSitePlan,
    update: updateSitePlan,
  });

  function storeBounds(newBounds: LatLngBounds): void {
    setValue('northWest', serializeLatLngs([newBounds.getNorthWest()]), MAP_EDIT_OPTIONS);
    setValue('southEast', serializeLatLngs([newBounds.getSouthEast()]), MAP_EDIT_OPTIONS);
  }

  function storeImage(image: UploadedImage): void {
    setValue('imageUrl', image.url, MAP_EDIT_OPTIONS);
    setValue('name', getValues('name') || image.name, MAP_EDIT_OPTIONS);
    if (!bounds) {
      storeBounds(computeCenteredBounds(map, image));
    }
  }

  const actions = plan && (
    <ConfirmButton
      icon={Trash2}
      label="Remove site plan"
      dialogTitle={`Remove ${plan.name}?`}
      dialogDescription="It will disappear from every map, on guards' phones too. Zones and checkpoints stay."
      successMessage={`${plan.name} removed`}
      resource="site-plans"
      sendRequest={() => deleteSitePlan({ path: { id: plan.id } })}
      onDone={onClose}
    />
  );

  return (
    <EditorPanel
      title={plan ? 'Edit site plan' : 'New site plan'}
      form={form}
      actions={actions}
      onSave={values => savePlan(buildFields(values))}
      onClose={onClose}
    >
      <PlanImageField error={form.formState.errors.imageUrl?.message} onUpload={storeImage} />
      <TextField control={control} name="name" label="Name" />
      {imageUrl && bounds && (
        <>
          <EditablePlan imageUrl={imageUrl} bounds={bounds} onChange={storeBounds} />
          <Notice tone="info" icon={Move}>
            Drag the middle handle to move the plan, and a corner to resize it.
          </Notice>
        </>
      )}
      <TextField
        control={control}
        name="northWest"
        label="Top left corner"
        onInput={handleInput}
        hint="Latitude, longitude"
      />
      <TextField
        control={control}
        name="southEast"
        label="Bottom right corner"
        onInput={handleInput}
        hint="Latitude, longitude"
      />
    </EditorPanel>
  );
}
