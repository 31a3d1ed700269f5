import { createAttendance, expect, findAccessibilityViolations, test } from '../support';

const FORMS = [
  { path: '/admin/zones/', buttonName: 'Northgate Terminal' },
  { path: '/admin/routes/', buttonName: 'Yard and quay' },
  { path: '/admin/schedule/', buttonName: 'Schedule rounds' },
  { path: '/admin/employees/', buttonName: 'Add employee' },
  { path: '/admin/reports/?tab=timesheets', buttonName: 'Correct the shift' },
];

for (const { path, buttonName } of FORMS) {
  test(`the form on ${path} has no accessibility violation`, async ({
    adminPage,
    company,
    site,
  }) => {
    await createAttendance(company.staff, 'in', { position: site.checkpoints[0] });
    await adminPage.goto(path);

    await adminPage.getByRole('button', { name: buttonName }).click();

    await expect(adminPage.getByRole('button', { name: 'Cancel' })).toBeVisible();
    expect(await findAccessibilityViolations(adminPage)).toEqual([]);
  });
}
