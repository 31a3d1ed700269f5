import {
  advanceTime,
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  enqueueIncidents,
  formatInstant,
  HOUR_MS,
  listIncidentTitles,
  MINUTE_MS,
  runAction,
  SECOND_MS,
  SITE_CENTER,
  type TestPhone,
} from '../../../__tests__/support';

function sendSos({ session }: TestPhone) {
  return runAction(() => session.sos.sendSos());
}

test('an SOS is sent ahead of the queue', async () => {
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, ['A', 'B']);
  await sendSos(phone);

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['SOS', 'A', 'B']);
});

test('an SOS does not wait for an upload in progress', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/media' ? new Promise(() => undefined) : undefined;
  await checkIn(phone);

  await sendSos(phone);

  expect(listIncidentTitles(phone)).toEqual(['SOS']);
});

test('an unsent SOS is retried every 5 seconds', async () => {
  const phone = await createOfflinePhone();
  await sendSos(phone);

  await advanceTime(MINUTE_MS);

  expect(phone.api.listRequests('POST', '/incidents')).toHaveLength(13);
});

test('sending again within a minute of an unsent SOS creates no second one', async () => {
  const phone = await createOfflinePhone();
  await sendSos(phone);
  await sendSos(phone);

  await phone.setOnline(true);

  expect(listIncidentTitles(phone)).toEqual(['SOS']);
});

test('a later SOS keeps its own position while an earlier one is unsent', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await sendSos(phone);
  jest.setSystemTime(Date.now() + HOUR_MS);
  await phone.emitFix(SITE_CENTER);
  await sendSos(phone);

  await phone.setOnline(true);

  expect(phone.api.listRecords('/incidents')).toMatchObject([{ lat: null }, SITE_CENTER]);
});

test('an unsent SOS is delivered after a restart when its cached stage is unreadable', async () => {
  const phone = await createOfflinePhone();
  await sendSos(phone);
  await phone.adapters.keyValueStorage.setItem(`users/${phone.session.user.id}/cache/sos`, '{');
  phone.api.fault = 'none';

  await phone.restart();

  expect(listIncidentTitles(phone)).toEqual(['SOS']);
});

test('an SOS is sent while storage is full', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.keyValueStorage.isFull = true;

  await sendSos(phone);

  expect(phone.api.listRecords('/incidents')).toMatchObject([
    { isSos: true, severity: 'critical' },
  ]);
});

test.each([
  {
    ageMs: 20 * MINUTE_MS,
    expected: { ...SITE_CENTER, description: expect.stringContaining('20 min before') },
  },
  { ageMs: 3 * HOUR_MS, expected: { lat: null, lng: null } },
])(
  'an SOS with a fix from $ageMs ms ago has latitude $expected.lat',
  async ({ ageMs, expected }) => {
    const phone = await createSignedInPhone();
    await checkIn(phone);
    await phone.emitFix(SITE_CENTER);
    jest.setSystemTime(Date.now() + ageMs);

    await sendSos(phone);

    expect(phone.api.listRecords('/incidents')).toMatchObject([expected]);
  },
);

test('the acknowledgement is noticed after a restart', async () => {
  const phone = await createSignedInPhone();
  await sendSos(phone);
  await phone.restart();
  const acknowledgedAt = formatInstant(SECOND_MS);
  phone.api.onRequest = ({ path }) =>
    path.startsWith('/incidents/')
      ? { status: 200, data: { sosAcknowledgedAt: acknowledgedAt } }
      : undefined;

  await advanceTime(2 * SECOND_MS);

  expect(phone.session.sos.current).toMatchObject({ stage: 'acknowledged', acknowledgedAt });
  expect(phone.adapters.notifications.getState().shown).toMatchObject([
    { title: 'SOS acknowledged' },
  ]);
});

test('a discarded SOS is not reported as delivered', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = () => buildErrorResponse(422, 'validation_error');
  await sendSos(phone);

  await runAction(() => phone.session.outbox.removeItems(phone.session.outbox.items));

  expect(phone.session.sos.current).toBeNull();
});
