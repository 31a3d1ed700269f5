import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssignment,
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  enqueuePoints,
  HOUR_MS,
  MINUTE_MS,
  SITE_CENTER,
  startPatrol,
  TestPhone,
} from '../../../__tests__/support';
import { getButton, pressButton, renderApp } from '../../../__tests__/support/screens';

test('a skeleton is shown until the first snapshot arrives', async () => {
  const phone = new TestPhone();
  phone.api.onRequest = ({ method }) =>
    method === 'GET' ? new Promise(() => undefined) : undefined;
  await phone.signIn();

  await renderApp(phone);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed first snapshot can be retried', async () => {
  const phone = new TestPhone();
  phone.api.onRequest = ({ method }) =>
    method === 'GET' ? buildErrorResponse(503, 'service_unavailable') : undefined;
  await phone.signIn();
  await renderApp(phone);
  phone.api.onRequest = () => undefined;

  await pressButton('Retry');

  expect(getButton('Check in')).toBeVisible();
});

test("the list holds the shift's assignments across midnight, but not the next shift's", async () => {
  const phone = new TestPhone();
  phone.api.snapshot.assignments.push(
    buildAssignment('after-midnight', 7 * HOUR_MS),
    buildAssignment('next-shift', 24 * HOUR_MS),
  );
  await phone.signIn();
  await checkIn(phone);

  await renderApp(phone);

  expect(screen.getByText('0 of 2 done')).toBeVisible();
  expect(screen.getByText(/02:00–03:00/)).toBeVisible();
});

test('an assignment is shown as missed after its window while offline', async () => {
  const phone = await createOfflinePhone();
  await advanceTime(HOUR_MS + MINUTE_MS);

  await renderApp(phone);

  expect(screen.getByText('Missed')).toBeVisible();
});

test('the waiting count leaves out photos and location points', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await enqueuePoints(phone, 5);

  await renderApp(phone);

  expect(getButton('1 item waiting to sync')).toBeVisible();
});

test('the patrol card names the next checkpoint and its distance', async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  await startPatrol(phone);
  await renderApp(phone);

  await phone.emitFix(SITE_CENTER);

  expect(screen.getByText('Next: Main gate · 100 m')).toBeVisible();
});

test('a check-out during a patrol asks to end the patrol first', async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  await startPatrol(phone);
  await renderApp(phone);

  await pressButton(/On duty/);

  expect(screen.getByText('End your patrol before you check out')).toBeVisible();
});

test('a warning appears 30 minutes before the shift ends automatically', async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  jest.setSystemTime(Date.now() + 15.5 * HOUR_MS);

  await renderApp(phone);

  expect(screen.getByText('Your shift ends automatically at 11:00')).toBeVisible();
});

test('the background location banner clears on return from settings', async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  await renderApp(phone);

  await phone.setPermission('backgroundLocation', 'blocked');
  expect(screen.getByText(/only while Beatline is open/)).toBeVisible();

  await phone.setPermission('backgroundLocation', 'granted');
  expect(screen.queryByText(/only while Beatline is open/)).toBeNull();
});

describe('after the app is unmounted on duty', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    await checkIn(phone);
    await renderApp(phone);
    screen.unmount();
  });

  test('tracking continues', async () => {
    await phone.emitFix(SITE_CENTER);

    expect(phone.api.listPoints()).toHaveLength(1);
  });

  test('a new mount starts no second watch', async () => {
    await renderApp(phone);

    expect(phone.adapters.location.watchCount).toBe(1);
  });
});
