import * as api from '@beatline/api-client';
import { getSetting } from '@beatline/dev/environment';
import { expect } from 'vitest';

import type { TestUser } from '../support/company';
import { createAssignment, createSite } from '../support/site';
import { addMinutesToNow } from '../support/time';
import { companyTest as test } from './fixtures';
import { createSignedInPhone } from './HeadlessPhone';
import { simulateShift } from './simulateShift';

async function loadTrack({ client, id: userId }: TestUser) {
  const { data: points } = await api.listLocationPoints({ client, query: { userId } });
  const { data: patrols } = await api.listPatrols({ client });
  return {
    points: points.items.map(({ at, lat, lng, accuracyM, speed, battery, patrolId }) => ({
      fix: { at, lat, lng, accuracyM, speed, battery },
      isInPatrol: patrolId === patrols.items[0].id,
    })),
    distanceM: patrols.items[0].distanceM,
  };
}

test('one walk gives the same location points and distance offline and online', async ({
  faultProxy,
  company: { admin, staff: onlineUser, secondStaff: offlineUser },
}) => {
  const site = await createSite(admin, { hasSelfieCheckpoint: false });
  await createAssignment(admin, { routeId: site.route.id, userId: onlineUser.id });
  await createAssignment(admin, { routeId: site.route.id, userId: offlineUser.id });
  const onlinePhone = await createSignedInPhone(getSetting('E2E_API_URL'), onlineUser);
  const offlinePhone = await createSignedInPhone(faultProxy.url, offlineUser);
  const startsAt = addMinutesToNow(-10);
  const plan = { site, startsAt, patrolCount: 1, minutesPerCheckpoint: 1, restMinutes: 2 };

  await simulateShift({ ...plan, phone: onlinePhone, isOnline: true });
  faultProxy.setFaults({ mode: 'disconnection' });
  await simulateShift({ ...plan, phone: offlinePhone, isOnline: false });
  faultProxy.setFaults({});
  await offlinePhone.restartApp();
  await offlinePhone.session.sync.syncNow();

  const onlineTrack = await loadTrack(onlineUser);
  expect(onlineTrack.points.length).toBeGreaterThan(20);
  expect(onlineTrack.distanceM).toBeGreaterThan(300);
  expect(await loadTrack(offlineUser)).toEqual(onlineTrack);
});
