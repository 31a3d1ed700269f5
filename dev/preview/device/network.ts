import { create } from 'zustand';

import type { FakeConnectivityAdapter } from '../../adapters/FakeConnectivityAdapter';
import { FAULTS_PATH, type Faults } from '../../fault-proxy/faults';
import { usePanelStore, type PanelState } from './panelStore';

const AIRPLANE_MODE_FAULTS: Faults = { mode: 'disconnection', delayMs: 0 };

/** The network state in force, which follows the panel's once the fault proxy has answered. */
export const useNetworkStore = create(() => ({ isConnected: true, isProxyReachable: true }));

export function getFaultProxyUrl(): string {
  return usePanelStore.getState().faultProxyUrl ?? import.meta.env.FAULT_PROXY_URL;
}

async function applyNetworkState(
  connectivity: FakeConnectivityAdapter,
  { isAirplaneMode, faults }: PanelState,
): Promise<void> {
  const isProxyReachable = await fetch(getFaultProxyUrl() + FAULTS_PATH, {
    method: 'PUT',
    body: JSON.stringify(isAirplaneMode ? AIRPLANE_MODE_FAULTS : faults),
  }).then(
    response => response.ok,
    () => false,
  );
  // The proxy changes first, because the app syncs as soon as it is told of a connection.
  connectivity.setConnected(!isAirplaneMode);
  useNetworkStore.setState({ isConnected: !isAirplaneMode, isProxyReachable });
}

export async function startNetworkControl(connectivity: FakeConnectivityAdapter): Promise<void> {
  let lastUpdate = applyNetworkState(connectivity, usePanelStore.getState());
  usePanelStore.subscribe((state, previous) => {
    if (state.isAirplaneMode !== previous.isAirplaneMode || state.faults !== previous.faults) {
      lastUpdate = lastUpdate.then(() => applyNetworkState(connectivity, state));
    }
  });
  await lastUpdate;
}
