import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '@beatline/mobile/src/device/permissions';
import { createStore } from 'zustand/vanilla';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export function buildPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return {
    location: status,
    backgroundLocation: status,
    camera: status,
    photos: status,
    notifications: status,
  };
}

/** Starts with every permission granted. */
export class FakePermissionsAdapter implements PermissionsAdapter {
  readonly store = createStore(() => buildPermissionStatuses('granted'));
  /** The status that a `requestable` permission takes when the app requests it. */
  promptResult: PermissionStatus = 'granted';
  isBatteryOptimized = false;
  appSettingsOpenCount = 0;
  onSettingsOpen: (() => void) | null = null;

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.store.getState()[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.store.getState()[name] === 'requestable') {
      this.setStatus(name, this.promptResult);
    }
    return this.store.getState()[name];
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
    this.onSettingsOpen?.();
  }

  async isBatteryOptimizationEnabled(): Promise<boolean> {
    return this.isBatteryOptimized;
  }

  async openBatteryOptimizationSettings(): Promise<void> {
    this.onSettingsOpen?.();
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.store.setState({ [name]: status });
  }

  setAllStatuses(status: PermissionStatus): void {
    this.store.setState(buildPermissionStatuses(status));
  }
}
