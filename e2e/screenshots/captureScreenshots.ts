import path from 'node:path';

import { ROOT_DIRECTORY } from '@beatline/dev/environment';
import type { Page, ViewportSize } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

interface CaptureOptions {
  viewports: ViewportSize[];
  /** Runs after each change of the viewport. */
  onResize?: () => Promise<void>;
  /** Runs before each screenshot, for a state that the app can leave by itself. */
  waitForState?: () => Promise<void>;
}

async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/**
 * Saves `page` as `<name>.<width>-<theme>.png` for each viewport and theme. It ends in the light
 * theme and the initial viewport, so that a scenario can continue.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  { viewports, onResize, waitForState }: CaptureOptions,
): Promise<void> {
  const initialViewport = page.viewportSize();
  for (const viewport of viewports) {
    if (viewport.width !== page.viewportSize()?.width) {
      await page.setViewportSize(viewport);
      await waitForPaint(page);
      await onResize?.();
    }
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await waitForState?.();
      await waitForPaint(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}-${colorScheme}.png`),
        animations: 'disabled',
      });
    }
  }
  if (initialViewport) {
    await page.setViewportSize(initialViewport);
  }
}
