import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRegion(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export async function waitForPageContent(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /^Alerts, / })).toBeVisible();
  await expect(page.locator('[data-skeleton]')).toHaveCount(0);
}

export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).click();
}

export async function selectRowAction(
  page: Page,
  rowName: string,
  actionName: string,
): Promise<void> {
  await page
    .getByRole('button', { name: `Actions for ${rowName}` })
    .first()
    .click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

/** Clicks a button of the open confirmation dialog, and waits for the dialog to close. */
export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  const dialog = page.getByRole('alertdialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

/** Clicks the button of a destructive action, then the one with the same name in its dialog. */
export async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await confirmDialog(page, name);
}

/** Submits a form. The server stores the request to `path`, but its response is dropped. */
export async function submitWithLostResponse(
  page: Page,
  buttonName: string,
  path: string,
): Promise<void> {
  await page.route(path, route => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
}
