import { once } from 'node:events';

import type { Page, WebSocketRoute } from '@playwright/test';

const SESSION_PATHS = ['/me', '/company'];
const TEXT_KEY_PATTERN = /(name|title|description|department|reason|^text)$/i;
const ENUM_KEY_PATTERN = /^(invalid|cancellation)Reason$/;
const LONG_SUFFIX = ' Wolfeschlegelsteinhausenbergerdorff of the North-Eastern Container Terminal';

/** Matches the API requests for a page's data. Without the session there is no page to show. */
function isDataUrl({ pathname }: URL): boolean {
  return !/^\/(admin|media)\//.test(pathname) && !SESSION_PATHS.includes(pathname);
}

/** Data requests wait until the returned function is called, and from then on fail with 503. */
export async function suspendDataRequests(page: Page): Promise<() => void> {
  const controller = new AbortController();
  const abortEvent = once(controller.signal, 'abort');
  await page.route(isDataUrl, async route => {
    await abortEvent;
    await route.fulfill({ status: 503, json: { code: 'service_unavailable' } });
  });
  return () => controller.abort();
}

function lengthenText(key: string, value: unknown): unknown {
  const isFreeText = TEXT_KEY_PATTERN.test(key) && !ENUM_KEY_PATTERN.test(key);
  return isFreeText && typeof value === 'string' ? value + LONG_SUFFIX : value;
}

export async function lengthenResponseTexts(page: Page): Promise<void> {
  await page.route(
    url => isDataUrl(url) || SESSION_PATHS.includes(url.pathname),
    async route => {
      const response = await route.fetch();
      await route.fulfill({ json: JSON.parse(await response.text(), lengthenText) });
    },
  );
}

/** Call before navigating. `setOffline` alone leaves an open WebSocket connected. */
export async function prepareDisconnection(page: Page): Promise<() => Promise<void>> {
  const sockets: WebSocketRoute[] = [];
  let isOffline = false;
  await page.routeWebSocket('/live', socket => {
    sockets.push(socket);
    return isOffline ? socket.close() : socket.connectToServer();
  });
  return async () => {
    isOffline = true;
    await page.context().setOffline(true);
    await Promise.all(sockets.map(socket => socket.close()));
  };
}
