import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  createSignedInPhone,
  FIRST_USER,
  PASSWORD,
  runAction,
  TestPhone,
} from '../../../__tests__/support';
import { fillField, getButton, pressButton, renderApp } from '../../../__tests__/support/screens';

async function submitCredentials(phone: TestPhone, password = PASSWORD) {
  await renderApp(phone);
  await fillField('Company code', 'ACME');
  await fillField('Employee ID', ` ${FIRST_USER.employeeId} `);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitNewPassword(newPassword: string, confirmation = newPassword) {
  const phone = new TestPhone();
  phone.api.snapshot.user = { ...FIRST_USER, mustChangePassword: true };
  await submitCredentials(phone);
  await fillField('New password', newPassword);
  await fillField('Confirm password', confirmation);
  await pressButton('Save password');
  return phone;
}

test('empty fields show their errors and send no request', async () => {
  const phone = new TestPhone();
  await renderApp(phone);

  await pressButton('Sign in');

  expect(screen.getAllByText(/^Enter your/)).toHaveLength(3);
  expect(phone.api.requests).toEqual([]);
});

test('a wrong password shows an error and keeps the input', async () => {
  await submitCredentials(new TestPhone(), 'wrong-password');

  expect(screen.getByText('The company code, employee ID or password is wrong.')).toBeVisible();
  expect(screen.getByLabelText('Company code')).toHaveDisplayValue('ACME');
});

test('an attempt while offline shows the offline notice and no second error', async () => {
  const phone = new TestPhone();
  await phone.setOnline(false);

  await submitCredentials(phone);

  expect(screen.getByText(/You're offline/)).toBeVisible();
  expect(screen.queryByText(/Can't reach the server/)).toBeNull();
});

test('a captive portal is reported as a connection problem', async () => {
  const phone = new TestPhone();
  phone.api.fault = 'captivePortal';

  await submitCredentials(phone);

  expect(screen.getByText(/Can't reach the server/)).toBeVisible();
});

test('sign-in leads through Permissions to Home', async () => {
  await submitCredentials(new TestPhone());

  await pressButton('Continue');

  expect(getButton('Check in')).toBeVisible();
});

test('Continue requests every permission', async () => {
  const phone = new TestPhone();
  phone.adapters.permissions.setAllStatuses('requestable');
  await submitCredentials(phone);

  await pressButton('Continue');

  const statuses = Object.values(phone.adapters.permissions.store.getState());
  expect(new Set(statuses)).toEqual(new Set(['granted']));
});

test('Permissions links a blocked permission to system settings', async () => {
  const phone = new TestPhone();
  phone.adapters.permissions.setStatus('location', 'blocked');
  await submitCredentials(phone);

  await pressButton('Settings: Precise location');

  expect(phone.adapters.permissions.appSettingsOpenCount).toBe(1);
});

test('Permissions explains battery optimisation while it is enabled', async () => {
  const phone = new TestPhone();
  phone.adapters.permissions.isBatteryOptimized = true;

  await submitCredentials(phone);

  expect(getButton('Settings: Battery optimisation')).toBeVisible();
});

test('a temporary password is replaced before Permissions', async () => {
  const phone = await submitNewPassword('chosen-password');

  expect(phone.api.listRequests('POST', '/auth/change-password')).toMatchObject([
    { body: { currentPassword: PASSWORD, newPassword: 'chosen-password' } },
  ]);
  expect(screen.getByRole('heading', { name: 'Permissions' })).toBeVisible();
});

test.each([
  { newPassword: 'short', confirmation: 'short', message: 'Use at least 8 characters' },
  { newPassword: 'chosen-password', confirmation: 'other', message: "The passwords don't match" },
  {
    newPassword: PASSWORD,
    confirmation: PASSWORD,
    message: 'Choose a password that differs from your current one',
  },
])('the password form shows "$message"', async ({ newPassword, confirmation, message }) => {
  await submitNewPassword(newPassword, confirmation);

  expect(screen.getByText(message)).toBeVisible();
});

test('a deactivated user is returned to Sign in with the inactive message', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  phone.api.onRequest = ({ method }) =>
    method === 'GET' ? buildErrorResponse(403, 'account_inactive') : undefined;

  await phone.refreshData();

  expect(screen.getByText('Account inactive – contact your admin')).toBeVisible();
});

test('only the company code is remembered for the next user', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);

  await runAction(() => phone.services.auth.signOut());

  expect(screen.getByLabelText('Company code')).toHaveDisplayValue('ACME');
  expect(screen.getByLabelText('Employee ID')).toHaveDisplayValue('');
});
