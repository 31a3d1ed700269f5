import { createPermissionTracker } from '../permissions/permissionTracker';

function createTracker(nativeStatuses) {
  return createPermissionTracker({
    camera: {
      check: async () => nativeStatuses.check,
      request: async () => nativeStatuses.request,
    },
  });
}

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('native status %s is reported as %s', async (nativeStatus, expected) => {
  const tracker = createTracker({ check: nativeStatus });

  expect(await tracker.checkPermission('camera')).toBe(expected);
});

test('a permission stays blocked when later checks report denied', async () => {
  const tracker = createTracker({ check: 'denied', request: 'blocked' });

  await tracker.requestPermission('camera');

  expect(await tracker.checkPermission('camera')).toBe('blocked');
});

test('a blocked permission becomes granted after a change in system settings', async () => {
  const nativeStatuses = { check: 'denied', request: 'blocked' };
  const tracker = createTracker(nativeStatuses);
  await tracker.requestPermission('camera');

  nativeStatuses.check = 'granted';

  expect(await tracker.checkPermission('camera')).toBe('granted');
});
