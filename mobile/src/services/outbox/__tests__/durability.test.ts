import { FakeKeyValueStorage } from '@beatline/dev/adapters';

import {
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  enqueueIncidents,
  enqueuePoints,
  HOUR_MS,
  listIncidentTitles,
  TestPhone,
} from '../../../__tests__/support';
import { StorageWriteError } from '../../storage/StorageWriteError';

test('captures keep their order across a restart', async () => {
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, ['A', 'B']);
  await phone.restart();
  await enqueueIncidents(phone, ['C']);
  await phone.restart();

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['A', 'B', 'C']);
});

test('captures keep their order when the clock is set back', async () => {
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, ['A']);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await enqueueIncidents(phone, ['B']);
  await phone.restart();

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['A', 'B']);
});

test('20,000 queued points survive a restart with values limited to 2 MB', async () => {
  const phone = new TestPhone();
  phone.adapters.keyValueStorage = new FakeKeyValueStorage({ maxValueLength: 2_000_000 });
  await phone.signIn();
  await phone.setOnline(false);
  await enqueuePoints(phone, 20_000);

  await phone.restart();
  await phone.setOnline(true);

  expect(new Set(phone.api.listPoints().map(point => point.id)).size).toBe(20_000);
});

test('a capture writes only its own key, however many points are queued', async () => {
  const phone = await createOfflinePhone();
  await enqueuePoints(phone, 1000);
  const setItem = jest.spyOn(phone.adapters.keyValueStorage, 'setItem');

  await enqueueIncidents(phone, ['A']);

  expect(setItem.mock.calls).toEqual([
    [expect.stringContaining('/outbox/'), JSON.stringify(phone.session.outbox.items[0])],
  ]);
});

test('a capture that cannot be stored is neither queued nor sent', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.keyValueStorage.isFull = true;

  await expect(enqueueIncidents(phone, ['A'])).rejects.toBeInstanceOf(StorageWriteError);

  expect(phone.session.outbox.items).toEqual([]);
  expect(phone.api.uploads).toEqual([]);
});

test('a point that cannot be stored is still uploaded', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.keyValueStorage.isFull = true;

  await enqueuePoints(phone, 1);

  expect(phone.api.listPoints()).toHaveLength(1);
});

test('queued captures are uploaded while storage is full', async () => {
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, ['A', 'B']);
  phone.adapters.keyValueStorage.isFull = true;

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['A', 'B']);
});

test('an uploaded capture leaves no key and no photo file', async () => {
  const phone = await createSignedInPhone();

  await checkIn(phone);

  expect(await phone.adapters.keyValueStorage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('/outbox/'),
  );
  expect(phone.adapters.imageFiles.files.size).toBe(0);
});
