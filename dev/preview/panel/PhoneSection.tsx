import { Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';

import { updatePanel, usePanelStore, type PanelState } from '../device/panelStore';
import { resetDevice } from '../device/startDevice';
import { Section, Select, Switch, type SelectOption } from './controls';

const SIZE_OPTIONS: SelectOption<PanelState['screenSize']>[] = [
  { value: 'small', label: '360 × 640' },
  { value: 'medium', label: '390 × 844' },
  { value: 'large', label: '430 × 932' },
];

const THEME_OPTIONS: SelectOption<PanelState['colorScheme']>[] = [
  { value: 'light dark', label: 'As this computer' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function confirmReset(): void {
  if (window.confirm('Reinstall the app? Items that have not synced will be deleted.')) {
    void resetDevice();
  }
}

export function PhoneSection(): ReactElement {
  const { screenSize, colorScheme, isStorageFull, isCameraInUse } = usePanelStore();
  return (
    <Section icon={Smartphone} title="Device">
      <div className="wide-only fields">
        <Select
          label="Screen"
          value={screenSize}
          options={SIZE_OPTIONS}
          onChange={value => updatePanel({ screenSize: value })}
        />
        <Select
          label="Theme"
          value={colorScheme}
          options={THEME_OPTIONS}
          onChange={value => updatePanel({ colorScheme: value })}
        />
      </div>
      <Switch
        label="Storage full"
        isOn={isStorageFull}
        onChange={isOn => updatePanel({ isStorageFull: isOn })}
      />
      <Switch
        label="Camera in use by another app"
        isOn={isCameraInUse}
        onChange={isOn => updatePanel({ isCameraInUse: isOn })}
      />
      <div className="buttons">
        <button onClick={() => window.location.reload()}>Restart app</button>
        <button onClick={confirmReset}>Reinstall app</button>
      </div>
    </Section>
  );
}
