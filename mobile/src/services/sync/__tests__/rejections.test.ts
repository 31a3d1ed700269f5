import {
  buildErrorResponse,
  checkIn,
  checkOut,
  createOfflinePhone,
  createSignedInPhone,
  endPatrol,
  enqueueIncidents,
  enqueuePoints,
  listIncidentTitles,
  listItemStatuses,
  runAction,
  startPatrol,
  visitCheckpoint,
  type TestPhone,
} from '../../../__tests__/support';

function rejectPath({ api }: TestPhone, rejectedPath: string | null) {
  api.onRequest = ({ path }) =>
    path === rejectedPath ? buildErrorResponse(422, 'validation_error') : undefined;
}

async function createPhoneWithRejectedCheckIn() {
  const phone = await createSignedInPhone();
  rejectPath(phone, '/attendance');
  await checkIn(phone);
  rejectPath(phone, null);
  await startPatrol(phone);
  await enqueuePoints(phone, 2);
  return phone;
}

function listRecordPaths({ api }: TestPhone) {
  return api.uploads.map(upload => upload.path).filter(path => path !== '/media');
}

test('a rejected item is kept with its reason while the queue goes on', async () => {
  const phone = await createOfflinePhone();
  phone.api.onRequest = ({ body }) =>
    body.title === 'B' ? buildErrorResponse(422, 'validation_error') : undefined;
  await enqueueIncidents(phone, ['A', 'B', 'C']);

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['A', 'C']);
  expect(phone.session.outbox.items).toMatchObject([
    { payload: { title: 'B' }, status: 'rejected', rejectionCode: 'validation_error' },
  ]);
});

test("a proxy's 413 rejects the item", async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = () => ({ status: 413, data: 'Request Entity Too Large' });

  await enqueueIncidents(phone, ['A']);

  expect(listItemStatuses(phone)).toEqual(['rejected']);
});

test('a rejected check-in holds its patrol and points, also after a restart', async () => {
  const phone = await createPhoneWithRejectedCheckIn();

  await phone.restart();

  expect(listRecordPaths(phone)).toEqual([]);
  expect(listItemStatuses(phone)).toEqual(['rejected', 'pending']);
});

test('a rejected check-in does not hold an incident', async () => {
  const phone = await createPhoneWithRejectedCheckIn();

  await enqueueIncidents(phone, ['A']);

  expect(listRecordPaths(phone)).toEqual(['/incidents']);
});

test('an accepted retry of the check-in releases the held items in order', async () => {
  const phone = await createPhoneWithRejectedCheckIn();
  const { outbox } = phone.session;

  await runAction(() => outbox.retryItem(outbox.items[0].id));

  expect(listRecordPaths(phone)).toEqual(['/attendance', '/patrols', '/location-points']);
});

test('discarding the check-in releases the held items', async () => {
  const phone = await createPhoneWithRejectedCheckIn();
  const { outbox } = phone.session;

  await runAction(() => outbox.removeItems([outbox.items[0]]));

  expect(listRecordPaths(phone)).toEqual(['/patrols', '/location-points']);
});

test('a rejected patrol start holds its visit, points and end, but not the check-out', async () => {
  const phone = await createOfflinePhone();
  rejectPath(phone, '/patrols');
  await checkIn(phone);
  await startPatrol(phone);
  await enqueuePoints(phone, 2);
  await visitCheckpoint(phone);
  await endPatrol(phone);
  await checkOut(phone);

  await phone.setOnline(true);

  expect(listRecordPaths(phone)).toEqual(['/attendance', '/attendance']);
});

test('rejected points are kept until they are retried', async () => {
  const phone = await createSignedInPhone();
  rejectPath(phone, '/location-points');
  await enqueuePoints(phone, 2);
  rejectPath(phone, null);
  await enqueuePoints(phone, 1);
  expect(phone.api.listPoints()).toHaveLength(1);

  await runAction(() => phone.session.outbox.points.retryRejectedPoints());

  expect(phone.api.listPoints()).toHaveLength(3);
});
