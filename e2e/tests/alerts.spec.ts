import {
  addMinutesToNow,
  confirmDialog,
  createAttendance,
  createZone,
  expect,
  getAlertRows,
  getConnectionStatus,
  leaveSite,
  recordBrowserNotifications,
  recordPlayedNotes,
  reportIncident,
  sendSos,
  test,
} from '../support';

test.beforeEach(async ({ company }) => {
  await createZone(company.admin);
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-5) });
});

test(
  'sound and notifications stay switched off after a reload',
  { tag: '@notifications' },
  async ({ adminPage, company }) => {
    const notificationTitles = await recordBrowserNotifications(adminPage);
    const notes = await recordPlayedNotes(adminPage);
    await adminPage.goto('/admin/');
    await adminPage.getByRole('button', { name: 'Alerts, 0 open' }).click();
    await adminPage.getByRole('switch', { name: 'Sound' }).uncheck();
    await adminPage.getByRole('switch', { name: 'Browser notifications' }).uncheck();
    await adminPage.reload();
    await expect(getConnectionStatus(adminPage, 'Live')).toBeVisible();

    await leaveSite(company.staff);

    await expect(adminPage.getByRole('button', { name: 'Alerts, 1 open' })).toBeVisible();
    expect(notificationTitles).toEqual([]);
    expect(notes).toHaveLength(0);
  },
);

test('an alert acknowledged in the feed names the admin', async ({ adminPage, company }) => {
  await leaveSite(company.staff);
  await adminPage.goto('/admin/');

  await getAlertRows(adminPage).getByRole('button', { name: 'Acknowledge' }).click();

  await expect(getAlertRows(adminPage)).toContainText(`Seen by ${company.admin.name}`);
  await expect(adminPage.getByRole('button', { name: 'Alerts, 0 open' })).toBeVisible();
});

test('an SOS sounds and can be acknowledged while a dialog is open', async ({
  adminPage,
  company,
}) => {
  const notes = await recordPlayedNotes(adminPage);
  const banner = adminPage.getByRole('alert', { name: 'SOS' });
  await adminPage.goto('/admin/attendance/');
  await adminPage.getByRole('button', { name: /^Open the shift/ }).click();
  await expect(adminPage.getByRole('dialog')).toBeVisible();

  await sendSos(company.staff);
  await expect(banner).toContainText(`SOS from ${company.staff.name}`);
  await expect.poll(() => notes.length).toBeGreaterThan(0);
  await banner.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(banner).toBeHidden();
});

test('acknowledging a page of alerts leaves an SOS open', async ({ adminPage, company }) => {
  await leaveSite(company.staff);
  await reportIncident(company.staff, { severity: 'critical' });
  await sendSos(company.staff);
  await adminPage.goto('/admin/alerts/');

  await adminPage.getByRole('button', { name: 'Acknowledge 2 alerts' }).click();
  await confirmDialog(adminPage, 'Acknowledge');

  await expect(adminPage.getByRole('button', { name: 'Alerts, 1 open' })).toBeVisible();
  await expect(adminPage.getByRole('alert', { name: 'SOS' })).toBeVisible();
});
