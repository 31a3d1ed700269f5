import {
  type CheckpointCreate,
  type CheckpointResponse,
  createCheckpoint,
  updateCheckpoint,
} from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import { MousePointerClick } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useMapEvent } from 'react-leaflet';
import * as yup from 'yup';

import { EditorPanel } from '@/components/map-editor/editor-panel';
import { MAP_EDIT_OPTIONS, serializeLatLngs } from '@/components/map-editor/map-positions';
import { useFitOnInput } from '@/components/map-editor/use-fit-on-input';
import { useSaveRecord } from '@/components/map-editor/use-save-record';
import { CheckpointLayer } from '@/components/map/checkpoint-layer';
import { SelectField, SwitchField, TextareaField, TextField } from '@/components/ui/form-inputs';
import { Notice } from '@/components/ui/notice';
import { buildNumberSchema, buildTextSchema, nameSchema } from '@/lib/field-schemas';
import { useZones } from '@/lib/query/configuration';
import { buildRecordOptions } from '@/lib/record-options';
import { parsePositions, positionTextSchema, serializePositions } from '@/lib/zones/coordinates';
import {
  CHECKPOINT_DEFAULTS,
  VERIFICATION_MODES,
  VERIFICATION_OPTIONS,
  VERIFICATION_TEXTS,
} from '@/lib/zones/options';

import { CheckpointActions } from './checkpoint-actions';

const DRAFT_ID = 'draft';

const checkpointSchema = yup.object({
  name: nameSchema,
  position: positionTextSchema,
  radiusM: buildNumberSchema(10, 200),
  verificationMode: yup.string().oneOf(VERIFICATION_MODES).defined(),
  selfieRequired: yup.boolean().defined(),
  zoneId: yup.string().defined(),
  instructions: buildTextSchema(5000),
});

type CheckpointValues = yup.InferType<typeof checkpointSchema>;
type CheckpointFields = Omit<CheckpointCreate, 'id'>;

function buildValues(checkpoint: CheckpointResponse | undefined): CheckpointValues {
  const { radiusM, verificationMode, selfieRequired } = checkpoint ?? CHECKPOINT_DEFAULTS;
  return {
    name: checkpoint?.name ?? '',
    position: serializePositions(checkpoint ? [checkpoint] : []),
    radiusM,
    verificationMode,
    selfieRequired,
    zoneId: checkpoint?.zoneId ?? '',
    instructions: checkpoint?.instructions ?? '',
  };
}

function buildFields({ position, zoneId, ...fields }: CheckpointValues): CheckpointFields {
  return { ...fields, ...parsePositions(position)[0], zoneId: zoneId || null };
}

interface CheckpointEditorProps {
  checkpoint: CheckpointResponse | undefined;
  onClose: () => void;
}

export function CheckpointEditor({ checkpoint, onClose }: CheckpointEditorProps): ReactNode {
  const zones = useZones().data ?? [];
  const form = useForm({
    resolver: yupResolver(checkpointSchema),
    defaultValues: buildValues(checkpoint),
  });
  const { control, setValue } = form;
  const [position, radiusM, verificationMode] = useWatch({
    control,
    name: ['position', 'radiusM', 'verificationMode'],
  });
  const handleInput = useFitOnInput(position);
  const saveCheckpoint = useSaveRecord<CheckpointFields>('checkpoints', checkpoint?.id, {
    create: createCheckpoint,
    update: updateCheckpoint,
  });
  useMapEvent('click', ({ latlng }) => {
    setValue('position', serializeLatLngs([latlng]), MAP_EDIT_OPTIONS);
    if (!form.getValues('name')) {
      form.setFocus('name');
    }
  });

  const draft = { id: DRAFT_ID, name: 'This checkpoint', radiusM: Number(radiusM) || 0 };
  return (
    <EditorPanel
      title={checkpoint ? 'Edit checkpoint' : 'New checkpoint'}
      form={form}
      actions={checkpoint && <CheckpointActions checkpoint={checkpoint} onArchived={onClose} />}
      onSave={values => saveCheckpoint(buildFields(values))}
      onClose={onClose}
    >
      <CheckpointLayer
        checkpoints={parsePositions(position).map(center => ({ ...draft, ...center }))}
        selectedId={DRAFT_ID}
      />
      <TextField control={control} name="name" label="Name" autoFocus />
      <Notice tone="info" icon={MousePointerClick}>
        Click the map to {position ? 'move' : 'place'} the checkpoint.
      </Notice>
      <div className="grid grid-cols-[1fr_5.25rem] gap-2">
        <TextField
          control={control}
          name="position"
          label="Position"
          onInput={handleInput}
          hint="Latitude, longitude"
        />
        <TextField control={control} name="radiusM" label="Radius (m)" inputMode="decimal" />
      </div>
      <SelectField
        control={control}
        name="verificationMode"
        label="Proof of visit"
        options={VERIFICATION_OPTIONS}
        hint={VERIFICATION_TEXTS[verificationMode].hint}
      />
      <SwitchField control={control} name="selfieRequired" label="Ask for a selfie" />
      <SelectField
        control={control}
        name="zoneId"
        label="Zone (optional)"
        emptyLabel="No zone"
        options={buildRecordOptions(zones)}
      />
      <TextareaField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        rows={2}
        hint="What the guard should check here."
      />
    </EditorPanel>
  );
}
