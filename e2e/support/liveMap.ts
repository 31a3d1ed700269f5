import { expect, type Locator, type Page } from '@playwright/test';

import { getRegion } from './dashboard';

export function getConnectionStatus(page: Page, status: 'Live' | 'Reconnecting'): Locator {
  return page.getByRole('status').filter({ hasText: status });
}

export function getAlertRows(page: Page): Locator {
  return getRegion(page, 'Alerts').getByRole('listitem');
}

export function getOnDutyList(page: Page): Locator {
  return getRegion(page, 'On duty');
}

/** Resolves once the live socket is connected. */
export async function openLiveMap(page: Page): Promise<void> {
  await page.goto('/admin/');
  await expect(getConnectionStatus(page, 'Live')).toBeVisible();
}
