import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';
import type { Page } from '@playwright/test';

import {
  expect,
  findAccessibilityViolations,
  reportIncident,
  selectOption,
  submitWithLostResponse,
  test,
  uploadPhoto,
} from '../support';

async function openIssue(page: Page, { id }: { id: string }): Promise<void> {
  await page.goto(`/admin/issues/detail/?id=${id}`);
}

test('a reported incident appears in the list and the sidebar without a reload', async ({
  adminPage,
  company,
}) => {
  await adminPage.goto('/admin/issues/');
  await expect(adminPage.getByText('No unresolved issues')).toBeVisible();

  await reportIncident(company.staff);

  await expect(adminPage.getByRole('row', { name: 'Cut fence' })).toContainText(company.staff.name);
  await expect(adminPage.getByRole('link', { name: 'Issues' })).toContainText('1');
});

test('a filter persists across a reload', async ({ adminPage, company }) => {
  await reportIncident(company.staff);
  await reportIncident(company.staff, { title: 'Oil leak', severity: 'high' });
  await adminPage.goto('/admin/issues/');

  await selectOption(adminPage, 'Severity', 'High');
  await adminPage.reload();

  await expect(adminPage.getByRole('table').getByRole('link')).toHaveText(['Oil leak']);
});

test("an issue raised on the map reaches the assignee's snapshot", async ({
  adminPage,
  company,
  site,
}) => {
  await adminPage.goto('/admin/issues/');
  await adminPage.getByRole('button', { name: 'Raise issue' }).first().click();

  await adminPage.getByLabel('Title').fill('Replace the gate lamp');
  await selectOption(adminPage, 'Category', 'Equipment');
  await selectOption(adminPage, 'Assigned to', company.staff.name);
  await adminPage.getByRole('region', { name: 'Location of the issue' }).click();
  await adminPage.getByRole('button', { name: 'Raise issue' }).click();

  await expect(adminPage.getByRole('heading', { level: 1 })).toHaveText('Replace the gate lamp');
  const { data: snapshot } = await api.getSnapshot({ client: company.staff.client });
  expect(snapshot.assignedIssues).toMatchObject([{ category: 'equipment', siteId: site.zone.id }]);
});

test('raising an issue needs a location', async ({ adminPage }) => {
  await adminPage.goto('/admin/issues/');
  await adminPage.getByRole('button', { name: 'Raise issue' }).first().click();

  await adminPage.getByRole('dialog').getByRole('button', { name: 'Raise issue' }).click();

  await expect(adminPage.getByText('Click the map to show where the issue is')).toBeVisible();
});

test('assigning, closing and reopening appear as activity', async ({ adminPage, company }) => {
  await openIssue(adminPage, await reportIncident(company.staff));

  await selectOption(adminPage, 'Assigned to', company.secondStaff.name);
  await expect(adminPage.getByText('Issue updated')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Close issue' }).click();
  await adminPage.getByRole('button', { name: 'Reopen' }).click();

  await expect(
    adminPage.getByRole('list', { name: 'Activity' }).getByRole('listitem'),
  ).toContainText([`assigned this to ${company.secondStaff.name}`, 'closed this', 'reopened this']);
});

test('a comment sent again after a lost response is stored once', async ({
  adminPage,
  company,
}) => {
  await openIssue(adminPage, await reportIncident(company.staff));
  await adminPage.getByLabel('Comment').fill('Contractor booked');
  await submitWithLostResponse(adminPage, 'Add comment', '/comments');

  await adminPage.getByRole('button', { name: 'Add comment' }).click();

  await expect(adminPage.getByLabel('Comment')).toHaveValue('');
  await expect(adminPage.getByText('Contractor booked')).toHaveCount(1);
});

test('an issue with photos, a flag and a map has no accessibility violation', async ({
  adminPage,
  company,
}) => {
  const photoUrls = [await uploadPhoto(company.staff, 'incidentPhoto')];

  await openIssue(adminPage, await reportIncident(company.staff, { photoUrls, mocked: true }));

  await expect(adminPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(adminPage.getByText('Simulated location')).toBeVisible();
  await expect(adminPage.getByRole('img', { name: 'Issue', exact: true })).toBeVisible();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
});

test('an unknown id shows that the issue was not found', async ({ adminPage }) => {
  await openIssue(adminPage, { id: randomUUID() });

  await expect(adminPage.getByText('Issue not found')).toBeVisible();
});

test("the back arrow keeps the list's filters", async ({ adminPage, company }) => {
  await reportIncident(company.staff);
  await adminPage.goto('/admin/issues/?status=all');
  await adminPage.getByRole('table').getByRole('link').click();

  await adminPage.getByRole('link', { name: 'Back to Issues' }).click();

  await expect(adminPage).toHaveURL('/admin/issues/?status=all');
});
