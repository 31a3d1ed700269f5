import {
  addMinutesToNow,
  createAttendance,
  expect,
  getConnectionStatus,
  getOnDutyList,
  sendLocationPoints,
  startPatrol,
  test,
  visitCheckpoint,
} from '../support';

test('a new fix ends "No signal" without a reload', async ({ adminPage, company, site }) => {
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-20) });
  await adminPage.goto(`/admin/?siteId=${site.zone.id}`);
  await expect(getConnectionStatus(adminPage, 'Live')).toBeVisible();
  const row = getOnDutyList(adminPage).getByRole('button');
  await expect(row).toContainText('No signal');

  await sendLocationPoints(company.staff, [{}]);

  await expect(row).toContainText(/On duty\d+ s/);
});

test("the age of a fix ignores the browser's clock", async ({ adminPage, company, site }) => {
  await createAttendance(company.staff, 'in');
  await adminPage.clock.setSystemTime(addMinutesToNow(180));

  await adminPage.goto(`/admin/?siteId=${site.zone.id}`);

  await expect(getOnDutyList(adminPage).getByRole('button')).toContainText(/On duty\d+ s/);
});

test("a visit is ticked on the selected employee's route in a phone-sized window", async ({
  adminPage,
  company,
  site,
  assignment,
}) => {
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-4) });
  const patrol = await startPatrol(company.staff, assignment.id, { at: addMinutesToNow(-3) });
  await adminPage.setViewportSize({ width: 390, height: 844 });
  await adminPage.goto('/admin/');
  await getOnDutyList(adminPage).getByRole('button').click();

  await visitCheckpoint(company.staff, patrol.id, site.checkpoints[0]);

  await expect(adminPage.getByRole('img', { name: '1. Warehouse A (visited)' })).toBeInViewport();
  await expect(getOnDutyList(adminPage)).toContainText('Yard and quay · 1 of 4');
});
