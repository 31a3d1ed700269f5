import * as api from '@beatline/api-client';

import {
  centerMapOnGate,
  clickMap,
  expect,
  getRecordRow,
  POSITIONS,
  saveRecord,
  selectOption,
  selectZoneFile,
  test,
} from '../support';

const SQUARE_RING = '11,48 11.01,48 11.01,48.01 11,48.01 11,48';
const SELF_INTERSECTING_RING = '11,48 11.01,48.01 11.01,48 11,48.01 11,48';

function buildPlacemark(name: string, ring: string) {
  const boundary = `<LinearRing><coordinates>${ring}</coordinates></LinearRing>`;
  return `<Placemark><name>${name}</name><Polygon><outerBoundaryIs>${boundary}</outerBoundaryIs></Polygon></Placemark>`;
}

test('a circle drawn on the map is stored', async ({ adminPage, company }) => {
  await adminPage.goto('/admin/zones/');
  await centerMapOnGate(adminPage);
  await adminPage.getByRole('button', { name: 'Add zone' }).click();
  await selectOption(adminPage, 'Shape', 'Circle');

  await clickMap(adminPage, [0, 0], [100, 0]);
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

test('declining to leave keeps an unsaved zone', async ({ adminPage }) => {
  await adminPage.goto('/admin/zones/');
  await adminPage.getByRole('button', { name: 'Add zone' }).click();
  await adminPage.getByLabel('Name').fill('Depot');
  const dismissal = adminPage.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await adminPage.getByRole('link', { name: 'Employees' }).click();
  await dismissal;

  await expect(adminPage.getByLabel('Name')).toHaveValue('Depot');
});

test('an import stores the valid zones and explains the others', async ({ adminPage, company }) => {
  const content = `<kml>${buildPlacemark('Bow', SELF_INTERSECTING_RING)}${buildPlacemark('Yard', SQUARE_RING)}</kml>`;
  await adminPage.goto('/admin/zones/');
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await selectZoneFile(adminPage, content);

  await adminPage.getByRole('button', { name: 'Import 2 selected' }).click();

  await expect(adminPage.getByText('Not imported: the boundary crosses itself.')).toBeVisible();
  await expect(adminPage.getByText('1 imported')).toBeVisible();
  const { data } = await api.listZones({ client: company.admin.client });
  expect(data.items).toMatchObject([{ name: 'Yard' }]);
});

test('the map moves to an imported checkpoint', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/');
  await getRecordRow(adminPage, site.zone.name).waitFor();
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await selectZoneFile(
    adminPage,
    '<kml><Placemark><name>Depot gate</name><Point><coordinates>11,48</coordinates></Point></Placemark></kml>',
  );

  await adminPage.getByRole('button', { name: 'Import 1 selected' }).click();

  await expect(adminPage.getByRole('dialog')).toBeHidden();
  await expect(adminPage.getByRole('img', { name: 'Depot gate' })).toBeInViewport();
});
