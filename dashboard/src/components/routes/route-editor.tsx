import {
  type CheckpointResponse,
  createRoute,
  type RouteResponse,
  updateRoute,
} from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as yup from 'yup';

import { EditorPanel } from '@/components/map-editor/editor-panel';
import { FitView } from '@/components/map-editor/fit-view';
import { useSaveRecord } from '@/components/map-editor/use-save-record';
import { SelectField, SwitchField, TextField } from '@/components/ui/form-inputs';
import { buildIntegerSchema, nameSchema } from '@/lib/field-schemas';
import { useSites } from '@/lib/query/configuration';
import { buildRecordOptions, getOnlyRecordId } from '@/lib/record-options';

import { CheckpointPicker } from './checkpoint-picker';
import { RouteActions } from './route-actions';
import { resolveCheckpoints } from './route-checkpoints';

const DEFAULT_EXPECTED_MINUTES = 30;
// Reactivating a route restores all of its assignments.
const UPDATE_TIMEOUT_MS = 120_000;

const routeSchema = yup.object({
  name: nameSchema,
  siteId: yup.string().required('Choose a site.'),
  checkpointIds: yup.array(yup.string().defined()).min(1, 'Add at least one checkpoint.').defined(),
  expectedMinutes: buildIntegerSchema(1, 1440),
  active: yup.boolean().defined(),
});

type RouteValues = yup.InferType<typeof routeSchema>;

interface RouteEditorProps {
  route: RouteResponse | undefined;
  checkpoints: CheckpointResponse[];
  onClose: () => void;
}

export function RouteEditor({ route, checkpoints, onClose }: RouteEditorProps): ReactNode {
  const sites = useSites();
  const [initialCheckpoints] = useState(() =>
    resolveCheckpoints(route?.checkpointIds ?? [], checkpoints),
  );
  const form = useForm({
    resolver: yupResolver(routeSchema),
    defaultValues: {
      name: route?.name ?? '',
      siteId: route?.siteId ?? getOnlyRecordId(sites),
      checkpointIds: initialCheckpoints.map(checkpoint => checkpoint.id),
      expectedMinutes: route?.expectedMinutes ?? DEFAULT_EXPECTED_MINUTES,
      active: route?.active ?? true,
    },
  });
  const { control } = form;
  const checkpointIds = useController({ control, name: 'checkpointIds' });
  const saveRoute = useSaveRecord<RouteValues>('routes', route?.id, {
    create: createRoute,
    update: options => updateRoute({ ...options, timeout: UPDATE_TIMEOUT_MS }),
  });

  return (
    <EditorPanel
      title={route ? 'Edit route' : 'New route'}
      form={form}
      actions={route && <RouteActions route={route} onArchived={onClose} />}
      onSave={saveRoute}
      onClose={onClose}
    >
      <FitView positions={initialCheckpoints} />
      <TextField control={control} name="name" label="Name" autoFocus />
      <SelectField
        control={control}
        name="siteId"
        label="Site"
        placeholder="Choose a site"
        options={buildRecordOptions(sites)}
      />
      <TextField
        control={control}
        name="expectedMinutes"
        label="Expected duration (minutes)"
        inputMode="numeric"
        hint="A patrol is on time if it takes up to 20% longer."
      />
      <CheckpointPicker
        checkpoints={checkpoints}
        selectedIds={checkpointIds.field.value}
        error={checkpointIds.fieldState.error?.message}
        onChange={checkpointIds.field.onChange}
      />
      {route && (
        <SwitchField
          control={control}
          name="active"
          label="Active"
          hint="Switching it off cancels upcoming rounds and pauses its schedules."
        />
      )}
    </EditorPanel>
  );
}
