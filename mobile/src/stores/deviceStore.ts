import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName, PermissionStatus } from '../device/permissions';

export interface DeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  isBatteryOptimized: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isInForeground: true,
    isBatteryOptimized: false,
    permissions: {
      location: 'requestable',
      backgroundLocation: 'requestable',
      camera: 'requestable',
      photos: 'requestable',
      notifications: 'requestable',
    },
  }));
}
