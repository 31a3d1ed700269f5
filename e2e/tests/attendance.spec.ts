import {
  addMinutesToNow,
  createAttendance,
  createZone,
  expect,
  getRegion,
  POSITIONS,
  selectOption,
  test,
} from '../support';

test.beforeEach(async ({ adminPage, company }) => {
  await createZone(company.admin);
  await createAttendance(company.secondStaff, 'in', { mocked: true });
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-5) });
  await createAttendance(company.staff, 'out', { position: POSITIONS.outside300M });
  await adminPage.goto('/admin/attendance/');
});

test('a shift shows whether each end was inside the site', async ({ adminPage, company }) => {
  await adminPage.getByRole('button', { name: `Open the shift of ${company.staff.name}` }).click();

  await expect(getRegion(adminPage, 'Check-in')).toContainText('Inside the site');
  await expect(getRegion(adminPage, 'Check-out')).toContainText('Outside the site');
});

test('the flag filter keeps only the flagged shift', async ({ adminPage, company }) => {
  await selectOption(adminPage, 'Flag', 'Simulated location');

  await expect(adminPage.getByRole('row', { name: company.secondStaff.name })).toContainText(
    'Simulated location',
  );
  await expect(adminPage.getByRole('row', { name: company.staff.name })).toBeHidden();
});

test('the employee filter searches and selects by keyboard', async ({ adminPage, company }) => {
  await adminPage.getByRole('combobox', { name: 'Employee' }).press('Enter');
  await adminPage.getByPlaceholder('Name or employee ID').fill(company.staff.name);
  await expect(adminPage.getByRole('option')).toHaveCount(1);
  await adminPage.keyboard.press('Enter');

  await expect(adminPage.getByRole('row', { name: company.staff.name })).toBeVisible();
  await expect(adminPage.getByRole('row', { name: company.secondStaff.name })).toBeHidden();
});

test('a shift links to its row in the timesheet', async ({ adminPage, company }) => {
  await adminPage.getByRole('button', { name: `Open the shift of ${company.staff.name}` }).click();

  await adminPage.getByRole('link', { name: 'Open in the timesheet' }).click();

  await expect(
    adminPage.getByRole('button', { name: `Correct the shift of ${company.staff.name}` }),
  ).toBeVisible();
});
