import { App } from '@beatline/mobile/src/App';
import type { DeviceAdapters } from '@beatline/mobile/src/device/adapters';
import { useEffect, useState, type ReactElement } from 'react';

import { FakeBrowserCameraAdapter } from '../adapters/browser/FakeBrowserCameraAdapter';
import { FakeBrowserImageFilesAdapter } from '../adapters/browser/FakeBrowserImageFilesAdapter';
import { FakeBrowserKeyValueStorage } from '../adapters/browser/FakeBrowserKeyValueStorage';
import { FakeBrowserMapAdapter } from '../adapters/browser/FakeBrowserMapAdapter';
import { FakeBrowserPhotoLibraryAdapter } from '../adapters/browser/FakeBrowserPhotoLibraryAdapter';
import { FakeBatteryAdapter } from '../adapters/FakeBatteryAdapter';
import { FakeSecureStorage } from '../adapters/FakeSecureStorage';
import type { PreviewDevice } from './device/startDevice';

function createAdapters(device: PreviewDevice): DeviceAdapters {
  const isStorageFull = (): boolean => device.panelStore.getState().isStorageFull;
  const isCameraInUse = (): boolean => device.panelStore.getState().isCameraInUse;
  return {
    ...device.adapters,
    battery: new FakeBatteryAdapter(),
    camera: new FakeBrowserCameraAdapter(device.qrCodeStore, isCameraInUse),
    imageFiles: new FakeBrowserImageFilesAdapter('beatline-files', isStorageFull),
    keyValueStorage: new FakeBrowserKeyValueStorage('beatline-storage', isStorageFull),
    map: new FakeBrowserMapAdapter(),
    photoLibrary: new FakeBrowserPhotoLibraryAdapter(),
    secureStorage: new FakeSecureStorage(new FakeBrowserKeyValueStorage('beatline-secrets')),
  };
}

export default function PhoneApp({ device }: { device: PreviewDevice }): ReactElement {
  const [adapters] = useState(() => createAdapters(device));

  // On a phone the user changes a permission in system settings and then returns to the app.
  // react-native-web reports this DOM event as that return to the foreground.
  useEffect(
    () =>
      device.panelStore.subscribe((state, previous) => {
        if (
          state.permissions !== previous.permissions ||
          state.isBatteryOptimized !== previous.isBatteryOptimized
        ) {
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),
    [device],
  );

  return (
    <div className="phone-app" data-testid="phone-app">
      <App adapters={adapters} serverUrl={device.serverUrl} />
    </div>
  );
}
