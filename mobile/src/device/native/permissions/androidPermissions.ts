import {
  check,
  checkNotifications,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionHandlers } from './permissionTracker';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } =
  PERMISSIONS.ANDROID;

/** Android 12 ignores a request for precise location that omits approximate location. */
async function requestPreciseLocation(): Promise<PermissionStatus> {
  const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  return statuses[ACCESS_FINE_LOCATION];
}

/** Before Android 10, the location permission includes background access. */
async function resolveBackgroundStatus(status: PermissionStatus): Promise<PermissionStatus> {
  return status === 'unavailable' ? check(ACCESS_FINE_LOCATION) : status;
}

export const androidPermissionHandlers: PermissionHandlers = {
  location: { check: () => check(ACCESS_FINE_LOCATION), request: requestPreciseLocation },
  backgroundLocation: {
    check: () => check(ACCESS_BACKGROUND_LOCATION).then(resolveBackgroundStatus),
    request: () => request(ACCESS_BACKGROUND_LOCATION).then(resolveBackgroundStatus),
  },
  camera: { check: () => check(CAMERA), request: () => request(CAMERA) },
  // The system photo picker needs no permission.
  photos: { check: async () => 'granted', request: async () => 'granted' },
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications()).status,
  },
};
