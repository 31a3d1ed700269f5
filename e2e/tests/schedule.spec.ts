import { listAssignments, listSchedules } from '@beatline/api-client';
import type { Page } from '@playwright/test';

import {
  addMinutesToNow,
  expect,
  formatLocalDate,
  parseLocalTime,
  selectOption,
  submitWithLostResponse,
  test,
} from '../support';

const MINUTES_PER_WEEK = 7 * 24 * 60;

function getWeekRow(page: Page, name: string) {
  return page.locator('tbody tr', { hasText: name });
}

test('one form schedules a week of hourly night rounds', async ({ adminPage, company, site }) => {
  const nextWeekDate = formatLocalDate(addMinutesToNow(MINUTES_PER_WEEK));
  await adminPage.goto(`/admin/schedule/?week=${nextWeekDate}`);
  await adminPage.getByRole('button', { name: 'Schedule rounds' }).click();
  await selectOption(adminPage, 'Employee', company.staff.name);
  await selectOption(adminPage, 'Route', site.route.name);
  await adminPage.getByLabel('From').fill('19:00');
  await adminPage.getByLabel('Until').fill('07:00');
  await adminPage.getByLabel('Minutes between rounds').fill('60');

  await adminPage.getByRole('button', { name: 'Save schedule' }).click();

  // A night with a daylight-saving change has 11 or 13 assignments.
  const cards = adminPage.getByRole('button', { name: /19:00 – 07:00.*1[123] upcoming/ });
  await expect(cards).toHaveCount(7);
});

test('a reassigned round moves to the other employee', async ({
  adminPage,
  company,
  assignment,
}) => {
  await adminPage.goto(`/admin/schedule/?week=${assignment.date}`);
  await adminPage.getByRole('button', { name: '1 upcoming' }).click();
  await adminPage.getByRole('button', { name: 'Reassign' }).click();
  await selectOption(adminPage, 'Reassign to', company.secondStaff.name);

  await adminPage.getByRole('button', { name: 'Reassign 1 round' }).click();

  await expect(getWeekRow(adminPage, company.staff.name)).toContainText('Reassigned');
  await expect(getWeekRow(adminPage, company.secondStaff.name)).toContainText('1 upcoming');
});

test.describe('after a lost response', () => {
  test.beforeEach(async ({ adminPage, company, site }) => {
    await adminPage.goto(`/admin/schedule/?userId=${company.staff.id}&routeId=${site.route.id}`);
    await adminPage.getByRole('button', { name: 'Schedule rounds' }).click();
    await adminPage
      .getByLabel('First day')
      .fill(formatLocalDate(addMinutesToNow(MINUTES_PER_WEEK)));
    await adminPage.getByLabel('From').fill('09:00');
    await adminPage.getByLabel('Until').fill('10:00');
  });

  test('an edited schedule replaces the stored one', async ({ adminPage, company }) => {
    await submitWithLostResponse(adminPage, 'Save schedule', '/schedules');

    await adminPage.getByLabel('Until').fill('11:00');
    await adminPage.getByRole('button', { name: 'Save schedule' }).click();

    await expect(adminPage.getByRole('dialog')).toBeHidden();
    const { data } = await listSchedules({ client: company.admin.client });
    expect(data.items).toMatchObject([{ windowEnd: '11:00:00' }]);
  });

  test('an edited one-off round replaces the stored one', async ({ adminPage, company }) => {
    await adminPage.getByLabel('One-off round').check();
    await submitWithLostResponse(adminPage, 'Save round', '/assignments');

    await adminPage.getByLabel('Until').fill('11:00');
    await adminPage.getByRole('button', { name: 'Save round' }).click();

    await expect(adminPage.getByRole('dialog')).toBeHidden();
    const { data } = await listAssignments({ client: company.admin.client });
    const pendingAssignments = data.items.filter(({ status }) => status === 'pending');
    expect(pendingAssignments).toMatchObject([{ windowEnd: '11:00:00' }]);
  });
});

test('a narrow week opens with today in view', async ({ adminPage }) => {
  await adminPage.clock.setSystemTime(parseLocalTime('2025-06-07T12:00'));
  await adminPage.setViewportSize({ width: 768, height: 900 });

  await adminPage.goto('/admin/schedule/');

  await expect(adminPage.getByText('Today, Sat 7')).toBeInViewport({ ratio: 0.9 });
});
