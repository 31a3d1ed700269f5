import { resetPassword } from '@beatline/api-client';

import { submitDashboardSignIn } from '../../support';
import {
  captureDashboard,
  captureLoaded,
  clickButton,
  PHONE_VIEWPORT,
  test,
  VIEWPORTS_WITH_PHONE,
} from './support';

test('sign-in', async ({ page, company }) => {
  await page.goto('/admin/sign-in/');
  await captureLoaded(page, 'sign-in-empty', VIEWPORTS_WITH_PHONE);
  await clickButton(page, 'Sign in');
  await captureLoaded(page, 'sign-in-invalid');
  await submitDashboardSignIn(page, company.staff);
  await page.getByText('The dashboard is for admins.').waitFor();
  await captureLoaded(page, 'sign-in-permission-denied');
});

test('first-password', async ({ page, company: { admin } }) => {
  const { data } = await resetPassword({ client: admin.client, path: { id: admin.id } });
  await page.goto('/admin/sign-in/');
  await submitDashboardSignIn(page, { ...admin, password: data.temporaryPassword ?? '' });
  await clickButton(page, 'Save password');
  await captureLoaded(page, 'first-password-invalid');
});

test('account', async ({ demoPage: page }) => {
  await page.goto('/admin/settings/');
  await clickButton(page, /^Account of/);
  await captureLoaded(page, 'account-menu');
  await page.getByRole('menuitem', { name: 'Change password' }).click();
  await captureLoaded(page, 'account-password');
});

test('shell-not-found', async ({ page, browserErrors }) => {
  await page.goto('/admin/unknown/');
  await captureLoaded(page, 'shell-not-found');
  // The first entry is this page's own 404 status.
  browserErrors.shift();
});

test('shell-loading', async ({ demoPage: page }) => {
  await page.route('/me', () => undefined);
  await page.goto('/admin/');
  await captureDashboard(page, 'shell-loading');
});

test('shell-drawer', async ({ demoPage: page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.goto('/admin/');
  await clickButton(page, 'Open menu');
  await captureLoaded(page, 'shell-drawer', [PHONE_VIEWPORT]);
});

test('shell-offline', async ({ demoPage: page }) => {
  await page.route('/me', route => route.abort());
  await page.goto('/admin/');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureLoaded(page, 'shell-offline');
});

test('shell-crash', async ({ demoPage: page, browserErrors }) => {
  await page.route('/patrols?*', route => route.fulfill({ json: { items: [{}] } }));
  await page.goto('/admin/patrols/');
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureLoaded(page, 'shell-crash');
  // React logs the exception that the malformed response causes.
  browserErrors.length = 0;
});
