import { latLng } from 'leaflet';
import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';

import { POSITIONS } from '../../demo';
import { updatePanel, usePanelStore } from '../device/panelStore';
import { Section, Select, Switch } from './controls';
import { CoordinatesField } from './CoordinatesField';
import { SiteMap } from './SiteMap';

const SITE_PRESETS = [
  { id: 'gate', name: 'Inside the gate', ...POSITIONS.gate },
  { id: 'fuelFarm', name: 'Fuel farm (restricted)', ...POSITIONS.fuelFarm },
  { id: 'outside', name: '300 m outside', ...POSITIONS.outside300M },
];

export function LocationSection(): ReactElement {
  const { position, accuracyM, hasGpsSignal, isLocationMocked, checkpoints } = usePanelStore();
  const presets = [...SITE_PRESETS, ...checkpoints];
  const currentPreset = presets.find(preset => latLng(position).distanceTo(preset) < 1);

  function moveToPreset(presetId: string): void {
    const preset = presets.find(({ id }) => id === presetId);
    if (preset) {
      updatePanel({ position: { lat: preset.lat, lng: preset.lng }, waypoints: [] });
    }
  }

  return (
    <Section icon={MapPin} title="Position">
      <SiteMap />
      <p>Click the map to move the phone.</p>
      <Select
        label="Go to"
        value={currentPreset?.id ?? ''}
        options={[
          { value: '', label: 'Choose a place' },
          ...presets.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={moveToPreset}
      />
      <CoordinatesField />
      <label className="field">
        Accuracy ±{accuracyM} m
        <input
          type="range"
          min={3}
          max={150}
          value={accuracyM}
          onChange={event => updatePanel({ accuracyM: event.target.valueAsNumber })}
        />
      </label>
      <Switch
        label="GPS signal"
        isOn={hasGpsSignal}
        onChange={isOn => updatePanel({ hasGpsSignal: isOn })}
      />
      <Switch
        label="Report as a mock location"
        isOn={isLocationMocked}
        onChange={isOn => updatePanel({ isLocationMocked: isOn })}
      />
    </Section>
  );
}
