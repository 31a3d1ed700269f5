import { capturePhone, test } from './support';

test('phone splash', async ({ phone }) => {
  // The app stays on its splash screen for as long as storage does not answer.
  await phone.page.addInitScript('indexedDB.open = () => ({})');
  await phone.restartApp();
  await capturePhone(phone, 'splash-loading', 'Patrols, attendance and incidents');
});

test('phone unreadable storage', async ({ phone }) => {
  await phone.page.addInitScript('indexedDB.open = () => { throw new Error("I/O error") }');
  await phone.restartApp();
  await capturePhone(phone, 'splash-error', "can't read its saved data");
});

test('phone battery optimisation', async ({ company, phone }) => {
  await phone.panel.root.getByLabel('Battery optimisation').check();
  await phone.signIn(company.staff);
  await phone.openTab('Profile');
  await phone.getButton('Permissions').click();
  await capturePhone(phone, 'permissions-battery', 'Android may stop tracking');
});

test('phone camera failure', async ({ assignment, company, phone }) => {
  const cameraSwitch = phone.panel.root.getByLabel('Camera in use by another app');
  await phone.signIn(company.staff);
  await cameraSwitch.check();
  await phone.getButton('Check in').click();
  await capturePhone(phone, 'attendance-camera-error', "The camera didn't start");

  await cameraSwitch.uncheck();
  await phone.getButton('Retry').click();
  await phone.getButton('Take selfie').click();
  await phone.getButton('Confirm check-in').click();
  await phone.startPatrol(assignment.routeName);
  await cameraSwitch.check();
  await phone.getButton('Check in at checkpoint').click();
  await capturePhone(phone, 'checkpoint-camera-error', "The camera didn't start");
});

test('phone report without GPS or camera', async ({ assignment, company, phone }) => {
  await phone.panel.setSwitch('GPS signal', false);
  await phone.signIn(company.staff);
  await phone.getText(assignment.routeName).waitFor();
  await phone.panel.setPermission('Camera', 'blocked');
  await phone.getButton('Report incident').click();
  await phone.screen.getByRole('radio', { name: 'Safety' }).click();
  await capturePhone(phone, 'incident-no-gps', 'No GPS position yet');

  await phone.getButton('Camera').click();
  await capturePhone(phone, 'incident-camera-denied', 'Camera access is off');

  await phone.getButton('Close').click();
  await phone.getButton('Set on map').click();
  await capturePhone(phone, 'incident-location-no-gps', 'Tap the place on the map');

  await phone.getButton('Back').click();
  await phone.getButton('Close').click();
  await capturePhone(phone, 'home-draft', 'Finish your report');
});
