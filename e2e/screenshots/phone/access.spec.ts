import * as api from '@beatline/api-client';

import { capturePhone, test } from './support';

test('phone sign-in and first password', async ({ company, phone }) => {
  const { admin, staff } = company;
  await capturePhone(phone, 'sign-in-empty', 'Sign in');
  await phone.getButton('Sign in').click();
  await capturePhone(phone, 'sign-in-invalid', 'Enter your password');
  await phone.submitCredentials({ ...staff, password: 'wrong password' });
  await capturePhone(phone, 'sign-in-error', 'password is wrong');
  await phone.panel.setAirplaneMode(true);
  await phone.getButton('Sign in').click();
  await capturePhone(phone, 'sign-in-offline', "You're offline");
  await phone.panel.setAirplaneMode(false);

  const { data } = await api.resetPassword({ client: admin.client, path: { id: staff.id } });
  await phone.submitCredentials({ ...staff, password: data.temporaryPassword ?? '' });
  await capturePhone(phone, 'change-password-forced', 'Replace your temporary password');
  await phone.getButton('Save password').click();
  await capturePhone(phone, 'change-password-invalid', 'Enter the new password again');
});

test('phone permissions', async ({ assignment, company, phone }) => {
  await phone.submitCredentials(company.staff);
  await capturePhone(phone, 'permissions-initial', 'Precise location');
  await phone.panel.setSwitch('Deny when the app asks', true);
  await phone.getButton('Continue').click();
  await capturePhone(phone, 'home-location-denied', 'Location access is off');
  await phone.getButton('Check in').click();
  await capturePhone(phone, 'attendance-location-denied', 'Open settings');
  await phone.panel.setPermission('Location', 'granted');
  await capturePhone(phone, 'attendance-camera-denied', 'You can check in here');
  await phone.panel.setPermission('Camera', 'granted');
  await phone.getButton('Close').click();

  await phone.checkIn();
  await phone.startPatrol(assignment.routeName);
  await capturePhone(phone, 'patrol-background-denied', 'Background location is off');
  await phone.panel.setPermission('Camera', 'blocked');
  await phone.getButton('Check in at checkpoint').click();
  await capturePhone(phone, 'checkpoint-camera-denied', 'Camera access is off');
  await phone.getButton('Close').click();
  await phone.getButton('Report incident').click();
  await phone.getButton('Library').click();
  await capturePhone(phone, 'incident-photos-denied', 'Photo access is off');
  await phone.getButton('Close').click();
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await phone.getButton('Permissions').click();
  await capturePhone(phone, 'permissions-denied', 'Precise location');
});

test('phone profile and deactivation', async ({ company, phone }) => {
  await phone.signIn(company.staff);
  await phone.openTab('Profile');
  await capturePhone(phone, 'profile-full', 'Employee ID');
  await phone.getButton('What is collected and when').click();
  await capturePhone(phone, 'collected-data-full', 'Your location');
  await phone.getButton('Back').click();
  await phone.getButton(/^Request deactivation/).click();
  await phone.getButton('Request data deletion').click();
  await capturePhone(phone, 'account-request-sheet', 'Send request');
  await phone.getButton('Send request').click();
  await capturePhone(phone, 'account-request-pending', 'With your admin');
  await phone.getButton('Back').click();

  await phone.panel.setAirplaneMode(true);
  await phone.getButton('Change password').click();
  await capturePhone(phone, 'change-password-offline', 'Current password');
  await api.deactivateUser({ client: company.admin.client, path: { id: company.staff.id } });
  await phone.panel.setAirplaneMode(false);
  await capturePhone(phone, 'sign-in-inactive', 'Account inactive');
});
