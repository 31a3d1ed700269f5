import { createStore, type StoreApi } from 'zustand';

import type { QrCode } from '../../adapters/browser/FakeBrowserCameraAdapter';
import { FakeConnectivityAdapter } from '../../adapters/FakeConnectivityAdapter';
import { FakeLocationAdapter } from '../../adapters/FakeLocationAdapter';
import { FakeNotificationsAdapter } from '../../adapters/FakeNotificationsAdapter';
import { FakePermissionsAdapter } from '../../adapters/FakePermissionsAdapter';
import { FakePushGateway } from '../../FakePushGateway';
import { startLocationUpdates } from './location';
import { getFaultProxyUrl, startNetworkControl } from './network';
import { updatePanel, usePanelStore, type PanelState } from './panelStore';
import { getQrCodeInView } from './qrCodes';

const SCHEDULE_POLL_INTERVAL_MS = 1000;

/** The parts of the simulated phone that both the control panel and the app use. */
export interface PreviewDevice {
  adapters: {
    connectivity: FakeConnectivityAdapter;
    location: FakeLocationAdapter;
    notifications: FakeNotificationsAdapter;
    permissions: FakePermissionsAdapter;
    pushGateway: FakePushGateway;
  };
  panelStore: StoreApi<PanelState>;
  qrCodeStore: StoreApi<{ qrCode: QrCode | null }>;
  serverUrl: string;
}

export async function startDevice(): Promise<PreviewDevice> {
  const adapters = {
    connectivity: new FakeConnectivityAdapter(),
    location: new FakeLocationAdapter(),
    notifications: new FakeNotificationsAdapter(),
    permissions: new FakePermissionsAdapter(),
    pushGateway: new FakePushGateway(),
  };
  const qrCodeStore = createStore<{ qrCode: QrCode | null }>(() => ({ qrCode: null }));

  function applyPanelState(state: PanelState): void {
    adapters.permissions.promptResult = state.isPromptDenied ? 'blocked' : 'granted';
    adapters.permissions.isBatteryOptimized = state.isBatteryOptimized;
    qrCodeStore.setState({ qrCode: getQrCodeInView(state) });
  }

  applyPanelState(usePanelStore.getState());
  usePanelStore.subscribe(applyPanelState);
  adapters.permissions.store.setState(usePanelStore.getState().permissions);
  adapters.permissions.store.subscribe(permissions => updatePanel({ permissions }));
  setInterval(
    () => adapters.notifications.deliverDueNotifications(Date.now()),
    SCHEDULE_POLL_INTERVAL_MS,
  );
  startLocationUpdates(adapters.location);
  await startNetworkControl(adapters.connectivity);

  return { adapters, panelStore: usePanelStore, qrCodeStore, serverUrl: getFaultProxyUrl() };
}

/** Deletes the app's storage and the panel's state, then reloads. */
export async function resetDevice(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith('beatline-')) {
      // The deletion completes when the reload closes the app's connections.
      indexedDB.deleteDatabase(name);
    }
  }
  const { adminToken, faultProxyUrl } = usePanelStore.getState();
  updatePanel({ ...usePanelStore.getInitialState(), adminToken, faultProxyUrl });
  window.location.reload();
}
