import type { LiveStaffResponse } from '@beatline/api-client';

import {
  createAttendance,
  createZone,
  getOnDutyList,
  leaveSite,
  POSITIONS,
  selectOption,
  sendSos,
} from '../../support';
import { waitForNetworkIdle } from './networkIdle';
import { captureLoaded, clickButton, test, VIEWPORTS_WITH_PHONE } from './support';

test('live-map-selection', async ({ demoPage: page }) => {
  await page.goto('/admin/');
  await getOnDutyList(page)
    .getByRole('button', { name: /\d of \d/ })
    .last()
    .click();
  await page.locator('.map-trail[d*="L"]').waitFor({ state: 'attached' });
  await captureLoaded(page, 'live-map-selection', VIEWPORTS_WITH_PHONE);
});

test('alerts-controls', async ({ adminPage: page, company }) => {
  await createZone(company.admin);
  for (const staff of [company.staff, company.secondStaff]) {
    await createAttendance(staff, 'in');
    await leaveSite(staff);
  }
  await sendSos(company.staff);
  await page.goto('/admin/');
  await page.getByRole('alert', { name: 'SOS' }).waitFor();
  await captureLoaded(page, 'live-map-sos', VIEWPORTS_WITH_PHONE);
  await getOnDutyList(page).getByRole('button', { name: 'Sent an SOS' }).click();
  await captureLoaded(page, 'live-map-sos-selection', VIEWPORTS_WITH_PHONE);
  await clickButton(page, /^Alerts, /);
  await captureLoaded(page, 'alerts-menu', VIEWPORTS_WITH_PHONE);
  await page.getByRole('dialog').getByRole('link', { name: 'See all' }).click();
  await clickButton(page, 'Acknowledge 2 alerts');
  await captureLoaded(page, 'alerts-acknowledge');
});

test('live-map-shared-position', async ({ demoPage: page }) => {
  await page.route('/live/staff', async route => {
    const { items }: { items: LiveStaffResponse[] } = await (await route.fetch()).json();
    const gatheredItems = items.map(member => ({ ...member, ...POSITIONS.gate }));
    await route.fulfill({ json: { items: gatheredItems, nextCursor: null } });
  });
  await page.routeWebSocket('/live', () => undefined);
  await page.goto('/admin/');
  await getOnDutyList(page).getByRole('button').first().waitFor();
  await captureLoaded(page, 'live-map-shared-position', VIEWPORTS_WITH_PHONE);
});

test('toast-over-dialog', async ({ adminPage: page, company, site }) => {
  await createAttendance(company.staff, 'in');
  await page.goto('/admin/issues/');
  await clickButton(page, 'Raise issue');
  await waitForNetworkIdle(page);
  await leaveSite(company.staff);
  // A toast stays for as long as the pointer is on it.
  await page.getByText(`left ${site.zone.name}`).hover();
  await captureLoaded(page, 'toast-over-dialog');
});

test('patrol-running', async ({ demoPage: page }) => {
  await page.goto('/admin/patrols/?status=active');
  await page.getByRole('table').getByRole('link').first().click();
  await page.getByRole('link', { name: 'Follow live' }).waitFor();
  await captureLoaded(page, 'patrol-running');
});

test('attendance-no-check-out', async ({ demoPage: page }) => {
  await page.goto('/admin/attendance/?status=missingCheckOut');
  await clickButton(page, /^Open the shift/);
  await page.getByRole('link', { name: 'Open in the timesheet' }).waitFor();
  await captureLoaded(page, 'attendance-no-check-out');
});

test('attendance-dialogs', async ({ demoPage: page }) => {
  await page.goto('/admin/attendance/?status=closed');
  await clickButton(page, /^Dates: /);
  await captureLoaded(page, 'filter-dates');
  await page.getByRole('combobox', { name: 'Employee' }).click();
  await captureLoaded(page, 'filter-employee');
  await page.keyboard.press('Escape');
  await clickButton(page, /^Open the shift/);
  await page.getByRole('link', { name: 'Open in the timesheet' }).waitFor();
  await captureLoaded(page, 'attendance-shift');
  await clickButton(page, /^Check-in selfie/);
  await captureLoaded(page, 'attendance-selfie');
});

test('issues-dialogs', async ({ demoPage: page }) => {
  await page.goto('/admin/issues/');
  await clickButton(page, 'Raise issue');
  await captureLoaded(page, 'issues-raise');
  await selectOption(page, 'Category', 'Equipment');
  await clickButton(page, 'Raise issue');
  await captureLoaded(page, 'issues-raise-invalid');
});

test('issue-sos', async ({ adminPage: page, company }) => {
  await createZone(company.admin);
  await sendSos(company.staff);
  await page.goto('/admin/');
  await page.getByRole('link', { name: 'Locate' }).click();
  await page.getByRole('heading', { name: 'Details' }).waitFor();
  await captureLoaded(page, 'issue-sos', VIEWPORTS_WITH_PHONE);
});

test('reports-efficiency-week', async ({ demoPage: page }) => {
  await page.goto('/admin/reports/');
  await clickButton(page, /^Dates: /);
  await clickButton(page, 'Last 7 days');
  await page.getByText('against the 7 days before').first().waitFor();
  await page.mouse.move(0, 0);
  await captureLoaded(page, 'reports-efficiency-week');
  await page.getByRole('row').last().scrollIntoViewIfNeeded();
  await captureLoaded(page, 'reports-efficiency-table');
});

test('reports-dialogs', async ({ demoPage: page }) => {
  await page.goto('/admin/reports/?tab=incidents');
  await page.getByRole('row').nth(3).scrollIntoViewIfNeeded();
  await captureLoaded(page, 'reports-incidents-table');
  await clickButton(page, 'Site activity');
  await captureLoaded(page, 'reports-site-activity');
});

test('timesheets-dialogs', async ({ demoPage: page }) => {
  await page.goto('/admin/reports/?tab=timesheets&view=employees');
  await page.getByRole('table').waitFor();
  await captureLoaded(page, 'timesheets-by-employee');
  await clickButton(page, 'Add shift');
  await captureLoaded(page, 'timesheets-add');
  await clickButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Need attention' }).click();
  await page.locator('[aria-busy=false]').getByRole('table', { name: 'Shifts' }).waitFor();
  await captureLoaded(page, 'timesheets-attention');
  await clickButton(page, /^Correct the shift/);
  await captureLoaded(page, 'timesheets-correct');
  await clickButton(page, 'Exclude shift');
  await captureLoaded(page, 'timesheets-exclude');
});
