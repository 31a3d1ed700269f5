import type { CameraAdapter, ImageFilesAdapter, PhotoLibraryAdapter } from './images';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NotificationsAdapter, PushGateway } from './notifications';
import type { PermissionsAdapter } from './permissions';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { BatteryAdapter, ConnectivityAdapter } from './system';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface DeviceAdapters {
  battery: BatteryAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  imageFiles: ImageFilesAdapter;
  keyValueStorage: KeyValueStorage;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  photoLibrary: PhotoLibraryAdapter;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
}
