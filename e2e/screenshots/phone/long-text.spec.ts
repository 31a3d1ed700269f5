import * as api from '@beatline/api-client';

import { addMinutesToNow, createAttendance } from '../../support';
import { assignIssue, capturePhone, test } from './support';

const USER_NAME = 'Oluwadamilola-Alexandria Wolfeschlegelsteinhausenbergerdorff';
const SITE_NAME = 'North-Eastern Deep Water Container Terminal and Logistics Park';
const ROUTE_NAME = 'Outer perimeter, bonded warehouses and rail sidings (night round)';
const CHECKPOINT_NAME = 'Refrigerated container stack behind the customs inspection shed';
const PARAGRAPH = 'Try both roller doors and the fire exit, then read the seal numbers. '.repeat(4);

test('phone long text', async ({ assignment, company, phone, site }) => {
  const { client } = company.admin;
  await api.updateUser({ client, path: { id: company.staff.id }, body: { name: USER_NAME } });
  await api.updateZone({ client, path: { id: site.zone.id }, body: { name: SITE_NAME } });
  await api.updateRoute({ client, path: { id: assignment.routeId }, body: { name: ROUTE_NAME } });
  await api.updateCheckpoint({
    client,
    path: { id: site.checkpoints[0].id },
    body: { name: CHECKPOINT_NAME, instructions: PARAGRAPH },
  });
  await assignIssue(company, { title: CHECKPOINT_NAME, description: PARAGRAPH });
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-15.75 * 60) });

  await phone.signIn(company.staff);
  await capturePhone(phone, 'home-long-text', 'Your shift ends automatically');
  await phone.getButton(/^Refrigerated/).click();
  await capturePhone(phone, 'issue-detail-long-text', 'Mark resolved');
  await phone.getButton('Back').click();
  await phone.getButton('Check out').click();
  await capturePhone(phone, 'attendance-long-text', 'You can check out here');
  await phone.getButton('Close').click();
  await phone.getButton('Start patrol').click();
  await capturePhone(phone, 'patrol-start-long-text', 'Which round');

  await phone.getButton('Back').click();
  await phone.startPatrol(ROUTE_NAME);
  await capturePhone(phone, 'patrol-long-text', 'Next checkpoint');
  await phone.getButton('Check in at checkpoint').click();
  await capturePhone(phone, 'checkpoint-long-text', 'Scan its QR code');
  await phone.getButton('Close').click();
  await phone.getButton('All checkpoints').click();
  await capturePhone(phone, 'checkpoint-list-long-text', 'QR code or GPS');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await capturePhone(phone, 'home-on-patrol-long-text', 'Patrol in progress');
  await phone.openTab('Issues');
  await capturePhone(phone, 'issues-long-text', 'Assigned to me');

  await phone.openTab('Profile');
  await capturePhone(phone, 'profile-long-text', 'Employee ID');
  await phone.openTab('History');
  await capturePhone(phone, 'history-long-text', 'Checked in');
  await phone.getButton(/^Outer perimeter/).click();
  await capturePhone(phone, 'replay-long-text', 'walked');

  await phone.getButton('Back').click();
  await phone.openTab('Home');
  await phone.panel.setAirplaneMode(true);
  await phone.getButton('Report incident').click();
  await phone.screen.getByRole('radio', { name: 'Security' }).click();
  await phone.screen.getByLabel('Title').fill(CHECKPOINT_NAME);
  await phone.screen.getByLabel('Description').fill(PARAGRAPH);
  await capturePhone(phone, 'incident-long-text', SITE_NAME);

  await phone.getButton('Submit report').click();
  await phone.getButton('1 item waiting to sync').click();
  await capturePhone(phone, 'sync-long-text', 'Incident report');
});
