import { randomUUID } from 'node:crypto';

import { listIssues, listPatrols } from '@beatline/api-client';

import { expect, type TestUser, waitForPageContent } from '../../support';
import { lengthenResponseTexts, prepareDisconnection, suspendDataRequests } from './networkStates';
import {
  captureDashboard,
  captureError,
  captureLoaded,
  test,
  VIEWPORTS_WITH_PHONE,
} from './support';

async function findPatrolId({ client }: TestUser): Promise<string | undefined> {
  const { data } = await listPatrols({ client, query: { status: 'completed' } });
  return data.items.find(patrol => patrol.visitedCount < patrol.checkpointCount)?.id;
}

async function findIssueId({ client }: TestUser): Promise<string | undefined> {
  const { data } = await listIssues({ client });
  return data.items.find(issue => issue.photoUrls.length > 0 && issue.assigneeId)?.id;
}

const PAGES = [
  { name: 'live-map', path: '/admin/', viewports: VIEWPORTS_WITH_PHONE },
  { name: 'alerts', path: '/admin/alerts/' },
  { name: 'patrols', path: '/admin/patrols/' },
  { name: 'patrol', path: '/admin/patrols/detail/', findId: findPatrolId },
  { name: 'attendance', path: '/admin/attendance/' },
  { name: 'issues', path: '/admin/issues/' },
  { name: 'issue', path: '/admin/issues/detail/', findId: findIssueId },
  { name: 'reports-efficiency', path: '/admin/reports/' },
  { name: 'reports-incidents', path: '/admin/reports/?tab=incidents' },
  { name: 'reports-timesheets', path: '/admin/reports/?tab=timesheets' },
  { name: 'zones', path: '/admin/zones/' },
  { name: 'checkpoints', path: '/admin/zones/?tab=checkpoints' },
  { name: 'site-plans', path: '/admin/zones/?tab=plans' },
  { name: 'routes', path: '/admin/routes/' },
  { name: 'schedule-week', path: '/admin/schedule/' },
  { name: 'schedule-recurring', path: '/admin/schedule/?tab=recurring' },
  { name: 'employees', path: '/admin/employees/' },
  { name: 'requests', path: '/admin/employees/?tab=requests' },
  { name: 'settings', path: '/admin/settings/' },
  { name: 'audit-log', path: '/admin/settings/?tab=audit' },
];

for (const { name, path, viewports, findId } of PAGES) {
  const getDemoUrl = async (admin: TestUser): Promise<string> =>
    findId ? `${path}?id=${await findId(admin)}` : path;

  test(`${name}-full, ${name}-offline`, async ({ demoPage: page, demoAdmin }) => {
    const disconnect = await prepareDisconnection(page);
    await page.goto(await getDemoUrl(demoAdmin));
    await waitForPageContent(page);
    await captureLoaded(page, `${name}-full`, viewports);

    await disconnect();
    await page.getByRole('status').filter({ hasText: 'Offline' }).waitFor();
    await captureDashboard(page, `${name}-offline`, viewports);
  });

  test(`${name}-long-text`, async ({ demoPage: page, demoAdmin }) => {
    await lengthenResponseTexts(page);
    await page.goto(await getDemoUrl(demoAdmin));
    await waitForPageContent(page);
    await captureLoaded(page, `${name}-long-text`, viewports);
  });

  test(`${name}-empty`, async ({ adminPage: page }) => {
    await page.goto(findId ? `${path}?id=${randomUUID()}` : path);
    await waitForPageContent(page);
    await captureLoaded(page, `${name}-empty`, viewports);
  });

  // The settings come with the session, so that page has no request to wait for.
  if (name === 'settings') {
    continue;
  }
  test(`${name}-loading, ${name}-error`, async ({ demoPage: page, demoAdmin }) => {
    const failRequests = await suspendDataRequests(page);
    await page.goto(await getDemoUrl(demoAdmin));
    await expect(page.getByRole('navigation')).toBeVisible();
    await captureDashboard(page, `${name}-loading`, viewports);
    failRequests();
    await captureError(page, `${name}-error`, viewports);
  });
}

const UNMATCHED_FILTERS = 'search=unmatched&from=2020-01-01&to=2020-01-07';
const FILTERED_PAGE_NAMES = [
  'live-map',
  'alerts',
  'patrols',
  'attendance',
  'issues',
  'reports-efficiency',
  'zones',
  'schedule-week',
  'schedule-recurring',
  'employees',
  'audit-log',
];

for (const { name, path, viewports } of PAGES.filter(page =>
  FILTERED_PAGE_NAMES.includes(page.name),
)) {
  test(`${name}-no-match`, async ({ demoPage: page }) => {
    await page.goto(`${path}${path.includes('?') ? '&' : '?'}${UNMATCHED_FILTERS}`);
    await waitForPageContent(page);
    await captureLoaded(page, `${name}-no-match`, viewports);
  });
}
