import { addMinutesToNow, createAttendance, endPatrol, startPatrol } from '../../support';
import { capturePhone, captureSkeleton, suspendRequests, test } from './support';

const TABS = ['Home', 'Issues', 'History'] as const;
const DATA_URL_PATTERN = /\/(snapshot|week-summary|shifts|patrols|incidents)(\?|$)/;

test('phone tabs while loading and after an error', async ({ company, phone }) => {
  const resumeRequests = await suspendRequests(phone, DATA_URL_PATTERN);
  await phone.submitCredentials(company.staff);
  await phone.getButton('Continue').click();
  await phone.getButton('SOS').waitFor();
  for (const tab of TABS) {
    // A restart also resets the timeout of each suspended request.
    await phone.restartApp();
    await phone.openTab(tab);
    await captureSkeleton(phone, `${tab.toLowerCase()}-loading`);
  }
  await phone.panel.setFaultMode('outage');
  resumeRequests();
  for (const tab of TABS) {
    await phone.openTab(tab);
    await capturePhone(phone, `${tab.toLowerCase()}-error`, "Couldn't load");
  }
});

test('phone record placeholder', async ({ assignment, company: { staff }, phone }) => {
  await createAttendance(staff, 'in', { at: addMinutesToNow(-4) });
  const patrol = await startPatrol(staff, assignment.id, { at: addMinutesToNow(-3) });
  await endPatrol(staff, patrol.id);
  const resumeRequests = await suspendRequests(phone, /\/patrols/);
  await phone.signIn(staff);
  await phone.screen.getByRole('button', { name: assignment.routeName }).click();
  await captureSkeleton(phone, 'record-placeholder-loading');
  await phone.panel.setFaultMode('outage');
  resumeRequests();
  await capturePhone(phone, 'record-placeholder-error', "Couldn't load the details");
});

test('phone record placeholder after a discard', async ({ company, phone, site }) => {
  await phone.signIn(company.staff);
  await phone.getButton('Check in').click();
  await phone.getText(site.zone.name).waitFor();
  await phone.panel.setFaultMode('refusal');
  await phone.getButton('Take selfie').click();
  await phone.getButton('Confirm check-in').click();
  await phone.openTab('History');
  await phone.getButton(/^Checked in/).click();
  await phone.getButton(/failed to sync/).click();
  await phone.getButton('Discard: Check-in').click();
  await phone.getButton('Discard for good').click();
  await phone.getButton('Back').click();
  await capturePhone(phone, 'record-placeholder-discarded', 'No longer on this phone');
});

test('phone empty lists', async ({ company, phone }) => {
  await phone.signIn(company.staff);
  await capturePhone(phone, 'home-empty', 'No routes today');
  await phone.getButton('Check in').click();
  await capturePhone(phone, 'attendance-no-site', 'No site to check in at');
  await phone.getButton('Close').click();
  await phone.openTab('Issues');
  await capturePhone(phone, 'issues-empty', 'Assigned to me');
  await phone.screen.getByRole('radio', { name: 'Reported by me' }).click();
  await capturePhone(phone, 'issues-reported-empty', 'No reports yet');
  await phone.openTab('History');
  await capturePhone(phone, 'history-empty', 'Nothing here yet');
  await phone.openTab('Profile');
  await phone.getButton(/^Sync/).click();
  await capturePhone(phone, 'sync-empty', 'Everything is synced');
});

test('phone offline shift and refused uploads', async ({ assignment, company, phone }) => {
  await phone.signIn(company.staff);
  await phone.panel.setFaultMode('refusal');
  await phone.panel.setAirplaneMode(true);
  await capturePhone(phone, 'home-offline', "You're offline");
  await phone.checkIn();
  await phone.startPatrol(assignment.routeName);
  await capturePhone(phone, 'patrol-offline', '2 items waiting');
  await phone.getButton('Back').click();
  await capturePhone(phone, 'home-on-patrol', 'Patrol in progress');
  await phone.getButton(/^On duty/).click();
  await capturePhone(phone, 'home-check-out-sheet', 'End your patrol before');
  await phone.getButton('Keep patrolling').click();
  await phone.openTab('History');
  await phone.getButton(/^Checked in/).click();
  await capturePhone(phone, 'attendance-detail-offline', 'It will send by itself');

  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await phone.getButton('Sign out').click();
  await capturePhone(phone, 'profile-sign-out-sheet', 'Sign out?');
  await phone.getButton('Stay signed in').click();

  await phone.getButton(/^Sync/).click();
  await capturePhone(phone, 'sync-offline', 'Patrol start');
  await phone.panel.setAirplaneMode(false);
  await capturePhone(phone, 'sync-error', 'Needs your attention');
  await phone.getButton('Discard: Check-in').click();
  await capturePhone(phone, 'sync-discard-sheet', 'Discard this item?');
});
