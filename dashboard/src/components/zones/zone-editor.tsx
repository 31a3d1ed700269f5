import { archiveZone, createZone, updateZone, type ZoneResponse } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import { Archive } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ConfirmButton } from '@/components/map-editor/confirm-button';
import { EditorPanel } from '@/components/map-editor/editor-panel';
import { useSaveRecord } from '@/components/map-editor/use-save-record';
import { SelectField, SwitchField, TextField } from '@/components/ui/form-inputs';
import { useSites } from '@/lib/query/configuration';
import { getDefaultAlerts, ZONE_KIND_OPTIONS, ZONE_KIND_TEXTS } from '@/lib/zones/options';

import {
  buildNewZoneValues,
  buildZoneFields,
  buildZoneValues,
  type ZoneFields,
  zoneSchema,
} from './zone-form';
import { ZoneGeometryFields } from './zone-geometry-fields';

interface ZoneEditorProps {
  zone: ZoneResponse | undefined;
  onClose: () => void;
}

function describeArchiving({ kind }: ZoneResponse): string {
  const consequence =
    kind === 'site'
      ? 'Guards will no longer be able to check in here. Its routes stay until you archive them too.'
      : 'It will disappear from every map and raise no more alerts.';
  return `${consequence} Past records are kept.`;
}

export function ZoneEditor({ zone, onClose }: ZoneEditorProps): ReactNode {
  const defaultKind = useSites().length === 0 ? 'site' : 'restricted';
  const form = useForm({
    resolver: yupResolver(zoneSchema),
    defaultValues: zone ? buildZoneValues(zone) : buildNewZoneValues(defaultKind),
  });
  const { control, setValue } = form;
  const kind = useWatch({ control, name: 'kind' });
  const saveZone = useSaveRecord<ZoneFields>('zones', zone?.id, {
    create: createZone,
    update: updateZone,
  });

  useEffect(() => {
    if (!zone) {
      const { alertOnEnter, alertOnExit } = getDefaultAlerts(kind);
      setValue('alertOnEnter', alertOnEnter);
      setValue('alertOnExit', alertOnExit);
    }
  }, [kind, setValue, zone]);

  const actions = zone && (
    <ConfirmButton
      icon={Archive}
      label="Archive zone"
      dialogTitle={`Archive ${zone.name}?`}
      dialogDescription={describeArchiving(zone)}
      successMessage={`${zone.name} archived`}
      resource="zones"
      sendRequest={() => archiveZone({ path: { id: zone.id } })}
      onDone={onClose}
    />
  );

  return (
    <EditorPanel
      title={zone ? 'Edit zone' : 'New zone'}
      form={form}
      actions={actions}
      onSave={values => saveZone(buildZoneFields(values))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoFocus />
      <SelectField
        control={control}
        name="kind"
        label="Kind"
        options={ZONE_KIND_OPTIONS}
        hint={ZONE_KIND_TEXTS[kind].hint}
      />
      <ZoneGeometryFields form={form} />
      <SwitchField control={control} name="alertOnEnter" label="Alert when a guard enters" />
      <SwitchField control={control} name="alertOnExit" label="Alert when a guard leaves" />
    </EditorPanel>
  );
}
