import {
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  enqueueIncidents,
  enqueuePoints,
  FIRST_USER,
  HOUR_MS,
  listIncidentTitles,
  SECOND_USER,
  startPatrol,
  type ApiResponse,
  type TestPhone,
} from '../../../__tests__/support';

const DAY_MS = 24 * HOUR_MS;
const INACTIVE_RESPONSE = buildErrorResponse(403, 'account_inactive');
const DELETED_RESPONSE = { ...INACTIVE_RESPONSE, headers: { 'x-account-deleted': 'true' } };

async function listFirstUserKeysAndFiles({ adapters }: TestPhone) {
  const names = [
    ...(await adapters.keyValueStorage.getAllKeys()),
    ...(await adapters.secureStorage.storage.getAllKeys()),
    ...(await adapters.imageFiles.listFileNames()),
  ];
  return names.filter(name => name.includes(FIRST_USER.id));
}

async function createPhoneWithRefusedShift(response: ApiResponse) {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await startPatrol(phone);
  await enqueuePoints(phone, 2);
  phone.api.onRequest = ({ path, userId }) =>
    userId === FIRST_USER.id && path !== '/auth/logout' ? response : undefined;
  await phone.setOnline(true);
  return phone;
}

async function restartAfterServerTime(phone: TestPhone, elapsedMs: number) {
  phone.api.clockOffsetMs = elapsedMs;
  await phone.restart();
}

test("a deleted user's items, points and selfies are erased at once", async () => {
  const phone = await createPhoneWithRefusedShift(DELETED_RESPONSE);

  expect(await listFirstUserKeysAndFiles(phone)).toEqual([]);
});

test('a shift that was refused for deactivation is erased after 30 days', async () => {
  const phone = await createPhoneWithRefusedShift(INACTIVE_RESPONSE);
  await phone.signIn(SECOND_USER);

  await restartAfterServerTime(phone, 30 * DAY_MS);

  expect(await listFirstUserKeysAndFiles(phone)).toEqual([]);
});

test('a refused shift is kept for 29 days', async () => {
  const phone = await createPhoneWithRefusedShift(INACTIVE_RESPONSE);
  await phone.signIn(SECOND_USER);

  await restartAfterServerTime(phone, 29 * DAY_MS);

  expect(phone.adapters.imageFiles.files.size).toBe(2);
});

test("a wrong device clock does not shorten a refused shift's retention", async () => {
  const phone = await createPhoneWithRefusedShift(INACTIVE_RESPONSE);
  await phone.signIn(SECOND_USER);
  jest.setSystemTime(Date.now() + 365 * DAY_MS);
  phone.api.clockOffsetMs = -365 * DAY_MS;

  await phone.restart();

  expect(phone.adapters.imageFiles.files.size).toBe(2);
});

test('a capture that the server has not refused never expires', async () => {
  const phone = await createOfflinePhone();
  await enqueueIncidents(phone, ['A']);
  phone.api.userIdsByToken.clear();
  await phone.setOnline(true);
  await phone.signIn(SECOND_USER);
  await restartAfterServerTime(phone, 365 * DAY_MS);
  await phone.signOut();

  await phone.signIn();

  expect(listIncidentTitles(phone)).toEqual(['A']);
});
