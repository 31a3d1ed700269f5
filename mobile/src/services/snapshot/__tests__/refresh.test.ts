import { FakeKeyValueStorage } from '@beatline/dev/adapters';

import {
  advanceTime,
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  formatInstant,
  MINUTE_MS,
  SERVER_URL,
  SITE,
  TestPhone,
} from '../../../__tests__/support';

test('the snapshot is available after an offline restart', async () => {
  const phone = await createOfflinePhone();

  await phone.restart();

  expect(phone.session.snapshot.current?.zones).toEqual([SITE]);
});

test('a snapshot above the 2 MB limit of one value survives an offline restart', async () => {
  const phone = new TestPhone();
  const polygon = Array(1000).fill({ lat: 48.1234567, lng: 11.1234567 });
  phone.adapters.keyValueStorage = new FakeKeyValueStorage({ maxValueLength: 2_000_000 });
  phone.api.snapshot.zones = Array(60).fill({ ...SITE, polygon });
  await phone.signIn();
  await phone.setOnline(false);

  await phone.restart();

  expect(phone.session.snapshot.current?.zones).toHaveLength(60);
});

test('an unreadable stored snapshot is downloaded again', async () => {
  const phone = await createSignedInPhone();
  await phone.adapters.keyValueStorage.setItem(
    `users/${phone.session.user.id}/cache/snapshot`,
    '{',
  );

  await phone.restart();

  expect(phone.session.snapshot.current?.zones).toEqual([SITE]);
  expect(
    phone.api.listRequests('GET', '/sync/snapshot')[1].headers['If-None-Match'],
  ).toBeUndefined();
});

test('an unchanged snapshot takes the new snapshotAt without being stored again', async () => {
  const phone = await createSignedInPhone();
  const setItem = jest.spyOn(phone.adapters.keyValueStorage, 'setItem');
  await advanceTime(MINUTE_MS);
  await phone.setOnline(false);

  await phone.restart();

  expect(phone.session.snapshot.current?.snapshotAt).toBe(formatInstant(MINUTE_MS));
  expect(JSON.stringify(setItem.mock.calls)).not.toContain(SITE.name);
});

test('a refresh after a restart sends the stored ETag', async () => {
  const phone = await createSignedInPhone();

  await phone.restart();

  const [, request] = phone.api.listRequests('GET', '/sync/snapshot');
  expect(phone.api.buildDefaultResponse(request).status).toBe(304);
});

test.each([
  { state: 'open and off duty', isInForeground: true, isOnDuty: false, expectedCount: 3 },
  {
    state: 'in the background and on duty',
    isInForeground: false,
    isOnDuty: true,
    expectedCount: 3,
  },
  {
    state: 'in the background and off duty',
    isInForeground: false,
    isOnDuty: false,
    expectedCount: 0,
  },
])(
  'three minutes $state cause $expectedCount refreshes',
  async ({ isInForeground, isOnDuty, expectedCount }) => {
    const phone = await createSignedInPhone();
    if (isOnDuty) {
      await checkIn(phone);
    }
    await phone.setInForeground(isInForeground);
    phone.api.requests.length = 0;

    await advanceTime(3 * MINUTE_MS);

    expect(phone.api.listRequests('GET', '/sync/snapshot')).toHaveLength(expectedCount);
  },
);

test('a site plan is downloaded once, before any map needs it', async () => {
  const phone = await createSignedInPhone();
  const { imageFiles } = phone.adapters;
  imageFiles.downloadFile = jest.fn((_url, _headers, fileName) =>
    imageFiles.writeFile(fileName, ''),
  );
  phone.api.snapshot.sitePlans = [
    {
      id: 'plan-1',
      name: 'Plan',
      imageUrl: '/media/plan-image',
      north: 49,
      south: 48,
      east: 12,
      west: 11,
    },
  ];

  await advanceTime(2 * MINUTE_MS);

  expect(imageFiles.downloadFile).toHaveBeenCalledTimes(1);
  expect(imageFiles.downloadFile).toHaveBeenCalledWith(
    `${SERVER_URL}/media/plan-image`,
    { Authorization: `Bearer ${phone.session.account.token}` },
    expect.any(String),
  );
});
