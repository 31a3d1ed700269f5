import {
  addMinutesToNow,
  createAttendance,
  expect,
  getAlertRows,
  getConnectionStatus,
  offsetNorth,
  openLiveMap,
  POSITIONS,
  recordBrowserNotifications,
  sendLocationPoints,
  test,
} from '../support';

const ALERT_TITLE = 'Asha Nair left Northgate Terminal';

test.beforeEach(async ({ company, site }) => {
  await createAttendance(company.staff, 'in', {
    at: addMinutesToNow(-2),
    position: site.checkpoints[0],
  });
});

async function interceptLiveSocket(page) {
  let isBlocked = false;
  let currentSocket;
  await page.routeWebSocket('**/live', async socket => {
    if (isBlocked) {
      await socket.close();
      return;
    }
    currentSocket = socket;
    socket.connectToServer();
  });
  return {
    blockConnections: async () => {
      isBlocked = true;
      await currentSocket.close();
    },
    allowConnections: () => {
      isBlocked = false;
    },
  };
}

test('two fixes outside the site raise one alert, in the feed and as a notification', async ({
  adminPage,
  company,
  phone,
}) => {
  const notificationTitles = await recordBrowserNotifications(adminPage);
  await openLiveMap(adminPage);
  await phone.signIn(company.staff);
  await expect(phone.panel.trackingNotice).toBeVisible();

  await phone.panel.setPosition(POSITIONS.outside300M);
  await phone.panel.setPosition(offsetNorth(POSITIONS.outside300M, 30));

  await expect(getAlertRows(adminPage)).toHaveText([new RegExp(ALERT_TITLE)]);
  await expect.poll(() => notificationTitles).toEqual([ALERT_TITLE]);
});

test('an alert raised while the socket is down is shown once after reconnecting', async ({
  adminPage,
  company,
}) => {
  const notificationTitles = await recordBrowserNotifications(adminPage);
  const liveSocket = await interceptLiveSocket(adminPage);
  await openLiveMap(adminPage);
  await liveSocket.blockConnections();
  await expect(getConnectionStatus(adminPage, 'Reconnecting')).toBeVisible();
  const outsideFix = { position: POSITIONS.outside300M };
  await sendLocationPoints(company.staff, [outsideFix, outsideFix]);

  liveSocket.allowConnections();

  await expect(getConnectionStatus(adminPage, 'Live')).toBeVisible();
  await expect(getAlertRows(adminPage)).toHaveText([new RegExp(ALERT_TITLE)]);
  await expect.poll(() => notificationTitles).toEqual([ALERT_TITLE]);
});

test('a push message appears as a notification on the phone', async ({ company, phone }) => {
  await phone.signIn(company.staff);

  await phone.panel.pushZoneAlert('exit');

  await expect(phone.notificationBanner).toContainText('You left Northgate Terminal');
});
