import { BEATLINE_PATH } from '@beatline/dev/environment';
import type { Page } from '@playwright/test';

import {
  addEmployee,
  addMinutesToNow,
  centerMapOnGate,
  clickMap,
  COMPANY_TIMEZONE,
  expect,
  formatLocalDate,
  formatLocalTime,
  generateCompanyCode,
  runPython,
  saveRecord,
  selectOption,
  submitDashboardSignIn,
  submitFirstPassword,
  test,
  type Credentials,
} from '../support';

async function createCompany(): Promise<Credentials> {
  const companyCode = generateCompanyCode();
  const output = await runPython([
    BEATLINE_PATH,
    'create-company',
    `--code=${companyCode}`,
    '--name=Acme',
    `--timezone=${COMPANY_TIMEZONE}`,
    '--admin-employee-id=A1',
    '--admin-name=Ann',
  ]);
  const [, password] = output.trim().split('Temporary password: ');
  return { companyCode, employeeId: 'A1', password };
}

async function openSetupStep(page: Page, stepNumber: number) {
  await page.getByRole('link', { name: `Step ${stepNumber} of 5` }).click();
}

async function drawSite(page: Page) {
  await page.getByRole('region', { name: 'Set-up checklist' }).getByText('Draw your site').click();
  await centerMapOnGate(page);
  await page.getByRole('button', { name: 'Add zone' }).click();
  await clickMap(page, [-150, -100], [150, -100], [150, 100], [-150, 100], [-150, -100]);
  await saveRecord(page, 'Depot');
}

async function placeCheckpoint(page: Page) {
  await openSetupStep(page, 2);
  await page.getByRole('button', { name: 'Add checkpoint' }).click();
  await clickMap(page, [0, 0]);
  await saveRecord(page, 'Gate');
}

async function buildRoute(page: Page) {
  await openSetupStep(page, 3);
  await page.getByRole('button', { name: 'Add route' }).click();
  await page.getByRole('button', { name: 'Gate' }).click();
  await saveRecord(page, 'Gate round');
}

async function scheduleAssignment(page: Page) {
  const windowStart = addMinutesToNow(2);
  await openSetupStep(page, 5);
  await page.getByRole('button', { name: 'Schedule rounds' }).first().click();
  await selectOption(page, 'Employee', 'Erin Walsh');
  await selectOption(page, 'Route', 'Gate round');
  await page.getByLabel('First day').fill(formatLocalDate(windowStart));
  await page.getByLabel('From').fill(formatLocalTime(windowStart));
  await page.getByLabel('Until').fill(formatLocalTime(addMinutesToNow(60)));
  await page.getByRole('button', { name: 'Save schedule' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new company is set up in the dashboard and replays its first patrol', async ({
  page,
  phone,
}) => {
  test.slow();
  const admin = await createCompany();
  await page.goto('/admin/');
  await submitDashboardSignIn(page, admin);
  await submitFirstPassword(page, admin.password);
  await drawSite(page);
  await placeCheckpoint(page);
  await buildRoute(page);
  await openSetupStep(page, 4);
  const password = await addEmployee(page, 'Erin Walsh', 'E1');
  await scheduleAssignment(page);

  await phone.signInWithTemporaryPassword({ ...admin, employeeId: 'E1', password });
  await phone.checkIn();
  await phone.startPatrol('Gate round');
  await phone.getButton('Check in at checkpoint').click();
  await phone.screen.getByRole('button', { name: 'Verify' }).click();
  await phone.getButton('Take selfie').click();
  await expect(phone.getText('Gate visited')).toBeVisible();
  await phone.endPatrol();

  await page.getByRole('link', { name: 'Patrols' }).click();
  await page.getByRole('row', { name: /Erin Walsh.*1 of 1.*Completed/ }).click();
  await page.getByRole('slider', { name: 'Replay time' }).fill('0');
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByRole('region', { name: 'Replay' })).toContainText(/Fix (\d+) of \1/);
});
