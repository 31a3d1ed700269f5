import type { DeviceAdapters } from '../device/adapters';
import { DeviceService } from './device/DeviceService';
import type { ServiceContext } from './ServiceContext';
import { AuthService } from './session/AuthService';
import { JsonStorage } from './storage/JsonStorage';
import { LocationService } from './tracking/LocationService';

export interface Services extends ServiceContext {
  auth: AuthService;
}

/** Nothing is read from storage until `auth.restoreSession` is called. */
export function createServices(adapters: DeviceAdapters, serverUrl: string): Services {
  const device = new DeviceService(adapters);
  const context: ServiceContext = {
    adapters,
    serverUrl,
    device,
    storage: new JsonStorage(adapters.keyValueStorage),
    location: new LocationService(adapters.location, device),
  };
  return { ...context, auth: new AuthService(context) };
}

/** Stops all timers and subscriptions. Storage stays as it is, as when the process ends. */
export function stopServices({ auth, device }: Services): void {
  auth.stop();
  device.stop();
}
