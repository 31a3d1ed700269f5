import { listCheckpointVisits, listPatrols } from '@beatline/api-client';

import {
  addMinutesToNow,
  createAttendance,
  expect,
  getOnDutyList,
  offsetNorth,
  openLiveMap,
  startPatrol,
  test,
  type TestCompany,
} from '../support';

test.beforeEach(async ({ company, site }) => {
  await createAttendance(company.staff, 'in', {
    at: addMinutesToNow(-2),
    position: site.checkpoints[0],
  });
});

test('acceptance check 5: a patrol started with a selfie is active and appears on the live map', async ({
  adminPage,
  company,
  site,
  assignment,
  phone,
}) => {
  await openLiveMap(adminPage);
  await phone.signIn(company.staff);

  await phone.startPatrol(site.route.name);

  const staffRow = getOnDutyList(adminPage).getByRole('button', { name: company.staff.name });
  await expect(staffRow).toContainText(site.route.name);
  const { data } = await listPatrols({ client: company.admin.client });
  expect(data.items).toMatchObject([{ status: 'active', assignmentId: assignment.id }]);
});

test.describe('during a patrol', () => {
  test.beforeEach(async ({ company, assignment, phone }) => {
    await startPatrol(company.staff, assignment.id, { at: addMinutesToNow(-1) });
    await phone.signIn(company.staff);
    await phone.getButton('Open patrol').click();
  });

  async function listVisits(company: TestCompany) {
    return (await listCheckpointVisits({ client: company.admin.client })).data.items;
  }

  test('acceptance check 6: a QR scan 10 m from the checkpoint is a valid visit', async ({
    company,
    site,
    phone,
  }) => {
    const [checkpoint] = site.checkpoints;
    await phone.panel.setPosition(offsetNorth(checkpoint, 10));
    await phone.panel.setQrCodeInView(checkpoint.qrToken);

    await phone.getButton('Check in at checkpoint').click();

    await expect
      .poll(() => listVisits(company))
      .toMatchObject([{ checkpointId: checkpoint.id, method: 'qr', valid: true }]);
    await phone.getButton('All checkpoints').click();
    await expect(phone.getText(/^Visited at/)).toHaveCount(1);
  });

  test('acceptance check 6: a QR scan 500 m from the checkpoint is rejected', async ({
    company,
    site,
    phone,
  }) => {
    const [checkpoint] = site.checkpoints;
    await phone.panel.setPosition(offsetNorth(checkpoint, 500));
    await phone.panel.setQrCodeInView(checkpoint.qrToken);

    await phone.getButton('Check in at checkpoint').click();

    await expect(phone.getText(`You're 500 m from ${checkpoint.name}`)).toBeVisible();
    await expect
      .poll(() => listVisits(company))
      .toMatchObject([{ valid: false, invalidReason: 'outside_radius' }]);
  });
});
