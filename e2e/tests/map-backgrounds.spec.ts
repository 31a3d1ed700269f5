import { createServer } from 'node:http';
import path from 'node:path';

import { listSitePlans, updateCompany } from '@beatline/api-client';
import { ROOT_DIRECTORY } from '@beatline/dev/environment';
import { listenOnLoopback } from '@beatline/dev/listenOnLoopback';

import {
  createAttendance,
  createZone,
  expect,
  openLiveMap,
  saveRecord,
  test as baseTest,
} from '../support';

const SITE_PLAN_PATH = path.join(ROOT_DIRECTORY, 'dev/demo/site-plan.png');
const TILE_SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>';

const test = baseTest.extend<{ tileUrl: string }>({
  tileUrl: async ({ allowedOrigins }, use) => {
    const server = createServer((_, response) =>
      response.setHeader('Content-Type', 'image/svg+xml').end(TILE_SVG),
    );
    const origin = await listenOnLoopback(server);
    allowedOrigins.push(origin);
    await use(`${origin}/{z}/{x}/{y}.svg`);
    server.close();
  },
});

test.describe('an uploaded site plan', () => {
  test.beforeEach(async ({ adminPage }) => {
    await adminPage.goto('/admin/zones/?tab=plans');
    await adminPage.getByRole('button', { name: 'Add site plan' }).click();
    await adminPage.getByLabel('Top left corner').fill('53.64, -0.19');
    await adminPage.getByLabel('Bottom right corner').fill('53.633705, -0.174832');
    await expect(adminPage.locator('.leaflet-control-scale')).toHaveText('100 m');
    await adminPage.getByLabel('Plan image').setInputFiles(SITE_PLAN_PATH);
    await adminPage.getByText('Drag the middle handle').waitFor();
  });

  test('lies under the live map', async ({ adminPage }) => {
    await saveRecord(adminPage, 'Terminal');

    await adminPage.getByRole('link', { name: 'Live map' }).click();

    await expect(adminPage.getByAltText('Site plan: Terminal')).toBeVisible();
  });

  test('moves with its middle handle', async ({ adminPage, company }) => {
    const handle = adminPage.locator('.marker-icon').first();
    const { x, y, width, height } = await handle.evaluate(icon => icon.getBoundingClientRect());

    await adminPage.mouse.move(x + width / 2, y + height / 2);
    await adminPage.mouse.down();
    await adminPage.mouse.move(x + 100, y + height / 2, { steps: 3 });
    await adminPage.mouse.up();
    await saveRecord(adminPage, 'Terminal');

    const [plan] = (await listSitePlans({ client: company.admin.client })).data.items;
    expect(plan.west).toBeCloseTo(-0.188, 3);
    expect(plan.east - plan.west).toBeCloseTo(0.015168, 5);
  });
});

test("the content security policy admits the company's tile URL", async ({
  adminPage,
  company,
  tileUrl,
}) => {
  await createZone(company.admin);
  await createAttendance(company.staff, 'in');
  await updateCompany({ client: company.admin.client, body: { tileUrl } });

  await adminPage.goto('/admin/');

  await expect(adminPage.locator('img.leaflet-tile-loaded').first()).toBeAttached();
});

test('a saved tile URL adds a background to the map', async ({ adminPage, tileUrl }) => {
  await adminPage.goto('/admin/settings/');
  await adminPage.getByLabel('Tile URL').fill(tileUrl);
  const reload = adminPage.waitForEvent('load');

  await adminPage.getByRole('button', { name: 'Save changes' }).click();
  await reload;
  await adminPage.getByRole('link', { name: 'Live map' }).click();

  await expect(adminPage.locator('img.leaflet-tile-loaded').first()).toBeVisible();
});

test('a tile URL set in another tab shows after the offered reload', async ({
  adminPage,
  company,
  tileUrl,
  browserErrors,
}) => {
  await openLiveMap(adminPage);
  await updateCompany({ client: company.admin.client, body: { tileUrl } });

  await adminPage.getByRole('button', { name: 'Reload to show the map background' }).click();

  await expect(adminPage.locator('img.leaflet-tile-loaded').first()).toBeVisible();
  // The policy of the first page load blocked the tiles.
  expect(browserErrors.splice(0).filter(error => !error.includes('img-src'))).toEqual([]);
});
