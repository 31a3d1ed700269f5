import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The global that `axeCore.source` defines in a page. */
declare const axe: typeof axeCore;

/** Returns one line for each element that violates an axe rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.evaluate(axeCore.source);
  }
  return page.evaluate(async () => {
    // Every rule still runs. `resultTypes` only skips the descriptions of the passing elements.
    const { violations } = await axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  });
}
