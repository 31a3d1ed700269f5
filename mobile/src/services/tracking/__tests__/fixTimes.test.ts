import {
  advanceTime,
  checkIn,
  createSignedInPhone,
  MINUTE_MS,
  SECOND_MS,
  SITE_CENTER,
  type TestPhone,
} from '../../../__tests__/support';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await checkIn(phone);
});

function emitFixAt(timestampMs: number) {
  return phone.emitFix({ ...SITE_CENTER, timestampMs });
}

function getCurrentFix() {
  return phone.services.location.store.getState().currentFix;
}

test('tracking works while the clock is ahead of satellite time', async () => {
  await emitFixAt(Date.now() - 2 * MINUTE_MS);
  await advanceTime(5 * SECOND_MS);

  await emitFixAt(Date.now() - 2 * MINUTE_MS);

  expect(phone.api.listPoints()).toMatchObject([{ at: new Date().toISOString() }]);
});

test('a fix is not dated ahead of the clock', async () => {
  await emitFixAt(Date.now() + 2 * MINUTE_MS);

  expect(getCurrentFix()?.timestampMs).toBe(Date.now());
});

test('an old fix that is delivered again stays old', async () => {
  const measuredAtMs = Date.now() - 2 * MINUTE_MS;
  await emitFixAt(measuredAtMs);
  await advanceTime(SECOND_MS);

  await emitFixAt(measuredAtMs);

  expect(getCurrentFix()).toBeNull();
});

test('old fixes that are delivered in a burst stay old', async () => {
  await emitFixAt(Date.now() - 2 * MINUTE_MS);

  await emitFixAt(Date.now() - 2 * MINUTE_MS + SECOND_MS);

  expect(getCurrentFix()).toBeNull();
});
