import type { DeviceAdapters } from '../../device/adapters';
import type { PermissionName, PermissionStatus } from '../../device/permissions';
import type { Unsubscribe } from '../../device/system';
import { createDeviceStore, type DeviceState } from '../../stores/deviceStore';
import { ignoreFailure } from '../scheduling/ignoreFailure';

/** In request order. Both systems grant `backgroundLocation` only after `location`. */
export const PERMISSION_NAMES: PermissionName[] = [
  'location',
  'backgroundLocation',
  'camera',
  'photos',
  'notifications',
];

/** Publishes the connection state, the foreground state and the permissions. */
export class DeviceService {
  readonly store = createDeviceStore();
  readonly stop: Unsubscribe;

  constructor(private readonly adapters: DeviceAdapters) {
    this.stop = adapters.connectivity.subscribe(isOnline => this.store.setState({ isOnline }));
  }

  get state(): DeviceState {
    return this.store.getState();
  }

  setInForeground(isInForeground: boolean): void {
    this.store.setState({ isInForeground });
    if (isInForeground) {
      void ignoreFailure(this.checkPermissions());
    }
  }

  async checkPermissions(): Promise<void> {
    const { permissions } = this.adapters;
    await Promise.all(
      PERMISSION_NAMES.map(async name =>
        this.setStatus(name, await permissions.checkPermission(name)),
      ),
    );
    this.store.setState({ isBatteryOptimized: await permissions.isBatteryOptimizationEnabled() });
  }

  /** Shows the system prompt, or opens system settings when the prompt is no longer available. */
  async requestPermission(name: PermissionName): Promise<void> {
    if (this.state.permissions[name] === 'blocked') {
      await this.adapters.permissions.openAppSettings();
    } else {
      this.setStatus(name, await this.adapters.permissions.requestPermission(name));
    }
  }

  /** Shows every system prompt that is still available. */
  async requestAllPermissions(): Promise<void> {
    for (const name of PERMISSION_NAMES) {
      const { permissions } = this.state;
      const lacksPrerequisite = name === 'backgroundLocation' && permissions.location !== 'granted';
      if (permissions[name] === 'requestable' && !lacksPrerequisite) {
        await this.requestPermission(name);
      }
    }
  }

  private setStatus(name: PermissionName, status: PermissionStatus): void {
    this.store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
  }
}
