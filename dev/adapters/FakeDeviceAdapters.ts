import type { DeviceAdapters } from '@beatline/mobile/src/device/adapters';

import { FakePushGateway } from '../FakePushGateway';
import { FakeBatteryAdapter } from './FakeBatteryAdapter';
import { FakeCameraAdapter } from './FakeCameraAdapter';
import { FakeConnectivityAdapter } from './FakeConnectivityAdapter';
import { FakeImageFilesAdapter } from './FakeImageFilesAdapter';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationAdapter } from './FakeLocationAdapter';
import { FakeMapAdapter } from './FakeMapAdapter';
import { FakeNotificationsAdapter } from './FakeNotificationsAdapter';
import { FakePermissionsAdapter } from './FakePermissionsAdapter';
import { FakePhotoLibraryAdapter } from './FakePhotoLibraryAdapter';
import { FakeSecureStorage } from './FakeSecureStorage';

/** One simulated phone for tests under Node: online, with empty storage and every permission. */
export class FakeDeviceAdapters implements DeviceAdapters {
  battery = new FakeBatteryAdapter();
  camera = new FakeCameraAdapter();
  connectivity = new FakeConnectivityAdapter();
  imageFiles = new FakeImageFilesAdapter();
  keyValueStorage = new FakeKeyValueStorage();
  location = new FakeLocationAdapter();
  map = new FakeMapAdapter();
  notifications = new FakeNotificationsAdapter();
  permissions = new FakePermissionsAdapter();
  photoLibrary = new FakePhotoLibraryAdapter();
  pushGateway = new FakePushGateway();
  secureStorage = new FakeSecureStorage();
}
