import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';

import { createZone, expect, POSITIONS, test, type TestUser } from '../support';

async function waitForIncident({ client }: TestUser): Promise<api.IncidentResponse> {
  const listIncidents = async () => (await api.listIncidents({ client })).data.items;
  await expect.poll(listIncidents).toHaveLength(1);
  return (await listIncidents())[0];
}

test('acceptance check 8: an incident submitted offline arrives with its 2 photos and its original time', async ({
  company,
  phone,
}) => {
  await phone.signIn(company.staff);
  await phone.panel.setAirplaneMode(true);
  const startedAtMs = Date.now();

  await phone.reportIncident({ title: 'Cut in the fence', photoCount: 2 });
  await expect(phone.getText('1 item waiting')).toBeVisible();
  const reconnectedAtMs = Date.now();
  await phone.panel.setAirplaneMode(false);

  const incident = await waitForIncident(company.admin);
  expect(Date.parse(incident.createdAt)).toBeGreaterThan(startedAtMs);
  expect(Date.parse(incident.createdAt)).toBeLessThan(reconnectedAtMs);
  expect(Date.parse(incident.syncedAt)).toBeGreaterThan(reconnectedAtMs);
  expect(incident.photoUrls).toHaveLength(2);
  for (const url of incident.photoUrls) {
    const headers = { Authorization: `Bearer ${company.admin.token}` };
    const response = await phone.page.request.get(url, { headers });
    expect(response.headers()['content-type']).toBe('image/jpeg');
  }
});

test('a draft keeps its text and photo across a restart', async ({ company, phone }) => {
  await phone.signIn(company.staff);
  await phone.getButton('Report incident').click();
  await phone.screen.getByRole('radio', { name: 'Safety' }).click();
  await phone.screen.getByLabel('Title').fill('Oil on the quay');
  await phone.getButton('Library').click();
  await expect(phone.getButton('View Photo 1').locator('img')).toBeAttached();

  await phone.restartApp();
  await phone.getButton(/Finish your report/).click();
  await phone.getButton('Submit report').click();

  expect(await waitForIncident(company.admin)).toMatchObject({
    category: 'safety',
    title: 'Oil on the quay',
    photoUrls: [expect.any(String)],
  });
});

test('a report without a fix takes the position chosen on the map', async ({ company, phone }) => {
  const zone = await createZone(company.admin);
  await phone.panel.setSwitch('GPS signal', false);
  await phone.signIn(company.staff);
  await phone.getButton('Report incident').click();
  await phone.screen.getByRole('radio', { name: 'Equipment' }).click();
  await phone.screen.getByLabel('Title').fill('Pump is leaking');

  await phone.getButton('Set on map').click();
  await phone.screen.getByLabel('Incident location map').click();
  await phone.getButton('Use this location').click();
  await phone.getButton('Submit report').click();

  expect(await waitForIncident(company.admin)).toMatchObject({ siteId: zone.id });
});

test('an issue resolved offline reaches the server with its comment', async ({
  company,
  phone,
}) => {
  const { client } = company.admin;
  const body: api.IssueCreate = {
    id: randomUUID(),
    category: 'equipment',
    severity: 'medium',
    title: 'Floodlight out',
    description: '',
    assigneeId: company.staff.id,
    ...POSITIONS.gate,
  };
  await api.createIssue({ client, body });
  await phone.signIn(company.staff);
  await phone.panel.setAirplaneMode(true);

  await phone.getButton(/Floodlight out/).click();
  await phone.getButton('Mark resolved').click();
  await phone.screen.getByLabel('Comment (optional)').fill('Replaced the lamp.');
  await phone.getButton('Resolve issue').click();
  await expect(phone.getText(/^Resolved$/)).toBeVisible();
  await phone.panel.setAirplaneMode(false);

  await expect
    .poll(async () => (await api.getIssue({ client, path: { id: body.id } })).data)
    .toMatchObject({ status: 'resolved', comments: [{ text: 'Replaced the lamp.' }] });
});
