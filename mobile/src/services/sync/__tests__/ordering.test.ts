import {
  advanceTime,
  checkIn,
  checkOut,
  createOfflinePhone,
  endPatrol,
  enqueueIncidents,
  enqueuePoints,
  formatInstant,
  HOUR_MS,
  listIncidentTitles,
  SECOND_MS,
  startPatrol,
  visitCheckpoint,
} from '../../../__tests__/support';

test('an offline shift is uploaded oldest first', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await startPatrol(phone);
  await enqueuePoints(phone, 3);
  await visitCheckpoint(phone);
  await endPatrol(phone);
  await enqueuePoints(phone, 2);
  await checkOut(phone);

  await phone.setOnline(true);

  expect(phone.api.uploads.map(upload => upload.path).filter(path => path !== '/media')).toEqual([
    '/attendance',
    '/patrols',
    '/location-points',
    '/checkpoint-visits',
    expect.stringMatching(/\/end$/),
    '/location-points',
    '/attendance',
  ]);
});

test('a selfie is uploaded before the record that names it', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await phone.restart();

  await phone.setOnline(true);

  const [photo, attendance] = phone.api.uploads;
  expect(photo).toMatchObject({ path: '/media', body: { kind: 'selfie' } });
  expect(attendance.body.selfieUrl).toBe(`/media/${photo.body.id}`);
});

test('a late upload keeps its capture time and reports the current device time', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await advanceTime(HOUR_MS);

  await phone.setOnline(true);

  expect(phone.api.uploads.at(-1)).toMatchObject({
    body: { at: formatInstant(SECOND_MS), snapshotAt: formatInstant(0) },
    headers: { 'X-Device-Time': formatInstant(SECOND_MS + HOUR_MS) },
  });
});

test('queued points are merged into batches of at most 500', async () => {
  const phone = await createOfflinePhone();
  await enqueuePoints(phone, 1200);

  await phone.setOnline(true);

  expect(phone.api.listRecords('/location-points').map(batch => batch.points.length)).toEqual([
    500, 500, 200,
  ]);
});

test('a missing photo file does not block later captures', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await enqueueIncidents(phone, ['A']);
  phone.adapters.imageFiles.files.clear();

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['A']);
});
