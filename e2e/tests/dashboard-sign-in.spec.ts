import assert from 'node:assert';

import { resetPassword } from '@beatline/api-client';

import {
  expect,
  openLiveMap,
  submitDashboardSignIn,
  submitFirstPassword,
  test,
  type TestUser,
} from '../support';

async function resetOwnPassword({ client, id }: TestUser): Promise<string> {
  const { data } = await resetPassword({ client, path: { id } });
  assert(data.temporaryPassword, 'The response has no temporaryPassword');
  return data.temporaryPassword;
}

test('a temporary password is replaced before the requested page opens', async ({
  page,
  company,
}) => {
  const password = await resetOwnPassword(company.admin);
  await page.goto('/admin/patrols/?status=active');

  await submitDashboardSignIn(page, { ...company.admin, password });
  await submitFirstPassword(page, password);

  await expect(page.getByRole('combobox', { name: 'Status' })).toHaveText('Running');
});

test('a staff member who signs in is sent to the phone app', async ({ page, company }) => {
  await page.goto('/admin/');

  await submitDashboardSignIn(page, company.staff);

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

test('a signed-out visitor is sent to the sign-in page once', async ({ page }) => {
  const navigationPaths: string[] = [];
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      navigationPaths.push(new URL(request.url()).pathname);
    }
  });

  await page.goto('/admin/');
  await page.getByLabel('Company code').waitFor();

  expect(navigationPaths).toEqual(['/admin/', '/admin/sign-in/']);
});
