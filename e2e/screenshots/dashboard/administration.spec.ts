import {
  addMinutesToNow,
  formatLocalDate,
  selectEmployeeFile,
  selectRowAction,
} from '../../support';
import { captureDashboard, captureLoaded, clickButton, test } from './support';

const MINUTES_PER_WEEK = 7 * 24 * 60;

test('schedule-form', async ({ demoPage: page }) => {
  await page.goto('/admin/schedule/?tab=recurring');
  await clickButton(page, 'Schedule rounds');
  await captureLoaded(page, 'schedule-new');
  await page.getByLabel('One-off round').check();
  await clickButton(page, 'Save round');
  await captureLoaded(page, 'schedule-one-off-invalid');
  await clickButton(page, 'Cancel');
  await selectRowAction(page, 'Tomas Berg', 'Edit');
  await captureLoaded(page, 'schedule-edit');
  await clickButton(page, 'Cancel');
  await selectRowAction(page, 'Tomas Berg', 'End schedule');
  await captureLoaded(page, 'schedule-end');
});

test('schedule-assignments', async ({ demoPage: page }) => {
  await page.goto(`/admin/schedule/?week=${formatLocalDate(addMinutesToNow(MINUTES_PER_WEEK))}`);
  await clickButton(page, /1 upcoming/);
  await captureLoaded(page, 'schedule-assignments');
  await clickButton(page, 'Reassign');
  await captureLoaded(page, 'schedule-reassign');
  await clickButton(page, 'Go back');
  await clickButton(page, 'Cancel round');
  await captureLoaded(page, 'schedule-cancel');
});

test('employees-dialogs', async ({ adminPage: page }) => {
  await page.goto('/admin/employees/');
  await clickButton(page, 'Add employee');
  await page.getByLabel('Name').fill('Ines Vale');
  await page.getByLabel('Employee ID').fill('G-1100');
  await captureLoaded(page, 'employees-add');
  await clickButton(page, 'Add employee');
  await page.getByText('Employee added').waitFor();
  await captureLoaded(page, 'employees-temporary-password');
  await clickButton(page, 'Done');
  await selectRowAction(page, 'Ines Vale', 'Reset password');
  await captureLoaded(page, 'employees-reset-password');
  await clickButton(page, 'Cancel');
  await selectRowAction(page, 'Ines Vale', 'Deactivate');
  await captureLoaded(page, 'employees-deactivate');
  await clickButton(page, 'Deactivate');
  await selectRowAction(page, 'Ines Vale', 'Reactivate');
  await captureLoaded(page, 'employees-reactivate');
  await clickButton(page, 'Cancel');
  await selectRowAction(page, 'Ines Vale', 'Delete data');
  await captureLoaded(page, 'employees-delete-data');
});

test('employees-edit-offline', async ({ demoPage: page }) => {
  await page.goto('/admin/employees/');
  await selectRowAction(page, 'Asha Nair', 'Edit');
  await page.route('/users/*', route => route.abort());
  await clickButton(page, 'Save changes');
  await captureLoaded(page, 'employees-edit-offline');
});

test('employees-import', async ({ adminPage: page }) => {
  const lines = Array.from({ length: 20 }, (_, index) => `N-${index},Ines Vale,Officer,Night team`);
  await page.goto('/admin/employees/');
  await clickButton(page, 'Import');
  await captureLoaded(page, 'employees-import-file');
  await selectEmployeeFile(page, ['G-1042,Ines Vale,Officer,Gate', 'G-2,,Officer,Gate']);
  await captureLoaded(page, 'employees-import-invalid');
  await clickButton(page, 'Choose another file');
  await selectEmployeeFile(page, lines);
  await captureLoaded(page, 'employees-import-preview');
  await page.route('/users/import?*', async route => {
    await captureDashboard(page, 'employees-import-progress');
    await route.continue();
  });
  await clickButton(page, 'Import 20 employees');
  await page.getByText('20 employees added').waitFor();
  await captureLoaded(page, 'employees-import-passwords');
});

test('requests-dialogs', async ({ demoPage: page }) => {
  await page.goto('/admin/employees/?tab=requests');
  await clickButton(page, 'Reject');
  await captureLoaded(page, 'requests-reject');
});

test('settings-form', async ({ demoPage: page }) => {
  await page.goto('/admin/settings/');
  await page.getByRole('combobox', { name: 'Time zone' }).click();
  await page.getByPlaceholder('City or time zone').fill('Europe/B');
  await captureLoaded(page, 'settings-time-zone');
  await page.getByRole('option', { name: 'Europe/Berlin' }).click();
  await page.getByLabel('Tile URL').fill('tiles');
  await clickButton(page, 'Save changes');
  await captureLoaded(page, 'settings-invalid');
});
