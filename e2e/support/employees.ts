import type { Page } from '@playwright/test';

/** Starts on Employees, and returns the temporary password. */
export async function addEmployee(page: Page, name: string, employeeId: string): Promise<string> {
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Add employee' }).click();
  await dialog.getByLabel('Name').fill(name);
  await dialog.getByLabel('Employee ID').fill(employeeId);
  await dialog.getByRole('button', { name: 'Add employee' }).click();
  const password = await dialog.getByRole('definition').last().innerText();
  await dialog.getByRole('button', { name: 'Done' }).click();
  return password;
}

/** Each of `lines` holds an employee ID, a name, a job title and a department. */
export async function selectEmployeeFile(page: Page, lines: string[]): Promise<void> {
  const buffer = Buffer.from(['Employee ID,Name,Job title,Department', ...lines].join('\r\n'));
  await page
    .getByLabel('Employee file')
    .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('dialog').getByRole('table').waitFor();
}
