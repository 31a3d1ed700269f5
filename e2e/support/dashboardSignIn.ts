import type { Page } from '@playwright/test';

import type { Credentials } from './company';

export async function submitDashboardSignIn(page: Page, credentials: Credentials): Promise<void> {
  await page.getByLabel('Company code').fill(credentials.companyCode);
  await page.getByLabel('Employee ID').fill(credentials.employeeId);
  await page.getByLabel('Password').fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitFirstPassword(page: Page, temporaryPassword: string): Promise<void> {
  await page.getByLabel('Temporary password').fill(temporaryPassword);
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.getByLabel('Repeat new password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();
}
