import { setTimeout as sleep } from 'node:timers/promises';

import * as api from '@beatline/api-client';
import { startFaultProxy, type FaultProxy, type Faults } from '@beatline/dev/fault-proxy';
import getPort from 'get-port';
import { expect } from 'vitest';

import type { TestUser } from '../support/company';
import { companyTest } from './fixtures';
import { createSignedInPhone, type HeadlessPhone } from './HeadlessPhone';
import { KillableApi } from './KillableApi';

const ROUND_COUNT = 20;
const CAPTURES_PER_ROUND = 50;
const KILL_ROUND_INDEX = 7;
const FAULT_DURATION_MS = 60;
const FAULT_CYCLE: Partial<Faults>[] = [
  { mode: 'droppedResponse' },
  { mode: 'outage' },
  { delayMs: 100 },
  { mode: 'captivePortal' },
  { mode: 'disconnection' },
];

const test = companyTest.extend<{
  killableApiProxy: FaultProxy;
  killableApi: KillableApi;
}>({
  killableApi: async ({}, use) => {
    const killableApi = new KillableApi(await getPort({ host: '127.0.0.1' }));
    await killableApi.startProcess();
    await use(killableApi);
    await killableApi.killProcess();
  },
  killableApiProxy: async ({ killableApi }, use) => {
    const proxy = await startFaultProxy({ targetUrl: killableApi.url });
    await use(proxy);
    await proxy.close();
  },
});

/** Resolves during the sync, as soon as at most `pendingCount` items are left. */
function syncUntilPendingCount({ session }: HeadlessPhone, pendingCount: number): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = session.outbox.store.subscribe(({ items }) => {
      if (items.filter(item => item.status === 'pending').length <= pendingCount) {
        unsubscribe();
        resolve();
      }
    });
    void session.sync.syncNow();
  });
}

async function listAllIncidents({ client }: TestUser): Promise<api.IncidentResponse[]> {
  const incidents = [];
  let cursor: string | null = null;
  do {
    const { data } = await api.listIncidents({ client, query: { limit: 200, cursor } });
    incidents.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor !== null);
  return incidents;
}

test('1,000 captures each arrive once, with their photos, through faults, restarts and a killed API', async ({
  company,
  killableApiProxy,
  killableApi,
}) => {
  const phone = await createSignedInPhone(killableApiProxy.url, company.staff);
  const reports = Array.from({ length: ROUND_COUNT * CAPTURES_PER_ROUND }, (_, index) => ({
    title: `Report ${String(index).padStart(4, '0')}`,
    photoCount: index % 25 === 0 ? 2 : 0,
  }));

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const startIndex = roundIndex * CAPTURES_PER_ROUND;
    for (const report of reports.slice(startIndex, startIndex + CAPTURES_PER_ROUND)) {
      await phone.reportIncident(report.title, report.photoCount);
    }
    // The next item has photos in odd rounds, so faults hit both kinds of request.
    await syncUntilPendingCount(phone, 24 + (roundIndex % 2));
    killableApiProxy.setFaults(FAULT_CYCLE[roundIndex % FAULT_CYCLE.length]);
    await sleep(FAULT_DURATION_MS);
    killableApiProxy.setFaults({});
    await phone.restartApp();
    if (roundIndex === KILL_ROUND_INDEX) {
      await sleep(FAULT_DURATION_MS);
      await killableApi.killProcess();
      await killableApi.startProcess();
    }
  }
  await syncUntilPendingCount(phone, 0);

  const incidents = await listAllIncidents(company.staff);
  const storedReports = incidents.map(({ title, photoUrls }) => ({
    title,
    photoCount: photoUrls.length,
  }));
  expect(storedReports.sort((first, second) => first.title.localeCompare(second.title))).toEqual(
    reports,
  );
  for (const url of incidents.flatMap(incident => incident.photoUrls)) {
    const response = await company.staff.client.get({ url, throwOnError: true });
    expect(response.headers['content-type']).toBe('image/jpeg');
  }
});
