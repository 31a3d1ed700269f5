import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';
import { getSetting } from '@beatline/dev/environment';
import type { Page } from '@playwright/test';

import {
  createAttendance,
  createSite,
  expect,
  findAccessibilityViolations,
  POSITIONS,
  test,
  type TestUser,
} from '../support';

const INACTIVE_MESSAGE = 'Account inactive – contact your admin';

async function createRequest({ client }: TestUser, type: api.AccountRequestType): Promise<void> {
  const body = { id: randomUUID(), type, at: new Date().toISOString() };
  await api.createAccountRequest({ client, body });
}

async function createIncident({ client }: TestUser): Promise<api.IncidentResponse> {
  const body: api.IncidentCreate = {
    id: randomUUID(),
    category: 'security',
    severity: 'medium',
    title: 'Cut fence at the gate',
    description: '',
    createdAt: new Date().toISOString(),
    ...POSITIONS.gate,
  };
  return (await api.createIncident({ client, body })).data;
}

async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  const dialog = page.getByRole('alertdialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

test("an admin does not find another company's incident", async ({ adminPage, companyFactory }) => {
  const otherCompany = await companyFactory.createCompany();
  const incident = await createIncident(otherCompany.staff);

  await adminPage.goto(`/admin/issues/detail/?id=${incident.id}`);

  await expect(adminPage.getByText('Issue not found')).toBeVisible();
  expect((await adminPage.request.get(`/incidents/${incident.id}`)).status()).toBe(404);
});

test('an approved deactivation request signs the guard out', async ({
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

test("a deactivated guard's phone stops tracking and delivers its queue", async ({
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
  await createRequest(company.staff, 'deactivate');
  await expect(sidebarLink).toContainText('1');

  await adminPage.getByRole('button', { name: 'Reject' }).click();
  await confirmDialog(adminPage, 'Reject request');

  await expect(sidebarLink).toHaveText('Employees');
});

test('an approved deletion leaves the incident under "Former employee"', async ({
  adminPage,
  company,
}) => {
  const incident = await createIncident(company.staff);
  await createRequest(company.staff, 'deleteData');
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
  await createSite(company.admin);
  const checkIn = await createAttendance(company.staff, 'in');
  await api.deactivateUser({ client: company.admin.client, path: { id: company.staff.id } });
  await adminPage.goto('/admin/employees/');

  await adminPage.getByRole('button', { name: `Actions for ${company.staff.name}` }).click();
  await adminPage.getByRole('menuitem', { name: 'Delete data' }).click();
  await confirmDialog(adminPage, 'Delete data');

  expect((await adminPage.request.get(String(checkIn.selfieUrl))).status()).toBe(404);
});

test('the audit log shows who changed what', async ({ adminPage, company, site }) => {
  await adminPage.goto('/admin/settings/');

  await adminPage.getByRole('tab', { name: 'Audit log' }).click();

  await expect(
    adminPage.getByRole('row', { name: `${company.admin.name} Added a route ${site.route.name}` }),
  ).toBeVisible();
});

test('the audit log, requests and deletion dialog are accessible', async ({
  adminPage,
  company,
}) => {
  await createRequest(company.staff, 'deleteData');

  for (const path of ['/admin/settings/?tab=audit', '/admin/employees/?tab=requests']) {
    await adminPage.goto(path);
    await expect(adminPage.getByRole('table')).toBeVisible();
    expect(await findAccessibilityViolations(adminPage)).toEqual([]);
  }
  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await expect(adminPage.getByRole('alertdialog')).toBeVisible();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
});

test("the content security policy admits the company's tile URL", async ({
  adminPage,
  company,
}) => {
  await createSite(company.admin);
  const tileBaseUrl = `${getSetting('E2E_PREVIEW_URL')}/tiles`;
  const tile = { contentType: 'image/svg+xml', body: '<svg xmlns="http://www.w3.org/2000/svg"/>' };
  await adminPage.route(`${tileBaseUrl}/**`, route => route.fulfill(tile));
  await api.updateCompany({
    client: company.admin.client,
    body: { tileUrl: `${tileBaseUrl}/{z}/{x}/{y}.svg` },
  });
  await createAttendance(company.staff, 'in');

  await adminPage.goto('/admin/');

  await expect(adminPage.locator('img.leaflet-tile-loaded').first()).toBeAttached();
});
