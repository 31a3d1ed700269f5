import { screen } from '@testing-library/react-native';

import {
  checkIn,
  createOfflinePhone,
  createPhoneWithRecords,
  createSignedInPhone,
  formatInstant,
  type TestPhone,
} from '../../../__tests__/support';
import { getButton, pressButton, queryButton, renderApp } from '../../../__tests__/support/screens';

const REQUEST_ROW_NAME = /Request deactivation\/data deletion/;

async function openProfile(phone: TestPhone) {
  await renderApp(phone);
  await pressButton('Profile');
  return phone;
}

async function requestDataDeletion() {
  await pressButton(REQUEST_ROW_NAME);
  await pressButton('Request data deletion');
  await pressButton('Send request');
}

test('the job profile is shown', async () => {
  await openProfile(await createSignedInPhone());

  for (const text of ['Asha Rao', 'Security officer', 'G-1', 'Acme Security']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a confirmed request is sent with its type', async () => {
  const phone = await openProfile(await createSignedInPhone());

  await requestDataDeletion();

  expect(phone.api.listRecords('/account-requests')).toMatchObject([{ type: 'deleteData' }]);
});

test('a request that is waiting to sync cannot be repeated', async () => {
  await openProfile(await createOfflinePhone());

  await requestDataDeletion();

  expect(screen.getByText('Waiting to sync')).toBeVisible();
  expect(queryButton('Request data deletion')).toBeNull();
});

test('a declined request can be repeated', async () => {
  const request = { id: 'request-1', type: 'deactivate', status: 'rejected', at: formatInstant(0) };
  await openProfile(await createPhoneWithRecords({ '/account-requests': [request] }));

  await pressButton(REQUEST_ROW_NAME);

  expect(screen.getByText('Declined')).toBeVisible();
  expect(getButton('Request deactivation')).toBeVisible();
});

test('signing out warns about the open shift, unsent items and the need for a network', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await openProfile(phone);

  await pressButton('Sign out');

  expect(screen.getByText("You're still on duty")).toBeVisible();
  expect(screen.getByText('1 item not sent yet')).toBeVisible();
  expect(screen.getByText(/need a network connection/)).toBeVisible();
});

test('confirming signs the user out, also offline', async () => {
  await openProfile(await createOfflinePhone());

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(getButton('Sign in')).toBeVisible();
});
