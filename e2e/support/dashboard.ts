import { randomUUID } from 'node:crypto';

import { createIncident } from '@beatline/api-client';
import { expect, type Locator, type Page } from '@playwright/test';

import { sendLocationPoints } from './captures';
import type { TestUser } from './company';
import { POSITIONS } from './positions';

export interface Announcements {
  notificationTitles: string[];
  noteCount: number;
}

export function getRegion(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export async function waitForLiveSocket(page: Page): Promise<void> {
  await page.getByRole('status').filter({ hasText: 'Live' }).waitFor();
}

export async function waitForPageContent(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /^Alerts, / })).toBeVisible();
  await expect(page.locator('[data-skeleton]')).toHaveCount(0);
}

/** Sends the two fixes that raise an exit alert for a user who is checked in. */
export async function leaveSite(user: TestUser): Promise<void> {
  const fix = { position: POSITIONS.outside300M };
  await sendLocationPoints(user, [fix, fix]);
}

export async function sendSos({ client }: TestUser, at = new Date()): Promise<void> {
  await createIncident({
    client,
    body: {
      id: randomUUID(),
      isSos: true,
      category: 'safety',
      severity: 'critical',
      title: 'SOS',
      description: '',
      createdAt: at.toISOString(),
      ...POSITIONS.gate,
    },
  });
}

/** Records the browser notifications that `page` shows and the audio notes that it plays. */
export async function recordAnnouncements(page: Page): Promise<Announcements> {
  const announcements: Announcements = { notificationTitles: [], noteCount: 0 };
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('recordConstruction', (className: string, title: string) => {
    if (className === 'Notification') {
      announcements.notificationTitles.push(title);
    } else {
      announcements.noteCount += 1;
    }
  });
  await page.addInitScript(() => {
    for (const className of ['Notification', 'OscillatorNode']) {
      const proxy = new Proxy(Reflect.get(window, className), {
        construct(target, parameters) {
          Reflect.get(window, 'recordConstruction')(className, String(parameters[0]));
          return Reflect.construct(target, parameters);
        },
      });
      Reflect.set(window, className, proxy);
    }
  });
  return announcements;
}
