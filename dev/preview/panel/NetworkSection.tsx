import { Wifi } from 'lucide-react';
import type { ReactElement } from 'react';

import type { FaultMode } from '../../fault-proxy/faults';
import { useNetworkStore } from '../device/network';
import { updatePanel, usePanelStore } from '../device/panelStore';
import { Section, Select, Switch, type SelectOption } from './controls';

const FAULT_OPTIONS: SelectOption<FaultMode>[] = [
  { value: 'none', label: 'None' },
  { value: 'outage', label: 'Outage (503)' },
  { value: 'refusal', label: 'Refusal (422)' },
  { value: 'droppedResponse', label: 'Dropped responses' },
  { value: 'disconnection', label: 'Dropped requests' },
  { value: 'captivePortal', label: 'Captive portal' },
];

const DELAY_OPTIONS = [0, 500, 3000, 10_000, 60_000].map(delayMs => ({
  value: delayMs,
  label: delayMs === 0 ? 'None' : `${delayMs / 1000} s`,
}));

export function NetworkSection(): ReactElement {
  const { isAirplaneMode, faults } = usePanelStore();
  const isProxyReachable = useNetworkStore(state => state.isProxyReachable);
  return (
    <Section icon={Wifi} title="Network">
      <Switch
        label="Airplane mode"
        isOn={isAirplaneMode}
        onChange={isOn => updatePanel({ isAirplaneMode: isOn })}
      />
      <Select
        label="Fault"
        value={faults.mode}
        options={FAULT_OPTIONS}
        onChange={mode => updatePanel({ faults: { ...faults, mode } })}
      />
      <Select
        label="Delay"
        value={faults.delayMs}
        options={DELAY_OPTIONS}
        onChange={delayMs => updatePanel({ faults: { ...faults, delayMs } })}
      />
      {!isProxyReachable && (
        <p className="warning">The fault proxy is not running. Start it with npm run dev.</p>
      )}
    </Section>
  );
}
