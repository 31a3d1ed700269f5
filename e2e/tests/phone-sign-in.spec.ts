import { addEmployee, expect, test } from '../support';

test('acceptance check 1: a fresh install offers sign-in and no sign-up', async ({ phone }) => {
  await expect(phone.getButton('Sign in')).toBeVisible();

  await expect(phone.getText(/sign ?up|register|create.*account/i)).toHaveCount(0);
  await expect(phone.screen.getByRole('link')).toHaveCount(0);
});

test('acceptance check 2: a new employee must change the temporary password, then reaches an empty Home', async ({
  adminPage,
  company,
  phone,
}) => {
  await adminPage.goto('/admin/employees/');
  const password = await addEmployee(adminPage, 'Erin Walsh', 'E1');

  await phone.signInWithTemporaryPassword({
    companyCode: company.code,
    employeeId: 'E1',
    password,
  });

  await expect(phone.getText('No routes today')).toBeVisible();
  await expect(phone.getText('No open issues')).toBeVisible();
});
