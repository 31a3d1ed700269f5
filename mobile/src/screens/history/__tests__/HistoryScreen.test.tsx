import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildPatrol,
  buildShift,
  checkIn,
  createOfflinePhone,
  createPhoneWithRecords,
  createSignedInPhone,
  endPatrol,
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  runAction,
  SECOND_MS,
  startPatrol,
  visitCheckpoint,
  type TestPhone,
} from '../../../__tests__/support';
import {
  getButton,
  pressButton,
  queryButton,
  renderApp,
  selectRadio,
} from '../../../__tests__/support/screens';

const RECORDS = {
  '/shifts': [buildShift('shift-1', -22 * HOUR_MS)],
  '/patrols': [buildPatrol('patrol-1', -21 * HOUR_MS)],
  '/me/week-summary': {
    endsAt: formatInstant(MINUTE_MS),
    durationMinutes: 1650,
    patrolCount: 9,
    coveragePercent: 99.6,
  },
};

async function openHistory(phone: TestPhone) {
  await renderApp(phone);
  await pressButton('History');
  return phone;
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

test('records of all kinds are grouped by day, newest first', async () => {
  await openHistory(await createPhoneWithRecords(RECORDS));

  expect(listTexts(/^(Today|Yesterday|Checked (in|out)|North fence)$/)).toEqual([
    'Today',
    'Checked out',
    'Yesterday',
    'North fence',
    'Checked in',
  ]);
});

test('a filter shows one kind of record', async () => {
  await openHistory(await createPhoneWithRecords(RECORDS));

  await selectRadio('Patrols');

  expect(getButton(/North fence/)).toBeVisible();
  expect(queryButton(/Checked in/)).toBeNull();
});

test("the card shows the week's figures", async () => {
  await openHistory(await createPhoneWithRecords(RECORDS));

  expect(listTexts(/^[\d.]+( h|%)?$/)).toEqual(['27.5 h', '9', '99%']);
});

test("an offline phone does not show last week's figures as this week's", async () => {
  const phone = await openHistory(await createPhoneWithRecords(RECORDS));
  await phone.setOnline(false);

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByText('27.5 h')).toBeNull();
});

test('a history that was never opened is available after an offline restart', async () => {
  const phone = await createPhoneWithRecords(RECORDS);
  await renderApp(phone);
  await advanceTime(5 * SECOND_MS);
  await phone.setOnline(false);
  screen.unmount();
  await phone.restart();

  await openHistory(phone);

  expect(getButton(/North fence/)).toBeVisible();
});

test('an uploaded record stays listed when the signal drops before its list is downloaded', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  phone.api.onRequest = ({ path }) => (path === '/shifts' ? { status: 504 } : undefined);
  await checkIn(phone);
  await phone.setOnline(false);

  await pressButton('History');

  expect(getButton(/Checked in/)).toBeVisible();
});

test('a list that was requested before an upload does not hide its record', async () => {
  const phone = await createSignedInPhone();
  let deliverStaleList = () => {};
  phone.api.onRequest = request =>
    request.path === '/shifts'
      ? new Promise(resolve => {
          deliverStaleList = () => resolve(phone.api.buildDefaultResponse(request));
        })
      : undefined;
  await renderApp(phone);
  const currentList = { items: [buildShift('shift-1', 0)], nextCursor: null };
  phone.api.onRequest = ({ path }) =>
    path === '/shifts' ? { status: 200, data: currentList } : undefined;
  await checkIn(phone);

  await runAction(() => deliverStaleList());
  await phone.setOnline(false);
  await pressButton('History');

  expect(getButton(/Checked in/)).toBeVisible();
});

test('Show older requests the next page', async () => {
  const patrols = Array.from({ length: 30 }, (_, index) =>
    buildPatrol(`patrol-${index}`, -(index + 1) * HOUR_MS),
  );
  const phone = await openHistory(await createPhoneWithRecords({ '/patrols': patrols }));

  await pressButton('Show older');

  expect(phone.api.listRequests('GET', '/patrols').at(-1)?.query.get('cursor')).toBe('25');
});

test('a patrol walked offline is one waiting row', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await startPatrol(phone);
  await visitCheckpoint(phone);
  await endPatrol(phone);

  await openHistory(phone);

  expect(getButton(/North fence/)).toHaveTextContent(/19:00–19:00 · 1 of 3.*Waiting/);
});

test('a rejected check-in is marked as failed', async () => {
  const phone = await createSignedInPhone();
  phone.api.onRequest = ({ path }) =>
    path === '/attendance' ? buildErrorResponse(422, 'outside_zone') : undefined;
  await checkIn(phone);

  await openHistory(phone);

  expect(getButton(/Checked in/)).toHaveTextContent(/Failed/);
});

test('an attendance row opens its selfie and position', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await openHistory(phone);

  await pressButton(/Checked in/);

  expect(screen.getByLabelText('Your selfie')).toBeVisible();
  expect(screen.getByLabelText('Map of the location')).toBeVisible();
});

test('a history that failed to load can be retried', async () => {
  const phone = await createPhoneWithRecords(RECORDS);
  phone.api.fault = 'disconnection';
  await openHistory(phone);
  phone.api.fault = 'none';

  await pressButton('Retry');

  expect(getButton(/North fence/)).toBeVisible();
});
