import { listAttendance, listPatrols } from '@beatline/api-client';

import { expect, getAlertRows, getOnDutyList, openLiveMap, POSITIONS, test } from '../support';

test('the live map follows a shift from check-in to check-out', async ({
  adminPage,
  company,
  site,
  assignment,
  phone,
}) => {
  const onDutyList = getOnDutyList(adminPage);
  await openLiveMap(adminPage);
  await phone.signIn(company.staff);

  await test.step('check in', async () => {
    await phone.checkIn();
    await expect(phone.panel.trackingNotice).toBeVisible();
    await expect(onDutyList).toContainText(company.staff.name);
  });

  await test.step('start the patrol', async () => {
    await phone.startPatrol(site.route.name);
    await expect(onDutyList).toContainText('Yard and quay · 0 of 4');
  });

  await test.step('scan a checkpoint that requires a selfie', async () => {
    await phone.scanCheckpoint(site.checkpoints[3]);
    await expect(onDutyList).toContainText('Yard and quay · 1 of 4');
  });

  await test.step('walk out through the gate', async () => {
    await phone.panel.setPosition(POSITIONS.gate);
    await phone.panel.root.getByRole('button', { name: 'Walk off site' }).click();
    await expect(getAlertRows(adminPage)).toHaveText([/Asha Nair left Northgate Terminal/]);
  });

  await test.step('end the patrol and check out', async () => {
    await phone.endPatrol('Called to an alarm on Harbour Road');
    await phone.checkOut();
    await expect(phone.panel.trackingNotice).toBeHidden();
    await expect(onDutyList).toContainText('Nobody is on duty');
  });

  const { client } = company.admin;
  expect((await listPatrols({ client })).data.items).toMatchObject([
    { assignmentId: assignment.id, status: 'completed' },
  ]);
  expect((await listAttendance({ client })).data.items).toMatchObject([
    { type: 'out', insideZone: false },
    { type: 'in', insideZone: true },
  ]);
});
