import { resetPassword } from '@beatline/api-client';

import { expect, openLiveMap, test } from '../support';

async function submitSignIn(page, { companyCode, employeeId, password }) {
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('Employee ID').fill(employeeId);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function resetOwnPassword({ client, id }) {
  return (await resetPassword({ client, path: { id } })).data.temporaryPassword;
}

test('a temporary password is replaced before the requested page opens', async ({
  page,
  company,
}) => {
  const password = await resetOwnPassword(company.admin);
  await page.goto('/admin/patrols/?status=active');

  await submitSignIn(page, { ...company.admin, password });
  await page.getByLabel('Temporary password').fill(password);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.getByLabel('Repeat new password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('combobox', { name: 'Status' })).toHaveText('Running');
});

test('a guard who signs in is sent to the phone app', async ({ page, company }) => {
  await page.goto('/admin/');

  await submitSignIn(page, company.staff);

  await expect(page.getByText('The dashboard is for admins.')).toBeVisible();
});

test('signing out ends the session', async ({ adminPage }) => {
  await adminPage.goto('/admin/patrols/');

  await adminPage.getByRole('button', { name: /^Account of/ }).click();
  await adminPage.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(adminPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await adminPage.request.get('/me')).status()).toBe(401);
});

test('an open dashboard returns to sign-in when its session is revoked', async ({
  adminPage,
  company,
}) => {
  await openLiveMap(adminPage);

  await resetOwnPassword(company.admin);

  await expect(adminPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
