import type { DeviceAdapters } from '../adapters';
import { PhotoCamera } from './camera/PhotoCamera';
import { QrScanner } from './camera/QrScanner';
import { imageFilesAdapter } from './images/imageFilesAdapter';
import { photoLibraryAdapter } from './images/photoLibraryAdapter';
import { locationAdapter } from './location/locationAdapter';
import { MapView } from './map/MapView';
import { notificationsAdapter } from './notifications/notificationsAdapter';
import { pushGateway } from './notifications/pushGateway';
import { permissionsAdapter } from './permissions/permissionsAdapter';
import { keyValueStorage } from './storage/keyValueStorage';
import { secureStorage } from './storage/secureStorage';
import { batteryAdapter } from './system/batteryAdapter';
import { connectivityAdapter } from './system/connectivityAdapter';

export { registerForegroundService } from './notifications/foregroundService';

export const nativeAdapters: DeviceAdapters = {
  battery: batteryAdapter,
  camera: { PhotoCamera, QrScanner },
  connectivity: connectivityAdapter,
  imageFiles: imageFilesAdapter,
  keyValueStorage,
  location: locationAdapter,
  map: { MapView },
  notifications: notificationsAdapter,
  permissions: permissionsAdapter,
  photoLibrary: photoLibraryAdapter,
  pushGateway,
  secureStorage,
};
