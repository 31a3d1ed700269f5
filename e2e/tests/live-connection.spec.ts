import type { Page, WebSocketRoute } from '@playwright/test';

import {
  addMinutesToNow,
  createAttendance,
  createZone,
  expect,
  getAlertRows,
  getConnectionStatus,
  leaveSite,
  openLiveMap,
  recordBrowserNotifications,
  recordPlayedNotes,
  test,
} from '../support';

const ALERT_TITLE = 'Asha Nair left Northgate Terminal';
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

async function interceptLiveSocket(page: Page) {
  let isBlocked = false;
  let openSocket: WebSocketRoute | undefined;
  await page.routeWebSocket('/live', async socket => {
    if (isBlocked) {
      await socket.close({ code: TRY_AGAIN_LATER_CLOSE_CODE });
      return;
    }
    openSocket = socket;
    socket.connectToServer();
  });
  return {
    blockConnections: async () => {
      isBlocked = true;
      await openSocket?.close();
    },
    allowConnections: () => {
      isBlocked = false;
    },
  };
}

test.beforeEach(async ({ company }) => {
  await createZone(company.admin);
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-5) });
});

test(
  'an alert received by polling is not announced again when the socket connects',
  { tag: '@notifications' },
  async ({ adminPage, company }) => {
    const notificationTitles = await recordBrowserNotifications(adminPage);
    const notes = await recordPlayedNotes(adminPage);
    const liveSocket = await interceptLiveSocket(adminPage);
    await liveSocket.blockConnections();
    await adminPage.goto('/admin/');
    await expect(getConnectionStatus(adminPage, 'Reconnecting')).toBeVisible();
    await expect(adminPage.getByText('No open alerts')).toBeVisible();
    await leaveSite(company.staff);
    await expect(getAlertRows(adminPage)).toContainText(ALERT_TITLE);

    liveSocket.allowConnections();

    await expect(getConnectionStatus(adminPage, 'Live')).toBeVisible();
    await expect(getAlertRows(adminPage)).toHaveCount(1);
    expect(notificationTitles).toEqual([ALERT_TITLE]);
    expect(notes).toHaveLength(2);
  },
);

test(
  'an alert raised while the socket is closed is shown once after reconnecting',
  { tag: '@notifications' },
  async ({ adminPage, company }) => {
    const notificationTitles = await recordBrowserNotifications(adminPage);
    const liveSocket = await interceptLiveSocket(adminPage);
    await openLiveMap(adminPage);
    await liveSocket.blockConnections();
    await expect(getConnectionStatus(adminPage, 'Reconnecting')).toBeVisible();
    await leaveSite(company.staff);

    liveSocket.allowConnections();

    await expect(getConnectionStatus(adminPage, 'Live')).toBeVisible();
    await expect(getAlertRows(adminPage)).toHaveText([new RegExp(ALERT_TITLE)]);
    await expect.poll(() => notificationTitles).toEqual([ALERT_TITLE]);
  },
);
