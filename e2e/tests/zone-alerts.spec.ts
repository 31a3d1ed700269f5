import {
  addMinutesToNow,
  createAttendance,
  expect,
  getAlertRows,
  offsetNorth,
  openLiveMap,
  POSITIONS,
  recordBrowserNotifications,
  test,
} from '../support';

const ALERT_TITLE = 'Asha Nair left Northgate Terminal';

test.beforeEach(async ({ company, site }) => {
  await createAttendance(company.staff, 'in', {
    at: addMinutesToNow(-2),
    position: site.checkpoints[0],
  });
});

test(
  'acceptance check 7: two fixes outside the site raise one alert, in the feed and as a notification',
  { tag: '@notifications' },
  async ({ adminPage, company, phone }) => {
    const notificationTitles = await recordBrowserNotifications(adminPage);
    await openLiveMap(adminPage);
    await phone.signIn(company.staff);
    await expect(phone.panel.trackingNotice).toBeVisible();

    await phone.panel.setPosition(POSITIONS.outside300M);
    await phone.panel.setPosition(offsetNorth(POSITIONS.outside300M, 30));

    await expect(getAlertRows(adminPage)).toHaveText([new RegExp(ALERT_TITLE)]);
    await expect.poll(() => notificationTitles).toEqual([ALERT_TITLE]);
  },
);

test('acceptance check 7: a push message appears as a notification on the phone', async ({
  company,
  phone,
}) => {
  await phone.signIn(company.staff);

  await phone.panel.pushZoneAlert('exit');

  await expect(phone.notificationBanner).toContainText('You left Northgate Terminal');
});
