import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  checkIn,
  createOfflinePhone,
  createSignedInPhone,
  enqueuePoints,
  startPatrol,
} from '../../../__tests__/support';
import { pressButton, renderApp } from '../../../__tests__/support/screens';

async function openQueueWithRejectedCheckIn() {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/attendance' ? buildErrorResponse(422, 'outside_zone') : undefined;
  await checkIn(phone);
  phone.api.onRequest = () => undefined;
  await renderApp(phone);
  await pressButton('1 item failed to sync');
  return phone;
}

async function openQueueWithPendingCheckIn() {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await renderApp(phone);
  await pressButton('1 item waiting to sync');
  return phone;
}

test('a failed item shows its reason', async () => {
  await openQueueWithRejectedCheckIn();

  expect(screen.getByText('You were outside your site.')).toBeVisible();
});

test('an item that depends on a failed one is shown as held', async () => {
  const phone = await openQueueWithRejectedCheckIn();

  await startPatrol(phone);

  expect(screen.getByText('On hold')).toBeVisible();
});

test('Retry sends a failed item again', async () => {
  const phone = await openQueueWithRejectedCheckIn();

  await pressButton('Retry: Check-in');

  expect(phone.api.listRecords('/attendance')).toHaveLength(1);
});

test('Discard deletes a failed item only after confirmation', async () => {
  const phone = await openQueueWithRejectedCheckIn();

  await pressButton('Discard: Check-in');
  expect(phone.session.outbox.items).toHaveLength(1);

  await pressButton('Discard for good');
  expect(phone.session.outbox.items).toEqual([]);
});

test('location points are listed apart', async () => {
  const phone = await openQueueWithPendingCheckIn();

  await enqueuePoints(phone, 3);

  expect(screen.getByText('1 item waiting to sync')).toBeVisible();
  expect(screen.getByText('3 location points')).toBeVisible();
});

test('Sync now empties the queue', async () => {
  const phone = await openQueueWithPendingCheckIn();
  phone.api.fault = 'none';

  await pressButton('Sync now');

  expect(screen.getByText('Everything is synced')).toBeVisible();
});
