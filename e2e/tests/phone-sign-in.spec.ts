import { expect, test } from '../support';

test('a fresh install offers sign-in and no sign-up', async ({ phone }) => {
  await expect(phone.getButton('Sign in')).toBeVisible();

  await expect(phone.getText(/sign ?up|register|create.*account/i)).toHaveCount(0);
  await expect(phone.screen.getByRole('link')).toHaveCount(0);
});

test('a new employee must change the temporary password, then reaches an empty Home', async ({
  adminPage,
  company,
  phone,
}) => {
  await adminPage.goto('/admin/employees/');
  await adminPage.getByRole('button', { name: 'Add employee' }).click();
  const dialog = adminPage.getByRole('dialog');
  await dialog.getByLabel('Name').fill('Erin Walsh');
  await dialog.getByLabel('Employee ID').fill('E1');
  await dialog.getByLabel('Job title').fill('Security officer');
  await dialog.getByLabel('Department').fill('Night team');
  await dialog.getByRole('button', { name: 'Add employee' }).click();
  const password = await dialog.getByText(/^[a-z2-9]{12}$/).innerText();

  await phone.submitCredentials({ companyCode: company.code, employeeId: 'E1', password });
  await phone.screen.getByLabel('New password', { exact: true }).fill('a password of my own');
  await phone.screen.getByLabel('Confirm password', { exact: true }).fill('a password of my own');
  await phone.getButton('Save password').click();
  await phone.getButton('Continue').click();

  await expect(phone.getText('No routes today')).toBeVisible();
});
