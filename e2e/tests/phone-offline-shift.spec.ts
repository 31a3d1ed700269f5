import assert from 'node:assert';

import * as api from '@beatline/api-client';

import {
  createAssignment,
  expect,
  POSITIONS,
  test,
  type Phone,
  type TestSite,
  type TestUser,
} from '../support';

/** Starts and ends on Home, and restarts the app at the start and in the middle of the patrol. */
async function workShift(phone: Phone, { route, checkpoints }: TestSite): Promise<void> {
  await phone.panel.setPosition(POSITIONS.gate);
  await phone.restartApp();
  await phone.checkIn();
  await phone.startPatrol(route.name);
  await phone.scanCheckpoint(checkpoints[0]);
  await phone.reportIncident({ title: 'Cut in the fence', photoCount: 2 });
  await phone.restartApp();
  await phone.getButton('Open patrol').click();
  await phone.scanCheckpoint(checkpoints[3]);
  await phone.endPatrol('Quay closed');
  await phone.checkOut();
}

async function loadLatestShift({ client }: TestUser) {
  const { data: attendance } = await api.listAttendance({ client, query: { limit: 2 } });
  const { data: patrols } = await api.listPatrols({ client, query: { limit: 1 } });
  const { data: patrol } = await api.getPatrol({ client, path: { id: patrols.items[0].id } });
  assert(patrol.assignmentId, `Patrol ${patrol.id} has no assignmentId`);
  const { data: assignment } = await api.getAssignment({
    client,
    path: { id: patrol.assignmentId },
  });
  const { data: incidents } = await api.listIncidents({ client, query: { patrolId: patrol.id } });
  return {
    attendance: attendance.items,
    patrol,
    incidents: incidents.items.map(({ photoUrls, ...incident }) => ({
      ...incident,
      at: incident.createdAt,
      photoCount: photoUrls.length,
    })),
    assignmentStatus: assignment.status,
  };
}

async function waitForAttendanceCount({ client }: TestUser, expectedCount: number): Promise<void> {
  await expect
    .poll(async () => (await api.listAttendance({ client })).data.items)
    .toHaveLength(expectedCount);
}

/**
 * Reduces ids, times and photo URLs to their presence. Also the distance, because the stand-in
 * position jumps, and the speed filter then depends on the test's timing.
 * headless/offlineShift.test.ts compares location points and distance on a simulated clock.
 */
function maskRunSpecificValues(records: object): unknown {
  const runSpecificKey = /^(id|at|shiftId|patrolId|assignmentId|distanceM)$|(At|Url)$/;
  return JSON.parse(
    JSON.stringify(records, (key, value) => (runSpecificKey.test(key) ? value !== null : value)),
  );
}

test('a shift worked offline from a cold start gives the same records as online, with its own times', async ({
  assignment,
  company,
  phone,
  site,
}) => {
  test.slow();
  await phone.signIn(company.staff);
  await workShift(phone, site);
  await waitForAttendanceCount(company.staff, 2);
  const onlineShift = await loadLatestShift(company.staff);
  await createAssignment(company.admin, { routeId: assignment.routeId, userId: company.staff.id });
  await phone.restartApp();
  await expect(phone.getText('1 of 2 done')).toBeVisible();

  await phone.panel.setAirplaneMode(true);
  await workShift(phone, site);
  await expect(phone.getText('7 items waiting to sync')).toBeVisible();
  const reconnectedAtMs = Date.now();
  await phone.panel.setAirplaneMode(false);

  await waitForAttendanceCount(company.staff, 4);
  const offlineShift = await loadLatestShift(company.staff);
  expect(offlineShift).toMatchObject({
    patrol: { status: 'completed', visitedCount: 2 },
    incidents: [{ photoCount: 2 }],
  });
  expect(maskRunSpecificValues(offlineShift)).toEqual(maskRunSpecificValues(onlineShift));
  const { attendance, patrol, incidents } = offlineShift;
  for (const { at, syncedAt } of [...attendance, ...patrol.visits, ...incidents]) {
    expect(Date.parse(at)).toBeLessThan(reconnectedAtMs);
    expect(Date.parse(syncedAt)).toBeGreaterThan(reconnectedAtMs);
  }
});
