import type { Page } from '@playwright/test';

import {
  addMinutesToNow,
  expect,
  findAccessibilityViolations,
  formatLocalDate,
  test,
} from '../support';

const MINUTES_PER_WEEK = 7 * 24 * 60;

async function chooseOption(page: Page, fieldName: string, optionName: string) {
  await page.getByRole('dialog').getByRole('combobox', { name: fieldName }).click();
  await page.getByRole('option', { name: optionName }).click();
}

function getWeekRow(page: Page, name: string) {
  return page.locator('tbody tr', { hasText: name });
}

test('one form schedules a week of hourly night rounds', async ({ adminPage, company, site }) => {
  const nextWeekDate = formatLocalDate(addMinutesToNow(MINUTES_PER_WEEK));
  await adminPage.goto(`/admin/schedule/?week=${nextWeekDate}`);
  await adminPage.getByRole('button', { name: 'Schedule rounds' }).click();
  await chooseOption(adminPage, 'Employee', company.staff.name);
  await chooseOption(adminPage, 'Route', site.route.name);
  await adminPage.getByLabel('From').fill('19:00');
  await adminPage.getByLabel('Until').fill('07:00');
  await adminPage.getByLabel('Minutes between rounds').fill('60');

  await adminPage.getByRole('button', { name: 'Save schedule' }).click();

  // A night with a daylight-saving change has 11 or 13 assignments.
  const cards = adminPage.getByRole('button', { name: /19:00 – 07:00.*1[123] upcoming/ });
  await expect(cards).toHaveCount(7);
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
});

test('a reassigned round moves to the other employee', async ({
  adminPage,
  company,
  assignment,
}) => {
  await adminPage.goto(`/admin/schedule/?week=${assignment.date}`);
  await adminPage.getByRole('button', { name: '1 upcoming' }).click();
  await adminPage.getByRole('button', { name: 'Reassign' }).click();
  await chooseOption(adminPage, 'Reassign to', company.secondStaff.name);

  await adminPage.getByRole('button', { name: 'Reassign 1 round' }).click();

  await expect(getWeekRow(adminPage, company.staff.name)).toContainText('Reassigned');
  await expect(getWeekRow(adminPage, company.secondStaff.name)).toContainText('1 upcoming');
});
