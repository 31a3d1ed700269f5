import {
  advanceTime,
  checkIn,
  checkOut,
  createSignedInPhone,
  formatInstant,
  HOUR_MS,
  offsetNorth,
  SECOND_MS,
  SITE_CENTER,
  startPatrol,
  type TestPhone,
} from '../../../__tests__/support';

async function createPhoneOnDuty() {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  return phone;
}

function getTrackingState({ adapters }: TestPhone) {
  return {
    watchCount: adapters.location.watchCount,
    hasNotification: adapters.notifications.getState().tracking !== null,
  };
}

const RUNNING = { watchCount: 1, hasNotification: true };
const STOPPED = { watchCount: 0, hasNotification: false };

test('tracking does not run before the check-in', async () => {
  expect(getTrackingState(await createSignedInPhone())).toEqual(STOPPED);
});

test('a check-in starts tracking', async () => {
  expect(getTrackingState(await createPhoneOnDuty())).toEqual(RUNNING);
});

test('a check-out stops tracking', async () => {
  const phone = await createPhoneOnDuty();

  await checkOut(phone);

  expect(getTrackingState(phone)).toEqual(STOPPED);
});

test('tracking resumes after an offline restart', async () => {
  const phone = await createPhoneOnDuty();
  await phone.setOnline(false);

  await phone.restart();

  expect(getTrackingState(phone)).toEqual(RUNNING);
});

test('a fix is sent at once, with the battery level', async () => {
  const phone = await createPhoneOnDuty();

  await phone.emitFix({ ...SITE_CENTER, speed: 1.2, mocked: true });

  expect(phone.api.listPoints()).toMatchObject([
    { ...SITE_CENTER, at: formatInstant(SECOND_MS), speed: 1.2, mocked: true, battery: 82 },
  ]);
});

test.each([
  { elapsedS: 29, distanceM: 19, expectedCount: 1 },
  { elapsedS: 30, distanceM: 0, expectedCount: 2 },
  { elapsedS: 5, distanceM: 21, expectedCount: 2 },
])(
  'a second fix after $elapsedS s and $distanceM m makes $expectedCount points',
  async ({ elapsedS, distanceM, expectedCount }) => {
    const phone = await createPhoneOnDuty();
    await phone.emitFix(SITE_CENTER);
    await advanceTime(elapsedS * SECOND_MS);

    await phone.emitFix(offsetNorth(distanceM));

    expect(phone.api.listPoints()).toHaveLength(expectedCount);
  },
);

test('a fix from before the check-in is not recorded', async () => {
  const phone = await createPhoneOnDuty();

  await phone.emitFix({ ...SITE_CENTER, timestampMs: Date.now() - 5 * SECOND_MS });

  expect(phone.api.listPoints()).toEqual([]);
});

test('tracking continues in the background', async () => {
  const phone = await createPhoneOnDuty();

  await phone.setInForeground(false);

  expect(getTrackingState(phone)).toEqual(RUNNING);
});

test('without background location, tracking runs only in the foreground', async () => {
  const phone = await createPhoneOnDuty();
  await phone.setPermission('backgroundLocation', 'blocked');

  await phone.setInForeground(false);
  expect(getTrackingState(phone)).toEqual(STOPPED);

  await phone.setInForeground(true);
  expect(getTrackingState(phone)).toEqual(RUNNING);
});

test('tracking stops when location access is revoked', async () => {
  const phone = await createPhoneOnDuty();

  await phone.setPermission('location', 'blocked');

  expect(getTrackingState(phone)).toEqual(STOPPED);
});

test('tracking stops at the maximum shift length while offline', async () => {
  const phone = await createSignedInPhone();
  phone.api.snapshot.settings.maxShiftHours = 1;
  await phone.refreshData();
  await phone.setOnline(false);
  await checkIn(phone);

  await advanceTime(HOUR_MS - 1);
  expect(getTrackingState(phone)).toEqual(RUNNING);

  await advanceTime(1);
  expect(getTrackingState(phone)).toEqual(STOPPED);
});

test('a fix after the maximum shift length stops tracking when timers were suspended', async () => {
  const phone = await createPhoneOnDuty();
  jest.setSystemTime(Date.now() + 17 * HOUR_MS);

  await phone.emitFix(SITE_CENTER);

  expect(phone.api.listPoints()).toEqual([]);
  expect(getTrackingState(phone)).toEqual(STOPPED);
});

test("a patrol's trail survives its upload and a restart", async () => {
  const phone = await createPhoneOnDuty();
  await startPatrol(phone);
  await advanceTime(30 * SECOND_MS);
  await phone.emitFix(offsetNorth(40));

  await phone.restart();

  expect(phone.session.trail.store.getState().fixes).toMatchObject([SITE_CENTER, offsetNorth(40)]);
});
