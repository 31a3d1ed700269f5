import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildPatrol,
  checkIn,
  createOfflinePhone,
  createPhoneWithRecords,
  createSignedInPhone,
  endPatrol,
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  offsetNorth,
  runAction,
  SECOND_MS,
  startPatrol,
  type TestPhone,
} from '../../../__tests__/support';
import { getButton, pressButton, renderApp } from '../../../__tests__/support/screens';

/** The patrol runs from 18:00 to 18:30, with evenly spaced points. */
function createPhoneWithPatrol(pointCount = 7) {
  const patrol = { ...buildPatrol('patrol-1', -HOUR_MS), endReason: 'Access blocked' };
  const points = Array.from({ length: pointCount }, (_, index) => ({
    ...offsetNorth(index),
    accuracyM: 8,
    at: formatInstant(-HOUR_MS + (index * 30 * MINUTE_MS) / (pointCount - 1)),
  }));
  return createPhoneWithRecords({
    '/patrols': [patrol],
    '/patrols/patrol-1': patrol,
    '/location-points': points,
  });
}

async function openPatrol(phone: TestPhone, rowName = /North fence/) {
  await renderApp(phone);
  await pressButton('History');
  await pressButton(rowName);
  return phone;
}

function getSlider() {
  return screen.getByRole('slider', { name: 'Replay time' });
}

function countDrawnPositions({ adapters }: TestPhone) {
  const positions = adapters.map.lastProps?.shapes.flatMap(shape =>
    shape.type === 'polyline' && shape.id.startsWith('trail') ? shape.positions : [],
  );
  return new Set(positions?.map(position => position.lat)).size;
}

test('a path of more than one page is drawn in full', async () => {
  const phone = await openPatrol(await createPhoneWithPatrol(5050));

  expect(countDrawnPositions(phone)).toBe(5050);
});

test('location points are left out of the persisted cache', async () => {
  const phone = await openPatrol(await createPhoneWithPatrol());

  await advanceTime(5 * SECOND_MS);

  const cache = await phone.session.account.storage.readValue('cache/queries');
  expect(cache).toContain('getPatrol');
  expect(cache).not.toContain('patrolFixes');
});

test('unvisited checkpoints are shown as missed', async () => {
  await openPatrol(await createPhoneWithPatrol());

  expect(screen.getAllByText('Missed')).toHaveLength(3);
});

test('the end reason is shown', async () => {
  await openPatrol(await createPhoneWithPatrol());

  expect(screen.getByText('Access blocked')).toBeVisible();
});

test('Play runs from the start at the selected speed', async () => {
  const phone = await openPatrol(await createPhoneWithPatrol());
  await pressButton('Speed 30×');

  await pressButton('Play');
  await advanceTime(5 * SECOND_MS);

  expect(getSlider()).toHaveAccessibilityValue({ text: '18:05:00' });
  expect(countDrawnPositions(phone)).toBe(2);
});

test('playback stops at the end', async () => {
  await openPatrol(await createPhoneWithPatrol());

  await pressButton('Play');
  await advanceTime(61 * SECOND_MS);

  expect(getSlider()).toHaveAccessibilityValue({ text: '18:30:00' });
  expect(getButton('Play')).toBeVisible();
});

test("a screen reader's decrement moves to the previous point", async () => {
  await openPatrol(await createPhoneWithPatrol());

  await runAction(() =>
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );

  expect(getSlider()).toHaveAccessibilityValue({ text: '18:25:00' });
});

test('an earlier patrol of an offline shift is replayed from the outbox', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await startPatrol(phone);
  await advanceTime(MINUTE_MS);
  await phone.emitFix(offsetNorth(50));
  await endPatrol(phone);
  await startPatrol(phone);
  await advanceTime(MINUTE_MS);
  await phone.emitFix(offsetNorth(150));

  await openPatrol(phone, /19:00–19:01/);

  expect(countDrawnPositions(phone)).toBe(2);
});

test('offline, an uploaded patrol shows its figures and offers to retry the path', async () => {
  const phone = await createPhoneWithPatrol();
  await renderApp(phone);
  await phone.setOnline(false);

  await pressButton('History');
  await pressButton(/North fence/);

  expect(screen.getByText('1.2 km')).toBeVisible();
  expect(getButton('Retry')).toBeVisible();
});

test("a patrol's checkpoints are available offline after its upload", async () => {
  const phone = await createSignedInPhone();
  await checkIn(phone);
  await startPatrol(phone);
  const [{ id }] = phone.api.listRecords('/patrols');
  phone.api.onRequest = ({ path }) =>
    path === `/patrols/${id}` ? { status: 200, data: buildPatrol(id, 0) } : undefined;
  await endPatrol(phone);
  await phone.setOnline(false);
  await renderApp(phone);

  await pressButton(/Done/);

  expect(screen.getByText('Main gate')).toBeVisible();
});
