import {
  advanceTime,
  buildAssignment,
  buildIssue,
  checkIn,
  checkOut,
  createSignedInPhone,
  HOUR_MS,
  MINUTE_MS,
  START_TIME_MS,
  TestPhone,
} from '../../../__tests__/support';

function getNotifications({ adapters }: TestPhone) {
  return adapters.notifications.getState();
}

async function addAssignments(phone: TestPhone, startOffsetsMs: number[]) {
  phone.api.snapshot.assignments.push(
    ...startOffsetsMs.map(offsetMs => buildAssignment(`assignment-at-${offsetMs}`, offsetMs)),
  );
  await phone.refreshData();
}

test("each assignment's window is announced when it opens", async () => {
  const phone = await createSignedInPhone();

  await addAssignments(phone, [2 * HOUR_MS]);

  expect(getNotifications(phone).scheduled.at(-1)).toMatchObject({
    title: 'Round due: North fence',
    body: 'Start by 22:00 · 3 checkpoints',
    timestampMs: START_TIME_MS + 2 * HOUR_MS,
  });
});

test('the first snapshot and a restart announce nothing', async () => {
  const phone = await createSignedInPhone();

  await phone.restart();

  expect(getNotifications(phone).shown).toEqual([]);
});

test('a new assignment is announced', async () => {
  const phone = await createSignedInPhone();

  await addAssignments(phone, [2 * HOUR_MS]);

  expect(getNotifications(phone).shown).toMatchObject([
    { title: 'New round assigned', body: 'North fence · 21:00' },
  ]);
});

test('several new assignments share one notification', async () => {
  const phone = await createSignedInPhone();

  await addAssignments(phone, [2 * HOUR_MS, 3 * HOUR_MS]);

  expect(getNotifications(phone).shown).toMatchObject([{ title: '2 new rounds assigned' }]);
});

test('an assignment that only enters the 14-day horizon is not announced', async () => {
  const phone = await createSignedInPhone();

  await addAssignments(phone, [14 * 24 * HOUR_MS]);

  expect(getNotifications(phone).shown).toEqual([]);
});

test('a newly assigned issue is announced', async () => {
  const phone = await createSignedInPhone();
  phone.api.snapshot.assignedIssues = [buildIssue({ title: 'Floodlight out' })];

  await phone.refreshData();

  expect(getNotifications(phone).shown).toMatchObject([
    { title: 'Issue assigned to you', body: 'Floodlight out' },
  ]);
});

test('a push message is shown as a notification', async () => {
  const phone = await createSignedInPhone();

  phone.adapters.pushGateway.emitZoneAlert('zoneExit', 'East Depot');

  expect(getNotifications(phone).shown).toMatchObject([{ body: 'You left East Depot' }]);
});

test('a check-in schedules a warning 30 minutes before the maximum shift length', async () => {
  const phone = await createSignedInPhone();

  await checkIn(phone);

  expect(getNotifications(phone).scheduled[0]).toMatchObject({
    title: 'Your shift ends in 30 minutes',
    timestampMs: Date.now() + 16 * HOUR_MS - 30 * MINUTE_MS,
  });
});

test("a check-out cancels the shift's notifications", async () => {
  const phone = new TestPhone();
  phone.api.snapshot.assignments = [];
  await phone.signIn();
  await checkIn(phone);

  await checkOut(phone);

  expect(getNotifications(phone)).toMatchObject({ scheduled: [], shown: [] });
});

test('the automatic end of a shift is announced', async () => {
  const phone = new TestPhone();
  phone.api.snapshot.settings.maxShiftHours = 1;
  await phone.signIn();
  await checkIn(phone);

  await advanceTime(HOUR_MS);

  expect(getNotifications(phone).shown).toMatchObject([
    { title: 'Your shift ended without a check-out' },
  ]);
});
