import {
  addMinutesToNow,
  createAssignment,
  createAttendance,
  expect,
  POSITIONS,
} from '../../support';
import { assignIssue, capturePhone, test } from './support';

test('phone attendance', async ({ assignment, company, phone }) => {
  await assignIssue(company);
  await phone.signIn(company.staff);
  await capturePhone(phone, 'home-off-duty', assignment.routeName);
  await phone.panel.setPosition(POSITIONS.outside300M);
  await phone.getButton('Check in').click();
  await capturePhone(phone, 'attendance-outside', 'm outside');
  await phone.panel.setPosition(POSITIONS.gate);
  await phone.panel.setAccuracy(80);
  await capturePhone(phone, 'attendance-poor-gps', 'Waiting for better GPS');
  await phone.panel.setAccuracy(8);
  await capturePhone(phone, 'attendance-inside', 'You can check in here');
  await phone.getButton('Take selfie').click();
  await capturePhone(phone, 'attendance-review', 'Retake');
  await phone.panel.setSwitch('Storage full', true);
  await phone.getButton('Confirm check-in').click();
  await capturePhone(phone, 'attendance-error', 'Not saved');
  await phone.panel.setSwitch('Storage full', false);
  await phone.getButton('Confirm check-in').click();
  await capturePhone(phone, 'home-on-duty', 'Start patrol');
  await phone.panel.setPosition(POSITIONS.outside300M);
  await phone.getButton('Check out').click();
  await capturePhone(phone, 'attendance-check-out', 'It will show as off site');
});

test('phone patrol', async ({ assignment, company, phone, site }) => {
  const [warehouse, workshop, crossing, berth] = site.checkpoints;
  await createAssignment(company.admin, { ...assignment, startsAt: addMinutesToNow(180) });
  await phone.page.clock.install();
  await phone.signIn(company.staff);
  await phone.checkIn();
  await phone.getButton('Start patrol').click();
  await capturePhone(phone, 'patrol-start-full', 'Which round');
  await phone.getButton(/Due now/).click();
  await capturePhone(phone, 'patrol-start-selfie', 'about 45 min');
  await phone.getButton('Take selfie').click();
  await expect(phone.getButton('End patrol')).toBeVisible();
  // Without these delays the steps are too fast to count as walking.
  await phone.page.clock.setSystemTime(addMinutesToNow(2));
  await phone.scanCheckpoint(warehouse);
  await phone.page.clock.setSystemTime(addMinutesToNow(4));
  await phone.scanCheckpoint(workshop);
  await capturePhone(phone, 'patrol-full', '2 of 4');
  await phone.getButton('All checkpoints').click();
  await capturePhone(phone, 'checkpoint-list-full', 'Visited at');
  await phone.getButton('Back').click();

  await phone.panel.setQrCodeInView('');
  await phone.getButton('Check in at checkpoint').click();
  await capturePhone(phone, 'checkpoint-scanning', 'Scan its QR code');
  await phone.panel.setAccuracy(80);
  await phone.getButton('Verify').click();
  await capturePhone(phone, 'checkpoint-poor-gps', 'move into the open');

  await phone.panel.setAccuracy(8);
  await phone.panel.setQrCodeInView(crossing.qrToken);
  await capturePhone(phone, 'checkpoint-too-far', "This visit doesn't count");
  await phone.panel.setPosition(berth);
  await phone.panel.setQrCodeInView(berth.qrToken);
  await capturePhone(phone, 'checkpoint-selfie', 'Checkpoint selfie');
  await phone.getButton('Take selfie').click();

  await phone.getButton('End patrol').click();
  await capturePhone(phone, 'end-patrol-reason', '1 checkpoint left');
  await phone.screen.getByRole('radio', { name: 'Access blocked' }).click();
  await phone.getButton('Continue to selfie').click();
  await capturePhone(phone, 'end-patrol-selfie', 'Take selfie');
  await phone.getButton('Take selfie').click();
  await phone.getButton(/Later/).click();
  await capturePhone(phone, 'patrol-start-early', "isn't due until");
});

test('phone patrol with every checkpoint visited', async ({ assignment, company, phone, site }) => {
  await createAttendance(company.staff, 'in');
  await phone.page.clock.install();
  await phone.signIn(company.staff);
  await phone.startPatrol(assignment.routeName);
  for (const [index, checkpoint] of site.checkpoints.entries()) {
    await phone.page.clock.setSystemTime(addMinutesToNow(index + 1));
    await phone.scanCheckpoint(checkpoint);
  }
  await capturePhone(phone, 'patrol-complete', 'All checkpoints visited');

  await phone.panel.setPermission('Location', 'blocked');
  await capturePhone(phone, 'patrol-location-denied', 'Not tracking');
});

test('phone expired shift and wrong clock', async ({ assignment, company, phone }) => {
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-16.5 * 60) });
  await phone.signIn(company.staff);
  await expect(phone.getText(assignment.routeName)).toBeVisible();
  await capturePhone(phone, 'home-shift-expired', 'Your shift ended automatically');
  await phone.page.clock.setSystemTime(addMinutesToNow(90));
  await phone.restartApp();
  await phone.getButton('Check in').click();
  await capturePhone(phone, 'attendance-wrong-clock', "Your phone's clock");
});

test('phone patrol without a route', async ({ company, phone, site }) => {
  await createAttendance(company.staff, 'in');
  await phone.signIn(company.staff);
  await expect(phone.getText(site.zone.name)).toBeVisible();
  await phone.getButton('Start patrol').click();
  await capturePhone(phone, 'patrol-start-empty', 'No rounds to start');
  await phone.getButton('Patrol without a route').click();
  await phone.getButton('Take selfie').click();
  await capturePhone(phone, 'patrol-no-route', 'elapsed');
  await phone.panel.setAirplaneMode(true);
  await createAttendance(company.staff, 'out');
  await phone.panel.setAirplaneMode(false);
  await capturePhone(phone, 'patrol-ended-elsewhere', 'This patrol is over');
});
