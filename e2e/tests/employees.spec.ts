import { readFile } from 'node:fs/promises';

import {
  addEmployee,
  downloadFile,
  expect,
  selectEmployeeFile,
  selectRowAction,
  signInToApi,
  test,
} from '../support';

test.beforeEach(async ({ adminPage }) => {
  await adminPage.goto('/admin/employees/');
});

test('a new employee signs in with the password that is shown', async ({ adminPage, company }) => {
  const password = await addEmployee(adminPage, 'Ines Vale', '0042');

  const user = await signInToApi({ companyCode: company.code, employeeId: '0042', password });
  expect(user.name).toBe('Ines Vale');
});

test('a password reset shows a working password', async ({ adminPage, company }) => {
  await selectRowAction(adminPage, company.staff.name, 'Reset password');

  await adminPage.getByRole('button', { name: 'Reset password' }).click();

  const password = await adminPage.getByRole('definition').last().innerText();
  const { companyCode, employeeId, id } = company.staff;
  expect((await signInToApi({ companyCode, employeeId, password })).id).toBe(id);
});

test('an import ends with a file of working passwords', async ({ adminPage, company }) => {
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await selectEmployeeFile(adminPage, ['G-1,Ines Vale,Officer,Gate', 'G-2,Zoë Çelik,Officer,Gate']);
  await adminPage.getByRole('button', { name: 'Import 2 employees' }).click();

  const filePath = await downloadFile(
    adminPage.getByRole('button', { name: 'Download passwords' }),
  );

  const content = await readFile(filePath, 'utf8');
  const password = /"Zoë Çelik","(\w+)"/.exec(content)?.[1] ?? '';
  const user = await signInToApi({ companyCode: company.code, employeeId: 'G-2', password });
  expect(user.name).toBe('Zoë Çelik');
});

test('the import preview lists problems by row', async ({ adminPage }) => {
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await selectEmployeeFile(adminPage, ['G-1,Ines Vale,Officer,Gate', 'G-2,,Officer,Gate']);

  await expect(adminPage.getByRole('row', { name: '3 Name is missing.' })).toBeVisible();
});

test('Escape keeps a form with typed text open', async ({ adminPage }) => {
  const nameField = adminPage.getByRole('dialog').getByLabel('Name');
  await adminPage.getByRole('button', { name: 'Add employee' }).click();
  await nameField.fill('Ines Vale');

  await nameField.press('Escape');

  await expect(nameField).toHaveValue('Ines Vale');
});
