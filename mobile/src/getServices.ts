import { AppState } from 'react-native';

import type { DeviceAdapters } from './device/adapters';
import { createServices, type Services } from './services/createServices';

const servicesByAdapters = new WeakMap<DeviceAdapters, Services>();

/**
 * Starts the services on the first call for `adapters`. They never stop with a component: Android
 * unmounts the app when it destroys the activity, while tracking and sync must go on.
 */
export function getServices(adapters: DeviceAdapters, serverUrl: string): Services {
  const runningServices = servicesByAdapters.get(adapters);
  if (runningServices) {
    return runningServices;
  }
  const services = createServices(adapters, serverUrl);
  servicesByAdapters.set(adapters, services);
  services.device.setInForeground(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    services.device.setInForeground(state !== 'background'),
  );
  void services.auth.restoreSession();
  return services;
}
