import { demo } from '@beatline/dev/demo';

import { assignIssue, capturePhone, captureSkeleton, suspendRequests, test } from './support';

test('phone incident report', async ({ company, phone, site }) => {
  await phone.signIn(company.staff);
  await phone.getButton('Report incident').click();
  await capturePhone(phone, 'incident-empty', site.zone.name);
  await phone.getButton('Submit report').click();
  await capturePhone(phone, 'incident-invalid', 'Choose a category');
  await phone.screen.getByRole('radio', { name: 'Security' }).click();
  await phone.screen.getByRole('radio', { name: 'High' }).click();
  await phone.screen.getByLabel('Title').fill('Cut in the east fence');
  await phone.screen.getByLabel('Description').fill('Gap about a metre wide. Nobody nearby.');
  await phone.getButton('Camera').click();
  await capturePhone(phone, 'incident-camera', 'Take photo');
  await phone.getButton('Take photo').click();
  await phone.getButton('Library').click();
  await phone.getButton('View Photo 2').click();
  await capturePhone(phone, 'photo-viewer-full', 'Photo 2');
  await phone.getButton('Close').click();
  await phone.getButton('Adjust on map').click();
  await capturePhone(phone, 'incident-location', 'Use this location');
  await phone.getButton('Use this location').click();

  await phone.panel.setAirplaneMode(true);
  await capturePhone(phone, 'incident-offline', "You're offline");
  await phone.getButton('Discard').click();
  await capturePhone(phone, 'incident-discard-sheet', 'Discard this report?');
  await phone.getButton('Keep').click();
  await phone.getButton('Submit report').click();
  await phone.openTab('History');
  await capturePhone(phone, 'history-offline', 'Cut in the east fence');
  await phone.getButton(/Cut in the east fence/).click();
  await capturePhone(phone, 'issue-detail-offline', 'Your report');

  await phone.getButton('Back').click();
  await phone.openTab('Issues');
  await capturePhone(phone, 'issues-offline', '1 item waiting to sync');

  await phone.panel.setAirplaneMode(false);
  await phone.screen.getByRole('radio', { name: 'Reported by me' }).click();
  await capturePhone(phone, 'issues-reported-full', /^Open$/);

  await phone.panel.setFaultMode('outage');
  await phone.getButton(/Cut in the east fence/).click();
  await capturePhone(phone, 'issue-detail-error', 'Comments may be missing');

  await phone.getButton('View Photo 1').click();
  await capturePhone(phone, 'photo-viewer-error', "Couldn't load this photo");
});

test('phone issues', async ({ company, phone }) => {
  await assignIssue(company);
  await phone.signIn(company.staff);
  await phone.getButton(/Floodlight/).click();
  await phone.getButton('Add comment').click();
  await phone.screen.getByLabel('Comment', { exact: true }).fill('The lamp is broken.');
  await capturePhone(phone, 'issue-comment', 'Send comment');
  await phone.getButton('Send comment').click();
  await phone.getButton('Mark resolved').click();
  await capturePhone(phone, 'issue-resolve', 'Mark as resolved');
  await phone.getButton('Resolve issue').click();
  await capturePhone(phone, 'issue-detail-resolved', 'resolved this');
});

test('phone records of the demo guard', async ({ phone }) => {
  const { code: companyCode, staff } = demo.company;
  const resumeRequests = await suspendRequests(phone, /\/location-points/);
  await phone.signIn({ companyCode, employeeId: staff.employeeId, password: demo.password });
  await capturePhone(phone, 'home-full', "Today's routes");

  await phone.openTab('Issues');
  await capturePhone(phone, 'issues-full', 'Assigned to me');
  await phone
    .getButton(/Equipment/)
    .first()
    .click();
  await capturePhone(phone, 'issue-detail-full', 'Mark resolved');
  await phone.getButton('Open the map').click();
  await capturePhone(phone, 'position-viewer-full', 'Location');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  await phone.openTab('History');
  await capturePhone(phone, 'history-full', 'Checked in');
  await phone
    .getButton(/^Checked in/)
    .first()
    .click();
  await capturePhone(phone, 'attendance-detail-full', 'Position');
  await phone.getButton('Back').click();
  await phone
    .getButton(/^Perimeter fence/)
    .first()
    .click();
  await captureSkeleton(phone, 'replay-loading');
  resumeRequests();
  await phone.screen.getByRole('slider').click();
  await capturePhone(phone, 'replay-full', 'walked');
  await phone.getButton('Back').click();
  await phone.panel.setAirplaneMode(true);
  await phone
    .getButton(/^Perimeter fence/)
    .nth(1)
    .click();
  await capturePhone(phone, 'replay-offline', "Couldn't load the path");
});
