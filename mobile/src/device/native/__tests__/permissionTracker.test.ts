import type { PermissionStatus as NativeStatus } from 'react-native-permissions';

import { createPermissionTracker } from '../permissions/permissionTracker';

interface NativeStatuses {
  check: NativeStatus;
  request: NativeStatus;
}

function createTracker(nativeStatuses: NativeStatuses) {
  const handler = {
    check: async () => nativeStatuses.check,
    request: async () => nativeStatuses.request,
  };
  return createPermissionTracker({
    location: handler,
    backgroundLocation: handler,
    camera: handler,
    photos: handler,
    notifications: handler,
  });
}

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('native status %s is reported as %s', async (nativeStatus, expected) => {
  const tracker = createTracker({ check: nativeStatus, request: nativeStatus });

  expect(await tracker.checkPermission('camera')).toBe(expected);
});

test('a permission stays blocked when later checks report denied', async () => {
  const tracker = createTracker({ check: 'denied', request: 'blocked' });

  await tracker.requestPermission('camera');

  expect(await tracker.checkPermission('camera')).toBe('blocked');
});

test('a blocked permission becomes granted after a change in system settings', async () => {
  const nativeStatuses: NativeStatuses = { check: 'denied', request: 'blocked' };
  const tracker = createTracker(nativeStatuses);
  await tracker.requestPermission('camera');

  nativeStatuses.check = 'granted';

  expect(await tracker.checkPermission('camera')).toBe('granted');
});
