import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { PermissionsAdapter } from '../../permissions';
import { androidPermissionHandlers } from './androidPermissions';
import { iosPermissionHandlers } from './iosPermissions';
import { createPermissionTracker } from './permissionTracker';

const handlers = Platform.OS === 'ios' ? iosPermissionHandlers : androidPermissionHandlers;

export const permissionsAdapter: PermissionsAdapter = {
  ...createPermissionTracker(handlers),
  openAppSettings: () => openSettings('application'),
  isBatteryOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
  openBatteryOptimizationSettings: () => notifee.openBatteryOptimizationSettings(),
};
