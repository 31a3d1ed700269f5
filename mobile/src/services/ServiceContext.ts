import type { DeviceAdapters } from '../device/adapters';
import type { DeviceService } from './device/DeviceService';
import type { JsonStorage } from './storage/JsonStorage';
import type { LocationService } from './tracking/LocationService';

/** The dependencies that belong to the phone, not to a user. */
export interface ServiceContext {
  adapters: DeviceAdapters;
  serverUrl: string;
  storage: JsonStorage;
  device: DeviceService;
  location: LocationService;
}
