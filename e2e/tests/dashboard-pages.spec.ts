import type { Page } from '@playwright/test';

import {
  addMinutesToNow,
  createAttendance,
  expect,
  findAccessibilityViolations,
  leaveSite,
  sendSos,
  startPatrol,
  test,
  waitForPageContent,
} from '../support';

const PAGE_TIMEOUT_MS = 15_000;

async function listSidebarPaths(page: Page): Promise<string[]> {
  await page.goto('/admin/');
  await waitForPageContent(page);
  const links = page.getByRole('navigation', { name: 'Main' }).getByRole('link');
  await expect(links).not.toHaveCount(0);
  return links.evaluateAll((elements: HTMLAnchorElement[]) =>
    elements.map(element => element.pathname),
  );
}

// The `browserErrors` fixture fails the test on a request to another origin or a CSP violation.
test('every page passes axe in both themes and requests no other origin', async ({
  adminPage,
  company,
  assignment,
}) => {
  await createAttendance(company.staff, 'in', { at: addMinutesToNow(-4), mocked: true });
  const patrol = await startPatrol(company.staff, assignment.id, { at: addMinutesToNow(-3) });
  await leaveSite(company.staff);
  await sendSos(company.staff);
  const paths = [
    ...(await listSidebarPaths(adminPage)),
    '/admin/alerts/',
    '/admin/reports/?tab=incidents',
    `/admin/patrols/detail/?id=${patrol.id}`,
  ];
  test.setTimeout(paths.length * PAGE_TIMEOUT_MS);

  for (const path of paths) {
    await adminPage.goto(path);
    await waitForPageContent(adminPage);

    for (const colorScheme of ['light', 'dark'] as const) {
      await adminPage.emulateMedia({ colorScheme });
      expect
        .soft(await findAccessibilityViolations(adminPage), `${path} (${colorScheme})`)
        .toEqual([]);
    }
  }
});

test('the sidebar prefetches its pages 15 s after the first has loaded', async ({ adminPage }) => {
  await adminPage.clock.install();
  const prefetchResponse = adminPage.waitForResponse('/admin/settings/*.txt*');
  await adminPage.goto('/admin/attendance/');
  await waitForPageContent(adminPage);

  await adminPage.clock.fastForward(15_000);

  expect((await prefetchResponse).status()).toBe(200);
});
