import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, findAccessibilityViolations, signInToApi, test } from '../support';

const HEADER_LINE = 'Employee ID;Name;Job title;Department';

async function chooseImportFile(page: Page, lines: string[]) {
  await page.getByRole('button', { name: 'Import' }).click();
  await page.getByLabel('Employee file').setInputFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([HEADER_LINE, ...lines].join('\r\n')),
  });
}

test.beforeEach(async ({ adminPage }) => {
  await adminPage.goto('/admin/employees/');
});

test('a new employee signs in with the password that is shown', async ({ adminPage, company }) => {
  await adminPage.getByRole('button', { name: 'Add employee' }).click();
  const dialog = adminPage.getByRole('dialog');
  await dialog.getByLabel('Name').fill('Ines Vale');
  await dialog.getByLabel('Employee ID').fill('0042');

  await dialog.getByRole('button', { name: 'Add employee' }).click();

  const password = await dialog.getByRole('definition').last().innerText();
  const user = await signInToApi({ companyCode: company.code, employeeId: '0042', password });
  expect(user.name).toBe('Ines Vale');
});

test('a password reset shows a working password', async ({ adminPage, company }) => {
  await adminPage.getByRole('button', { name: `Actions for ${company.staff.name}` }).click();
  await adminPage.getByRole('menuitem', { name: 'Reset password' }).click();

  await adminPage.getByRole('button', { name: 'Reset password' }).click();

  const password = await adminPage.getByRole('definition').last().innerText();
  const { companyCode, employeeId, id } = company.staff;
  expect((await signInToApi({ companyCode, employeeId, password })).id).toBe(id);
});

test('an import ends with a file of working passwords', async ({ adminPage, company }) => {
  await chooseImportFile(adminPage, ['G-1;Ines Vale;Officer;Gate', 'G-2;Zoë Çelik;Officer;Gate']);
  await adminPage.getByRole('button', { name: 'Import 2 employees' }).click();
  const download = adminPage.waitForEvent('download');

  await adminPage.getByRole('button', { name: 'Download passwords' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  const password = /"Zoë Çelik","(\w+)"/.exec(content)?.[1] ?? '';
  const user = await signInToApi({ companyCode: company.code, employeeId: 'G-2', password });
  expect(user.name).toBe('Zoë Çelik');
});

test('the import preview lists problems by row', async ({ adminPage }) => {
  await chooseImportFile(adminPage, ['G-1;Ines Vale;Officer;Gate', 'G-2;;Officer;Gate']);

  await expect(adminPage.getByRole('row', { name: '3 Name is missing.' })).toBeVisible();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
});
