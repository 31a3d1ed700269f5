import { expect, type Page, type Request } from '@playwright/test';

const IDLE_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 30_000;

interface NetworkActivity {
  pendingRequests: Set<Request>;
  lastResponseAtMs: number;
}

const activityByPage = new WeakMap<Page, NetworkActivity>();

export function trackRequests(page: Page): void {
  const activity: NetworkActivity = { pendingRequests: new Set(), lastResponseAtMs: 0 };
  function handleRequestEnd(request: Request): void {
    activity.pendingRequests.delete(request);
    activity.lastResponseAtMs = Date.now();
  }
  page.on('request', request => activity.pendingRequests.add(request));
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);
  // The requests of an unloaded document may emit neither event.
  page.on('domcontentloaded', () => activity.pendingRequests.clear());
  activityByPage.set(page, activity);
}

/** Unlike Playwright's `networkidle` load state, this also works after a click. */
export async function waitForNetworkIdle(page: Page): Promise<void> {
  const activity = activityByPage.get(page);
  if (!activity) {
    throw new Error('trackRequests(page) must be called before waitForNetworkIdle(page)');
  }
  const startMs = Date.now();
  const getIdleDurationMs = (): number =>
    activity.pendingRequests.size > 0
      ? 0
      : Date.now() - Math.max(startMs, activity.lastResponseAtMs);
  await expect
    .poll(getIdleDurationMs, { intervals: [100], timeout: IDLE_TIMEOUT_MS })
    .toBeGreaterThan(IDLE_DURATION_MS);
}
