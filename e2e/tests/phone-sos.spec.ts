import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';
import type { OutboxItem } from '@beatline/mobile/src/services/outbox/items';

import { addMinutesToNow, expect, openLiveMap, POSITIONS, test, type Phone } from '../support';

const QUEUED_ITEM_COUNT = 200;

function buildQueuedIncident(index: number): OutboxItem {
  const id = randomUUID();
  const createdAt = addMinutesToNow(index - QUEUED_ITEM_COUNT).toISOString();
  return {
    id,
    createdAt,
    kind: 'incident',
    payload: {
      id,
      createdAt,
      title: `Report ${index}`,
      description: '',
      category: 'other',
      severity: 'low',
      ...POSITIONS.gate,
    },
    sequence: index + 1,
    status: 'pending',
    attempts: 0,
    rejectionCode: null,
    photos: [],
    dependencyIds: [],
  };
}

/** Writes `items` to the stand-in storage, and restarts the app so that it loads them. */
async function seedOutbox(phone: Phone, userId: string, items: OutboxItem[]): Promise<void> {
  const entries = items.map(item => [`users/${userId}/outbox/${item.id}`, JSON.stringify(item)]);
  await phone.page.evaluate(async storageEntries => {
    const request = indexedDB.open('beatline-storage');
    await new Promise(resolve => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    storageEntries.forEach(([key, value]) => transaction.objectStore('values').put(value, key));
    await new Promise(resolve => transaction.addEventListener('complete', resolve));
  }, entries);
  await phone.restartApp();
}

test('an SOS behind 200 queued items arrives first, and the phone shows its acknowledgement', async ({
  adminPage,
  company,
  phone,
}) => {
  const { client } = company.admin;
  await phone.signIn(company.staff);
  await phone.panel.setAirplaneMode(true);
  await seedOutbox(
    phone,
    company.staff.id,
    Array.from({ length: QUEUED_ITEM_COUNT }, (_, index) => buildQueuedIncident(index)),
  );
  await expect(phone.getText('200 items waiting to sync')).toBeVisible();
  await openLiveMap(adminPage);

  await phone.getButton('SOS').hover();
  await phone.page.mouse.down();
  await expect(phone.getText('SOS not sent yet')).toBeVisible();
  await phone.page.mouse.up();
  await phone.panel.setAirplaneMode(false);

  await expect(phone.getText('SOS delivered')).toBeVisible();
  await adminPage
    .getByRole('alert', { name: 'SOS' })
    .getByRole('button', { name: 'Acknowledge' })
    .click();
  await expect(phone.getText('SOS acknowledged')).toBeVisible();
  const listIncidents = async (severity: api.IncidentSeverity) =>
    (await api.listIncidents({ client, query: { severity, limit: 200 } })).data.items;
  await expect.poll(() => listIncidents('low')).not.toHaveLength(0);
  const [sos] = await listIncidents('critical');
  const queuedReceiveTimes = (await listIncidents('low')).map(incident =>
    Date.parse(incident.syncedAt),
  );
  expect(Date.parse(sos.syncedAt)).toBeLessThan(Math.min(...queuedReceiveTimes));
});
