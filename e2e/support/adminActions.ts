import { expect, type Locator, type Page } from '@playwright/test';

import type { Credentials } from './company';
import { POSITIONS } from './positions';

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

export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).click();
}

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

export async function centerMapOnGate(page: Page): Promise<void> {
  await page.getByLabel('Go to coordinates').fill(`${POSITIONS.gate.lat}, ${POSITIONS.gate.lng}`);
  await page.keyboard.press('Enter');
}

/** Clicks each `[x, y]` offset in pixels from the map's centre. */
export async function clickMap(page: Page, ...offsetsPx: [number, number][]): Promise<void> {
  const map = page.locator('.leaflet-container');
  const { width, height } = await map.evaluate(element => element.getBoundingClientRect());
  for (const [x, y] of offsetsPx) {
    await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
  }
}

/** Names the record in the side panel's editor and saves it. */
export async function saveRecord(page: Page, name: string): Promise<void> {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText(`${name} saved`)).toBeVisible();
}

/** A row of the list beside the map of Zones or Routes. */
export function getRecordRow(page: Page, name: string): Locator {
  return page.getByRole('listitem').getByRole('button', { name });
}

export async function selectRowAction(
  page: Page,
  rowName: string,
  actionName: string,
): Promise<void> {
  await page
    .getByRole('button', { name: `Actions for ${rowName}` })
    .first()
    .click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export async function selectZoneFile(page: Page, kml: string): Promise<void> {
  const file = { name: 'site.kml', mimeType: 'text/xml', buffer: Buffer.from(kml) };
  await page.getByLabel('Zone file').setInputFiles(file);
}

/** Each of `lines` holds an employee ID, a name, a job title and a department. */
export async function selectEmployeeFile(page: Page, lines: string[]): Promise<void> {
  const buffer = Buffer.from(['Employee ID,Name,Job title,Department', ...lines].join('\r\n'));
  await page
    .getByLabel('Employee file')
    .setInputFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('dialog').getByRole('table').waitFor();
}

/** Clicks the button of a destructive action, then the one with the same name in its dialog. */
export async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

/** Submits a form. The server stores the request to `path`, but its response is dropped. */
export async function submitWithLostResponse(
  page: Page,
  buttonName: string,
  path: string,
): Promise<void> {
  await page.route(path, route => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
}
