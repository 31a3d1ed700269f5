import * as api from '@beatline/api-client';

import {
  centerMapOnGate,
  clickMap,
  confirmAction,
  expect,
  getRecordRow,
  POSITIONS,
  saveRecord,
  selectOption,
  selectZoneFile,
  test,
} from '../support';

const SQUARE = '11,48 11.01,48 11.01,48.01 11,48.01 11,48';
const CROSSED_RING = '11,48 11.01,48.01 11.01,48 11,48.01 11,48';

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
  const content = `<kml>${buildPlacemark('Bow', CROSSED_RING)}${buildPlacemark('Yard', SQUARE)}</kml>`;
  await adminPage.goto('/admin/zones/');
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await selectZoneFile(adminPage, content);

  await adminPage.getByRole('button', { name: 'Import 2 selected' }).click();

  await expect(adminPage.getByText('Not imported: the boundary crosses itself.')).toBeVisible();
  await expect(adminPage.getByText('1 imported')).toBeVisible();
  const { data } = await api.listZones({ client: company.admin.client });
  expect(data.items).toMatchObject([{ name: 'Yard' }]);
});

test("a route's checkpoints can be reordered", async ({ adminPage, company, site }) => {
  const [first, second, ...others] = site.checkpoints;
  await adminPage.goto('/admin/routes/');
  await getRecordRow(adminPage, site.route.name).click();

  await adminPage.getByRole('button', { name: `Move ${first.name} down` }).click();
  await saveRecord(adminPage, site.route.name);

  const { data } = await api.getRoute({ client: company.admin.client, path: site.route });
  expect(data.checkpointIds).toEqual([second, first, ...others].map(({ id }) => id));
});

test('the QR codes download as a PDF', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, site.checkpoints[0].name).waitFor();
  const download = adminPage.waitForEvent('download');

  await adminPage.getByRole('button', { name: 'Print QR codes' }).click();

  expect((await download).suggestedFilename()).toBe('checkpoint-qr-codes.pdf');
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

test('the map moves to a typed position', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, site.checkpoints[0].name).click();

  await adminPage.getByLabel('Position').fill('48, 11');

  await expect(adminPage.getByRole('img', { name: 'This checkpoint' })).toBeInViewport();
  await expect(adminPage.getByRole('img', { name: site.checkpoints[1].name })).not.toBeInViewport();
});

test('an archived checkpoint leaves the list', async ({ adminPage, site }) => {
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, site.checkpoints[0].name).click();

  await confirmAction(adminPage, 'Archive checkpoint');

  await expect(getRecordRow(adminPage, site.checkpoints[1].name)).toBeVisible();
  await expect(getRecordRow(adminPage, site.checkpoints[0].name)).toBeHidden();
});

test('replacing a QR code changes its token', async ({ adminPage, company, site }) => {
  const [checkpoint] = site.checkpoints;
  await adminPage.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(adminPage, checkpoint.name).click();

  await confirmAction(adminPage, 'Replace QR code');

  const { data } = await api.getCheckpoint({ client: company.admin.client, path: checkpoint });
  expect(data.qrToken).not.toBe(checkpoint.qrToken);
});
