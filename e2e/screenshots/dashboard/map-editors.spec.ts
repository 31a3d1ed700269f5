import type { Page } from '@playwright/test';

import { captureLoaded, clickButton, test } from './support';

const ZONE_FILE_CONTENT = `<kml>
  <Placemark><name>Rail yard</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>-0.189,53.638 -0.185,53.638 -0.185,53.636 -0.189,53.636 -0.189,53.638</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark>
  <Placemark><name>Rail gate</name><Point><coordinates>-0.187,53.637</coordinates></Point></Placemark>
  <Placemark><name>Signal box</name><Point><coordinates>519000,417000</coordinates></Point></Placemark>
</kml>`;

async function openRecord(page: Page, name: string): Promise<void> {
  await page.getByRole('listitem').getByRole('button', { name }).click();
}

async function selectZoneFile(page: Page, content: string): Promise<void> {
  const file = { name: 'site.kml', mimeType: 'text/xml', buffer: Buffer.from(content) };
  await page.getByLabel('Zone file').setInputFiles(file);
}

test('zones-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/zones/');
  await clickButton(page, 'My location');
  await page.getByText("didn't share your location").waitFor();
  await captureLoaded(page, 'zones-permission-denied');
  await clickButton(page, 'Add zone');
  await clickButton(page, 'Save');
  await captureLoaded(page, 'zones-new-invalid');
  await clickButton(page, 'Cancel');
  await openRecord(page, 'Fuel farm');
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
  await openRecord(page, 'Main gate');
  await captureLoaded(page, 'checkpoints-edit');
  await clickButton(page, 'Replace QR code');
  await captureLoaded(page, 'checkpoints-replace-code');
});

test('site-plans-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/zones/?tab=plans');
  await clickButton(page, 'Add site plan');
  await captureLoaded(page, 'site-plans-new');
  await clickButton(page, 'Cancel');
  await openRecord(page, 'Shown under every map');
  await captureLoaded(page, 'site-plans-edit');
});

test('routes-editor', async ({ demoPage: page }) => {
  await page.goto('/admin/routes/');
  await clickButton(page, 'Add route');
  await captureLoaded(page, 'routes-new');
  await clickButton(page, 'Cancel');
  await openRecord(page, 'Yard and quay');
  await captureLoaded(page, 'routes-edit');
  await clickButton(page, 'Remove Workshop');
  await clickButton(page, 'Cancel');
  await captureLoaded(page, 'routes-discard');
});
