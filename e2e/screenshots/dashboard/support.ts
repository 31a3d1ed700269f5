import { demo } from '@beatline/dev/demo';
import type { Cookie, Page } from '@playwright/test';

import { expect, signInToApi, test as baseTest, type TestUser } from '../../support';
import { captureScreenshots } from '../captureScreenshots';
import { trackRequests, waitForNetworkIdle } from './networkIdle';

export const VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 768, height: 900 },
];
export const PHONE_VIEWPORT = { width: 390, height: 844 };
/** For sign-in and the live map, which also work on a phone. */
export const VIEWPORTS_WITH_PHONE = [...VIEWPORTS, PHONE_VIEWPORT];

const DEMO_CREDENTIALS = {
  companyCode: demo.company.code,
  employeeId: demo.company.admin.employeeId,
  password: demo.password,
};

interface WorkerFixtures {
  demoAdmin: TestUser;
  demoCookies: Cookie[];
}

/** `demoPage` is signed in to the seeded company, which scenarios share and must not change. */
export const test = baseTest.extend<{ demoPage: Page }, WorkerFixtures>({
  demoAdmin: [async ({}, use) => use(await signInToApi(DEMO_CREDENTIALS)), { scope: 'worker' }],

  demoCookies: [
    async ({ playwright, apiUrl }, use) => {
      const request = await playwright.request.newContext({ failOnStatusCode: true });
      await request.post(`${apiUrl}/auth/dashboard-login`, {
        data: DEMO_CREDENTIALS,
        headers: { Origin: apiUrl },
      });
      await use((await request.storageState()).cookies);
      await request.dispose();
    },
    { scope: 'worker' },
  ],

  page: async ({ page }, use) => {
    trackRequests(page);
    await use(page);
  },

  demoPage: async ({ page, demoCookies }, use) => {
    await page.context().addCookies(demoCookies);
    await use(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

/** A map keeps its zoom when resized, whereas a page loaded at that size fits it. */
async function fitMaps(page: Page): Promise<void> {
  // Leaflet reads its container's new size in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  for (const button of await page.getByLabel('Fit to view').all()) {
    await button.dispatchEvent('click');
  }
  // Leaflet starts a zoom animation in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(page.locator('.leaflet-zoom-anim, .leaflet-pan-anim')).toHaveCount(0);
}

export async function captureDashboard(
  page: Page,
  name: string,
  viewports = VIEWPORTS,
  waitForState?: () => Promise<void>,
): Promise<void> {
  const onResize = (): Promise<void> => fitMaps(page);
  await captureScreenshots(page, `dashboard/${name}`, { viewports, onResize, waitForState });
  await fitMaps(page);
}

/** Captures `page` once its data and images have loaded. */
export async function captureLoaded(
  page: Page,
  name: string,
  viewports = VIEWPORTS,
): Promise<void> {
  await expect(page.locator('[data-skeleton]')).toHaveCount(0);
  await waitForNetworkIdle(page);
  await captureDashboard(page, name, viewports);
}

/** Each automatic retry shows the skeleton again, so this waits before every screenshot. */
export async function captureError(page: Page, name: string, viewports = VIEWPORTS): Promise<void> {
  await captureDashboard(page, name, viewports, async () => {
    await expect(page.getByText("couldn't be loaded").first()).toBeVisible();
    await expect(page.locator('[data-skeleton]')).toHaveCount(0);
  });
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}
