import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';

import {
  confirmDialog,
  createAttendance,
  createZone,
  expect,
  findAccessibilityViolations,
  reportIncident,
  selectRowAction,
  test,
  type TestUser,
} from '../support';

const INACTIVE_MESSAGE = 'Account inactive – contact your admin';

async function createAccountRequest(
  { client }: TestUser,
  type: api.AccountRequestType,
): Promise<void> {
  const body = { id: randomUUID(), type, at: new Date().toISOString() };
  await api.createAccountRequest({ client, body });
}

test('acceptance check 12: an approved deactivation request signs the employee out', async ({
  adminPage,
  company,
  phone,
}) => {
  await phone.signIn(company.staff);
  await phone.openTab('Profile');
  await phone.getButton(/Request deactivation\/data deletion/).click();
  await phone.getButton('Request deactivation').click();
  await phone.getButton('Send request').click();
  await adminPage.goto('/admin/employees/?tab=requests');
  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await confirmDialog(adminPage, 'Deactivate');

  await phone.restartApp();

  await expect(phone.getText(INACTIVE_MESSAGE)).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test("a deactivated employee's phone stops tracking and delivers its queue", async ({
  company,
  phone,
  site,
}) => {
  const { client } = company.admin;
  await phone.signIn(company.staff);
  await phone.panel.setAirplaneMode(true);
  await phone.checkIn();
  await api.deactivateUser({ client, path: { id: company.staff.id } });

  await phone.panel.setAirplaneMode(false);

  await expect(phone.getText(INACTIVE_MESSAGE)).toBeVisible();
  await expect(phone.panel.trackingNotice).toBeHidden();
  await expect
    .poll(async () => (await api.listAttendance({ client })).data.items)
    .toMatchObject([{ zoneId: site.zone.id, flags: ['receivedAfterDeactivation'] }]);
});

test('the sidebar counts a request until it is rejected', async ({ adminPage, company }) => {
  const sidebarLink = adminPage.getByRole('link', { name: /^Employees/ });
  await adminPage.goto('/admin/employees/?tab=requests');
  await expect(adminPage.getByText('No requests waiting')).toBeVisible();
  await createAccountRequest(company.staff, 'deactivate');
  await expect(sidebarLink).toContainText('1');

  await adminPage.getByRole('button', { name: 'Reject' }).click();
  await confirmDialog(adminPage, 'Reject request');

  await expect(sidebarLink).toHaveText('Employees');
});

test('an approved deletion leaves the incident under "Former employee"', async ({
  adminPage,
  company,
}) => {
  const incident = await reportIncident(company.staff);
  await createAccountRequest(company.staff, 'deleteData');
  await adminPage.goto('/admin/employees/?tab=requests');

  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await confirmDialog(adminPage, 'Delete data');

  await adminPage.goto(`/admin/issues/detail/?id=${incident.id}`);
  await expect(adminPage.getByText('Former employee').first()).toBeVisible();
  await expect(adminPage.getByText(company.staff.name)).toHaveCount(0);
});

test("deleting an inactive employee's data removes their selfie", async ({
  adminPage,
  company,
}) => {
  await createZone(company.admin);
  const checkIn = await createAttendance(company.staff, 'in');
  await api.deactivateUser({ client: company.admin.client, path: { id: company.staff.id } });
  await adminPage.goto('/admin/employees/');

  await selectRowAction(adminPage, company.staff.name, 'Delete data');
  await confirmDialog(adminPage, 'Delete data');

  expect((await adminPage.request.get(String(checkIn.selfieUrl))).status()).toBe(404);
});

test('a deletion request and its dialog have no accessibility violation', async ({
  adminPage,
  company,
}) => {
  await createAccountRequest(company.staff, 'deleteData');

  await adminPage.goto('/admin/employees/?tab=requests');
  await expect(adminPage.getByRole('table')).toBeVisible();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);

  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await expect(adminPage.getByRole('alertdialog')).toBeVisible();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
});
