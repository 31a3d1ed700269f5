import { expect, type Locator, type Page } from '@playwright/test';

import { POSITIONS } from './positions';

export async function centerMapOnGate(page: Page): Promise<void> {
  await page.getByLabel('Go to coordinates').fill(`${POSITIONS.gate.lat}, ${POSITIONS.gate.lng}`);
  await page.keyboard.press('Enter');
}

/** Clicks each `[x, y]` offset in pixels from the map's centre. */
export async function clickMap(page: Page, ...offsetsPx: [number, number][]): Promise<void> {
  const map = page.locator('.leaflet-container');
  const { width, height } = await map.evaluate(element => element.getBoundingClientRect());
  for (const [x, y] of offsetsPx) {
    await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
  }
}

/** Names the record in the side panel's editor and saves it. */
export async function saveRecord(page: Page, name: string): Promise<void> {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText(`${name} saved`)).toBeVisible();
}

/** A row of the list beside the map of Zones or Routes. */
export function getRecordRow(page: Page, name: string): Locator {
  return page.getByRole('listitem').getByRole('button', { name });
}

export async function selectZoneFile(page: Page, kml: string): Promise<void> {
  const file = { name: 'site.kml', mimeType: 'text/xml', buffer: Buffer.from(kml) };
  await page.getByLabel('Zone file').setInputFiles(file);
}
