import {
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  enqueueIncidents,
  FIRST_USER,
  listIncidentTitles,
  listItemStatuses,
  SECOND_USER,
  SITE,
  SITE_CENTER,
  startPatrol,
  type TestPhone,
} from '../../../__tests__/support';

async function readStoredText({ adapters: { keyValueStorage } }: TestPhone) {
  return JSON.stringify(await keyValueStorage.getMany(await keyValueStorage.getAllKeys()));
}

/** The network works again on return, but nothing has triggered a sync yet. */
async function createPhoneSignedOutWithUnsentCheckIn() {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await phone.signOut();
  phone.api.fault = 'none';
  return phone;
}

test('the token is kept out of key-value storage', async () => {
  const phone = await createSignedInPhone();
  const [token] = phone.api.userIdsByToken.keys();

  expect(await readStoredText(phone)).not.toContain(token);
});

test("a second user's session holds nothing of the first user", async () => {
  const phone = await createPhoneSignedOutWithUnsentCheckIn();
  phone.api.onRequest = ({ path }) =>
    path === '/media' ? buildErrorResponse(503, 'service_unavailable') : undefined;

  await phone.signIn(SECOND_USER);

  expect(phone.session.outbox.items).toEqual([]);
  expect(phone.session.duty.state).toMatchObject({ shift: null, patrol: null, assignments: [] });
});

test("the first user's items arrive under the first user's session", async () => {
  const phone = await createPhoneSignedOutWithUnsentCheckIn();

  await phone.signIn(SECOND_USER);

  expect(phone.api.uploads).toMatchObject([
    { path: '/media', userId: FIRST_USER.id },
    { path: '/attendance', userId: FIRST_USER.id },
  ]);
});

test("a signed-out user's items are uploaded after a restart", async () => {
  const phone = await createPhoneSignedOutWithUnsentCheckIn();

  await phone.restart();

  expect(phone.services.auth.state.session).toBeNull();
  expect(phone.api.listRecords('/attendance')).toHaveLength(1);
});

test('the token is revoked and deleted once nothing is left to send', async () => {
  const phone = await createPhoneSignedOutWithUnsentCheckIn();

  await phone.setOnline(true);

  expect(phone.api.userIdsByToken.size).toBe(0);
  expect(await phone.adapters.secureStorage.storage.getAllKeys()).toEqual([]);
});

test('signing in again replaces the token that was kept for uploads', async () => {
  const phone = await createPhoneSignedOutWithUnsentCheckIn();

  await phone.signIn();
  await phone.restart();

  expect([...phone.api.userIdsByToken.keys()]).toEqual([phone.session.account.token]);
  expect(phone.api.listRecords('/attendance')).toHaveLength(1);
});

test("a rejected item is still there at the user's next sign-in", async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/incidents' ? buildErrorResponse(422, 'validation_error') : undefined;
  await enqueueIncidents(phone, ['A']);
  await phone.signOut();
  await phone.restart();

  await phone.signIn();

  expect(listItemStatuses(phone)).toEqual(['rejected']);
});

test('sign-out stops tracking and its notifications', async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);

  await phone.signOut();

  expect(phone.adapters.location.watchCount).toBe(0);
  expect(phone.adapters.notifications.getState()).toMatchObject({ tracking: null, scheduled: [] });
});

test("sign-out removes the user's profile, site and path from storage", async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  await startPatrol(phone);

  await phone.signOut();

  expect(await readStoredText(phone)).not.toMatch(
    new RegExp(`${FIRST_USER.name}|${SITE.name}|${SITE_CENTER.lat}`),
  );
});

test("sign-out removes the user's notifications from the tray", async () => {
  const phone = await createSignedInPhone();
  phone.adapters.pushGateway.emitZoneAlert('zoneExit', SITE.name);

  await phone.signOut();

  expect(phone.adapters.notifications.getState().shown).toEqual([]);
});

test("an earlier user's unreadable token does not lock out the current user", async () => {
  const phone = await createPhoneSignedOutWithUnsentCheckIn();
  await phone.signIn(SECOND_USER);
  jest
    .spyOn(phone.adapters.secureStorage, 'getSecret')
    .mockRejectedValueOnce(new Error('Decryption failed'));

  await phone.restart();

  expect(phone.services.auth.state.session?.user.id).toBe(SECOND_USER.id);
});

describe('a 401 with items queued', () => {
  async function createPhoneWithRevokedToken() {
    const phone = await createOfflinePhone();
    await enqueueIncidents(phone, ['A', 'B']);
    phone.api.userIdsByToken.clear();
    await phone.setOnline(true);
    return phone;
  }

  test('ends the session', async () => {
    const phone = await createPhoneWithRevokedToken();

    expect(phone.services.auth.state).toMatchObject({ session: null, signOutReason: 'expired' });
  });

  test("keeps the items for the user's next sign-in", async () => {
    const phone = await createPhoneWithRevokedToken();
    await phone.restart();

    await phone.signIn();

    expect(listIncidentTitles(phone)).toEqual(['A', 'B']);
  });

  test("sends nothing under another user's session", async () => {
    const phone = await createPhoneWithRevokedToken();

    await phone.signIn(SECOND_USER);

    expect(phone.api.uploads).toEqual([]);
  });
});
