import { getRecordRow, selectZoneFile, waitForPageContent } from '../../support';
import { captureLoaded, clickButton, test } from './support';

const ZONE_FILE_CONTENT = `<kml>
  <Placemark><name>Rail yard</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>-0.189,53.638 -0.185,53.638 -0.185,53.636 -0.189,53.636 -0.189,53.638</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark>
  <Placemark><name>Rail gate</name><Point><coordinates>-0.187,53.637</coordinates></Point></Placemark>
  <Placemark><name>Signal box</name><Point><coordinates>519000,417000</coordinates></Point></Placemark>
</kml>`;

test('zones-permission-denied', async ({ adminPage: page }) => {
  await page.goto('/admin/zones/');
  await clickButton(page, 'My location');
  await page.getByText("didn't share your location").waitFor();
  await captureLoaded(page, 'zones-permission-denied');
});

test('zones-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/zones/');
  await waitForPageContent(page);
  await clickButton(page, 'Add zone');
  await clickButton(page, 'Save');
  await captureLoaded(page, 'zones-new-invalid');
  await clickButton(page, 'Cancel');
  await getRecordRow(page, 'Fuel farm').click();
  await captureLoaded(page, 'zones-edit');
  await clickButton(page, 'Archive zone');
  await captureLoaded(page, 'zones-archive');
});

test('zones-import', async ({ demoPage: page }) => {
  await page.goto('/admin/zones/');
  await clickButton(page, 'Import');
  await selectZoneFile(page, '<kml>');
  await page.getByText('This file is damaged').waitFor();
  await captureLoaded(page, 'zones-import-invalid');
  await selectZoneFile(page, ZONE_FILE_CONTENT);
  await page.getByRole('list', { name: 'Found in the file' }).waitFor();
  await captureLoaded(page, 'zones-import-preview');
});

test('checkpoints-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/zones/?tab=checkpoints');
  await getRecordRow(page, 'Main gate').click();
  await captureLoaded(page, 'checkpoints-edit');
  await clickButton(page, 'Replace QR code');
  await captureLoaded(page, 'checkpoints-replace-code');
});

test('site-plans-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/zones/?tab=plans');
  await clickButton(page, 'Add site plan');
  await captureLoaded(page, 'site-plans-new');
  await clickButton(page, 'Cancel');
  await getRecordRow(page, 'Shown under every map').click();
  await captureLoaded(page, 'site-plans-edit');
});

test('routes-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/routes/');
  await clickButton(page, 'Add route');
  await captureLoaded(page, 'routes-new');
  await clickButton(page, 'Cancel');
  await getRecordRow(page, 'Yard and quay').click();
  await captureLoaded(page, 'routes-edit');
  await clickButton(page, 'Remove Workshop');
  await clickButton(page, 'Cancel');
  await captureLoaded(page, 'routes-discard');
});
