import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionHandlers } from './permissionTracker';

const { CAMERA, LOCATION_ALWAYS, LOCATION_WHEN_IN_USE, PHOTO_LIBRARY } = PERMISSIONS.IOS;

/** With Precise Location off, no fix is accurate enough for a check-in. */
async function requireFullAccuracy(status: PermissionStatus): Promise<PermissionStatus> {
  if (status === 'granted' && (await checkLocationAccuracy()) === 'reduced') {
    return 'blocked';
  }
  return status;
}

/** Each permission used here needs its handler in `setup_permissions` in the Podfile. */
export const iosPermissionHandlers: PermissionHandlers = {
  location: {
    check: () => check(LOCATION_WHEN_IN_USE).then(requireFullAccuracy),
    request: () => request(LOCATION_WHEN_IN_USE).then(requireFullAccuracy),
  },
  backgroundLocation: {
    check: () => check(LOCATION_ALWAYS),
    request: () => request(LOCATION_ALWAYS),
  },
  camera: { check: () => check(CAMERA), request: () => request(CAMERA) },
  photos: { check: () => check(PHOTO_LIBRARY), request: () => request(PHOTO_LIBRARY) },
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications(['alert', 'sound'])).status,
  },
};
