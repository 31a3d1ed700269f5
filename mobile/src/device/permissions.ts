export type PermissionName =
  'location' | 'backgroundLocation' | 'camera' | 'photos' | 'notifications';

/** `requestable` can show the system prompt; `blocked` can only be changed in system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionsAdapter {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
  /** True when Android may suspend the app to save power. Always false on iOS. */
  isBatteryOptimizationEnabled(): Promise<boolean>;
  openBatteryOptimizationSettings(): Promise<void>;
}
