import { expect, type Locator, type Page } from '@playwright/test';

export function getRegion(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export async function waitForPageContent(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /^Alerts, / })).toBeVisible();
  await expect(page.locator('[data-skeleton]')).toHaveCount(0);
}
