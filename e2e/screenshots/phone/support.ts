import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import * as api from '@beatline/api-client';
import { demo } from '@beatline/dev/demo';
import { ROOT_DIRECTORY } from '@beatline/dev/environment';

import {
  expect,
  POSITIONS,
  test as baseTest,
  type Phone,
  type TestCompany,
  type TestUser,
} from '../../support';
import { captureScreenshots } from '../captureScreenshots';

// At these sizes the preview's frame fills the window and keeps its safe-area insets.
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const FRAME_CSS = `
  .phone { border-radius: 0 !important }
  .drawer-button, .notification-banner { visibility: hidden }
`;

async function uploadSitePlan({ client }: TestUser): Promise<void> {
  const image = await readFile(path.join(ROOT_DIRECTORY, 'dev/demo/site-plan.png'));
  const file = new Blob([image], { type: 'image/png' });
  const { data } = await api.uploadMedia({
    client,
    body: { id: randomUUID(), kind: 'sitePlan', file },
  });
  await api.createSitePlan({
    client,
    body: { id: randomUUID(), name: 'Terminal', imageUrl: data.url, ...demo.sitePlan.bounds },
  });
}

/** Gives `company` the demo's site plan, so that maps look as they do in use. */
export const test = baseTest.extend({
  company: async ({ company }, use) => {
    await uploadSitePlan(company.admin);
    await use(company);
  },
});

async function saveScreenshots(
  { page }: Phone,
  name: string,
  onResize?: () => Promise<void>,
): Promise<void> {
  await page.addStyleTag({ content: FRAME_CSS });
  await captureScreenshots(page, `phone/${name}`, { viewports: VIEWPORTS, onResize });
}

/** Captures the screen once it shows `expectedText`, and no toast, skeleton or loading photo. */
export async function capturePhone(
  phone: Phone,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  const text = phone.getText(expectedText).first();
  await expect(text).toBeVisible();
  await expect(phone.screen.getByRole('status')).toHaveCount(0);
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(phone.screen.locator('[role=img] [role=progressbar]:visible')).toHaveCount(0);
  await saveScreenshots(phone, name, () => text.scrollIntoViewIfNeeded());
}

export async function captureSkeleton(phone: Phone, name: string): Promise<void> {
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await saveScreenshots(phone, name);
}

/** Holds the requests that match `urlPattern` until the returned function is called. */
export async function suspendRequests({ page }: Phone, urlPattern: RegExp): Promise<() => void> {
  let resumeRequests = (): void => undefined;
  const resumption = new Promise<void>(resolve => {
    resumeRequests = resolve;
  });
  await page.route(urlPattern, route => resumption.then(() => route.continue()));
  return resumeRequests;
}

export async function assignIssue(
  { admin, staff }: TestCompany,
  fields: Partial<api.IssueCreate> = {},
): Promise<void> {
  const body: api.IssueCreate = {
    id: randomUUID(),
    category: 'equipment',
    severity: 'medium',
    title: 'Floodlight out at Yard E',
    description: 'Check whether it is the lamp or the supply.',
    assigneeId: staff.id,
    ...POSITIONS.gate,
    ...fields,
  };
  await api.createIssue({ client: admin.client, body });
}
