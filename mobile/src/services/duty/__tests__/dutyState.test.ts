import {
  advanceTime,
  buildErrorResponse,
  checkIn,
  checkOut,
  createOfflinePhone,
  createSignedInPhone,
  endPatrol,
  formatInstant,
  HOUR_MS,
  listItemStatuses,
  runAction,
  SITE,
  startPatrol,
  visitCheckpoint,
  type TestPhone,
} from '../../../__tests__/support';

function summarizeDuty({ session }: TestPhone) {
  const { shift, patrol, assignments } = session.duty.state;
  return {
    isOnDuty: shift !== null,
    visitCount: patrol?.validVisits.length ?? null,
    assignmentStatus: assignments[0].status,
  };
}

function failSnapshotRequests({ api }: TestPhone) {
  api.onRequest = ({ path }) =>
    path === '/sync/snapshot' ? buildErrorResponse(503, 'service_unavailable') : undefined;
}

async function recordPatrolWithOneVisit(phone: TestPhone) {
  await checkIn(phone);
  await startPatrol(phone);
  await visitCheckpoint(phone);
}

const PATROL_WITH_ONE_VISIT = { isOnDuty: true, visitCount: 1, assignmentStatus: 'inProgress' };

test('an offline patrol is restored after a restart', async () => {
  const phone = await createOfflinePhone();
  await recordPatrolWithOneVisit(phone);

  await phone.restart();

  expect(summarizeDuty(phone)).toEqual(PATROL_WITH_ONE_VISIT);
});

test('the state never changes while the outbox is uploaded', async () => {
  const phone = await createOfflinePhone();
  await recordPatrolWithOneVisit(phone);
  const observedStates = new Set<string>();
  phone.session.duty.store.subscribe(() =>
    observedStates.add(JSON.stringify(summarizeDuty(phone))),
  );

  await phone.setOnline(true);

  expect(phone.session.outbox.items).toEqual([]);
  expect([...observedStates]).toEqual([JSON.stringify(PATROL_WITH_ONE_VISIT)]);
});

test('a restart between the acknowledgement and the next snapshot reverses nothing', async () => {
  const phone = await createSignedInPhone();
  failSnapshotRequests(phone);
  await recordPatrolWithOneVisit(phone);

  await phone.restart();

  expect(listItemStatuses(phone)).toEqual(['acknowledged', 'acknowledged', 'acknowledged']);
  expect(summarizeDuty(phone)).toEqual(PATROL_WITH_ONE_VISIT);
});

test('a snapshot that was built before the acknowledgement reverses nothing', async () => {
  const phone = await createSignedInPhone();
  let deliverStaleSnapshot = () => {};
  phone.api.onRequest = request => {
    const staleResponse = phone.api.buildDefaultResponse(request);
    return new Promise(resolve => (deliverStaleSnapshot = () => resolve(staleResponse)));
  };
  await runAction(() => void phone.session.refreshData());
  failSnapshotRequests(phone);
  await checkIn(phone);

  await runAction(() => deliverStaleSnapshot());

  expect(summarizeDuty(phone).isOnDuty).toBe(true);
});

test('an acknowledged item is kept while the snapshot cannot be stored', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  phone.adapters.keyValueStorage.isFull = true;
  await phone.setOnline(true);
  await phone.setOnline(false);

  await phone.restart();

  expect(summarizeDuty(phone).isOnDuty).toBe(true);
});

test('a visit that is both in the snapshot and in the outbox counts once', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = request => {
    const response = phone.api.buildDefaultResponse(request);
    return request.path === '/checkpoint-visits' ? { status: 504 } : response;
  };
  await recordPatrolWithOneVisit(phone);

  await phone.refreshData();

  expect(listItemStatuses(phone)).toEqual(['pending']);
  expect(summarizeDuty(phone)).toEqual(PATROL_WITH_ONE_VISIT);
});

test('a rejected visit does not count', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/checkpoint-visits' ? buildErrorResponse(404, 'not_found') : undefined;

  await recordPatrolWithOneVisit(phone);

  expect(summarizeDuty(phone).visitCount).toBe(0);
});

async function createPhoneWithConflictingCheckIn() {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  phone.api.onRequest = ({ path }) =>
    path === '/attendance' ? buildErrorResponse(409, 'already_checked_in') : undefined;
  phone.api.snapshot.openShift = {
    id: 'shift-from-other-phone',
    siteId: SITE.id,
    siteName: SITE.name,
    checkInAt: formatInstant(-HOUR_MS),
    autoEndAt: formatInstant(HOUR_MS),
  };
  await phone.setOnline(true);
  return phone;
}

test("the server's open shift outranks a rejected check-in", async () => {
  const phone = await createPhoneWithConflictingCheckIn();

  expect(phone.session.duty.getDependencyIds()).toEqual(['shift-from-other-phone']);
});

test('a conflicting check-in does not resume the shift after the check-out', async () => {
  const phone = await createPhoneWithConflictingCheckIn();
  phone.api.onRequest = () => undefined;

  await checkOut(phone);

  expect(listItemStatuses(phone)).toEqual(['rejected']);
  expect(summarizeDuty(phone).isOnDuty).toBe(false);
});

test('an offline patrol end and check-out complete the assignment and the shift', async () => {
  const phone = await createOfflinePhone();
  await recordPatrolWithOneVisit(phone);

  await endPatrol(phone);
  await checkOut(phone);

  expect(phone.session.duty.state).toMatchObject({
    shift: null,
    patrol: null,
    assignments: [{ status: 'done', visitedCount: 1 }],
  });
});

test('an assignment that is started after its window stays missed', async () => {
  const phone = await createOfflinePhone();
  await advanceTime(HOUR_MS);

  await recordPatrolWithOneVisit(phone);

  expect(summarizeDuty(phone)).toEqual({ ...PATROL_WITH_ONE_VISIT, assignmentStatus: 'missed' });
});
