import { createAttendance, expect, getButton, parseLocalTime, test } from '../support';

const TIMESHEET_PATH = '/admin/reports/?tab=timesheets&from=2025-06-02&to=2025-06-02';

// Not the company's time zone, which the page must use for display and input.
test.use({ timezoneId: 'Asia/Kolkata' });

test('a correction gives hours to a shift without a check-out', async ({
  adminPage: page,
  company,
  site,
}) => {
  await createAttendance(company.staff, 'in', { at: parseLocalTime('2025-06-02T18:30') });
  await page.goto(TIMESHEET_PATH);
  const row = page.getByRole('row', { name: site.zone.name });

  await row.getByText('No check-out').click();
  await page.getByLabel('Check-out').fill('2025-06-03T07:10');
  await page.getByLabel('Reason').fill('Gate log');
  await getButton(page, 'Save correction').click();

  await expect(row).toContainText('12 h 40 min');
  await expect(row).toContainText('Maya Okafor: Gate log');
});

test('an added shift is not counted again when the phone uploads it', async ({
  adminPage: page,
  company,
  site,
}) => {
  await page.goto(`${TIMESHEET_PATH}&siteId=${site.zone.id}`);
  await getButton(page, 'Add shift').click();
  const dialog = page.getByRole('dialog', { name: 'Add shift' });
  await dialog.getByLabel('Employee').click();
  await page.getByRole('option', { name: 'Asha Nair' }).click();
  await dialog.getByLabel('Check-in').fill('2025-06-02T08:00');
  await dialog.getByLabel('Check-out').fill('2025-06-02T16:00');
  await dialog.getByLabel('Reason').fill('Phone battery was empty');
  await dialog.getByRole('button', { name: 'Add shift' }).click();
  await expect(dialog).toBeHidden();

  await createAttendance(company.staff, 'in', { at: parseLocalTime('2025-06-02T07:55') });
  await createAttendance(company.staff, 'out', { at: parseLocalTime('2025-06-02T16:05') });
  await page.reload();

  await expect(page.getByText('Overlaps another shift')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Hours' }).getByText('8 h', { exact: true }),
  ).toBeVisible();
});
