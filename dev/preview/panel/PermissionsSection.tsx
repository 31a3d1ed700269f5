import type { PermissionName, PermissionStatus } from '@beatline/mobile/src/device/permissions';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';

import type { FakePermissionsAdapter } from '../../adapters/FakePermissionsAdapter';
import { updatePanel, usePanelStore } from '../device/panelStore';
import { Section, Select, Switch, type SelectOption } from './controls';

export const PERMISSIONS_SECTION_ID = 'permissions';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'location', label: 'Location' },
  { name: 'backgroundLocation', label: 'Background' },
  { name: 'camera', label: 'Camera' },
  { name: 'photos', label: 'Photos' },
  { name: 'notifications', label: 'Notifications' },
];

const STATUS_OPTIONS: SelectOption<PermissionStatus>[] = [
  { value: 'requestable', label: 'Not asked yet' },
  { value: 'granted', label: 'Allowed' },
  { value: 'blocked', label: 'Denied' },
];

export function PermissionsSection({
  permissions,
}: {
  permissions: FakePermissionsAdapter;
}): ReactElement {
  const { permissions: statuses, isPromptDenied, isBatteryOptimized } = usePanelStore();
  return (
    <Section id={PERMISSIONS_SECTION_ID} icon={ShieldCheck} title="System permissions">
      {PERMISSIONS.map(({ name, label }) => (
        <Select
          key={name}
          label={label}
          value={statuses[name]}
          options={STATUS_OPTIONS}
          onChange={status => permissions.setStatus(name, status)}
        />
      ))}
      <Switch
        label="Deny when the app asks"
        isOn={isPromptDenied}
        onChange={isOn => updatePanel({ isPromptDenied: isOn })}
      />
      <Switch
        label="Battery optimisation"
        isOn={isBatteryOptimized}
        onChange={isOn => updatePanel({ isBatteryOptimized: isOn })}
      />
    </Section>
  );
}
