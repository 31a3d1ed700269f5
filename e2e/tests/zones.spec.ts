import * as api from '@beatline/api-client';
import type { Page } from '@playwright/test';

import {
  centerMapOnGate,
  clickMap,
  expect,
  findAccessibilityViolations,
  POSITIONS,
  saveRecord,
  selectOption,
  test,
} from '../support';

const SITE_PLAN_PATH = new URL('../../dev/demo/site-plan.png', import.meta.url).pathname;
const SQUARE = '11,48 11.01,48 11.01,48.01 11,48.01 11,48';
const CROSSED_RING = '11,48 11.01,48.01 11.01,48 11,48.01 11,48';

function buildPlacemark(name: string, ring: string) {
  const boundary = `<LinearRing><coordinates>${ring}</coordinates></LinearRing>`;
  return `<Placemark><name>${name}</name><Polygon><outerBoundaryIs>${boundary}</outerBoundaryIs></Polygon></Placemark>`;
}

function getListRow(page: Page, name: string) {
  return page.getByRole('listitem').getByRole('button', { name });
}

test('a circle drawn on the map is stored', async ({ adminPage, company }) => {
  await adminPage.goto('/admin/zones/');
  await centerMapOnGate(adminPage);
  await adminPage.getByRole('button', { name: 'Add zone' }).click();
  await selectOption(adminPage, 'Shape', 'Circle');

  await clickMap(adminPage, [0, 0], [100, 0]);
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
  await saveRecord(adminPage, 'Depot');

  const [zone] = (await api.listZones({ client: company.admin.client })).data.items;
  expect(zone.center?.lat).toBeCloseTo(POSITIONS.gate.lat, 4);
  // One pixel is 1.416 m at this latitude and zoom.
  expect(zone.radiusM).toBeCloseTo(142, -1);
});

test('a typed boundary that crosses itself gets a message', async ({ adminPage }) => {
  await adminPage.goto('/admin/zones/');
  await adminPage.getByRole('button', { name: 'Add zone' }).click();
  await adminPage.getByLabel('Name').fill('Depot');
  await adminPage.getByLabel('Corners').fill('48, 11\n48.01, 11.01\n48, 11.01\n48.01, 11');

  await adminPage.getByRole('button', { name: 'Save' }).click();

  await expect(adminPage.getByText('The boundary crosses itself')).toBeVisible();
});

test('an import stores the valid zones and explains the others', async ({ adminPage, company }) => {
  const content = `<kml>${buildPlacemark('Bow', CROSSED_RING)}${buildPlacemark('Yard', SQUARE)}</kml>`;
  await adminPage.goto('/admin/zones/');
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await adminPage
    .getByLabel('Zone file')
    .setInputFiles({ name: 'site.kml', mimeType: 'text/xml', buffer: Buffer.from(content) });

  await adminPage.getByRole('button', { name: 'Import 2 selected' }).click();

  await expect(adminPage.getByText('Not imported: the boundary crosses itself.')).toBeVisible();
  await expect(adminPage.getByText('1 imported')).toBeVisible();
  const { data } = await api.listZones({ client: company.admin.client });
  expect(data.items).toMatchObject([{ name: 'Yard' }]);
});

test('an uploaded site plan lies under the live map', async ({ adminPage }) => {
  await adminPage.goto('/admin/zones/?tab=plans');
  await adminPage.getByRole('button', { name: 'Add site plan' }).click();
  await adminPage.getByLabel('Top left corner').fill('53.64, -0.19');
  await adminPage.getByLabel('Bottom right corner').fill('53.633705, -0.174832');
  await adminPage.getByLabel('Plan image').setInputFiles(SITE_PLAN_PATH);
  await adminPage.getByText('Drag the middle handle').waitFor();
  await saveRecord(adminPage, 'Terminal');

  await adminPage.getByRole('link', { name: 'Live map' }).click();

  await expect(adminPage.getByAltText('Site plan: Terminal')).toBeVisible();
});

test("a route's checkpoints can be reordered", async ({ adminPage, company, site }) => {
  const [first, second, ...others] = site.checkpoints;
  await adminPage.goto('/admin/routes/');
  await getListRow(adminPage, site.route.name).click();

  await adminPage.getByRole('button', { name: `Move ${first.name} down` }).click();
  expect(await findAccessibilityViolations(adminPage)).toEqual([]);
  await saveRecord(adminPage, site.route.name);

  const { data } = await api.getRoute({ client: company.admin.client, path: site.route });
  expect(data.checkpointIds).toEqual([second, first, ...others].map(({ id }) => id));
});

test('the QR codes download as a PDF', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getListRow(adminPage, site.checkpoints[0].name).waitFor();
  const download = adminPage.waitForEvent('download');

  await adminPage.getByRole('button', { name: 'Print QR codes' }).click();

  expect((await download).suggestedFilename()).toBe('checkpoint-qr-codes.pdf');
});
