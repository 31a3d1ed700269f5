import { getCompany } from '@beatline/api-client';

import { expect, findAccessibilityViolations, test } from '../support';

test('edited settings are saved', async ({ adminPage, company }) => {
  await adminPage.goto('/admin/settings/');
  await adminPage.getByLabel('Maximum shift length').fill('13');
  await adminPage.getByRole('combobox', { name: 'Time zone' }).click();
  await adminPage.getByPlaceholder('City or time zone').fill('berlin');
  await adminPage.getByRole('option', { name: 'Europe/Berlin' }).click();

  await adminPage.getByRole('button', { name: 'Save changes' }).click();

  await expect(adminPage.getByText('Everything is saved.')).toBeVisible();
  const { data: settings } = await getCompany({ client: company.admin.client });
  expect(settings).toMatchObject({ maxShiftHours: 13, timezone: 'Europe/Berlin' });
});

test('the audit log shows who changed what', async ({ adminPage, company, site }) => {
  await adminPage.goto('/admin/settings/');

  await adminPage.getByRole('tab', { name: 'Audit log' }).click();

  await expect(
    adminPage.getByRole('row', { name: `${company.admin.name} Added a route ${site.route.name}` }),
  ).toBeVisible();
});

test('the audit log has no accessibility violation', async ({ adminPage }) => {
  await adminPage.goto('/admin/settings/?tab=audit');

  await expect(adminPage.getByRole('table')).toBeVisible();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
});

test('unsaved settings persist across a visit to the audit log', async ({ adminPage }) => {
  await adminPage.goto('/admin/settings/');
  await adminPage.getByLabel('Maximum shift length').fill('13');

  await adminPage.getByRole('tab', { name: 'Audit log' }).click();
  await adminPage.getByRole('table', { name: 'Audit log' }).waitFor();
  await adminPage.getByRole('tab', { name: 'Company' }).click();

  await expect(adminPage.getByLabel('Maximum shift length')).toHaveValue('13');
});
