import type { Page } from '@playwright/test';

declare function reportNotification(title: string): void;

/**
 * Returns a list that receives the title of each notification that `page` shows after its next
 * navigation. Playwright cannot observe notifications, so this wraps their constructor. The test
 * needs the tag `@notifications`.
 */
export async function recordBrowserNotifications(page: Page): Promise<string[]> {
  const titles: string[] = [];
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('reportNotification', (title: string) => titles.push(title));
  await page.addInitScript(() => {
    window.Notification = class extends window.Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        reportNotification(title);
      }
    };
  });
  return titles;
}
