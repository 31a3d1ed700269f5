import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  checkIn,
  createSignedInPhone,
  HOUR_MS,
  MINUTE_MS,
  offsetNorth,
  SECOND_MS,
  SITE_CENTER,
  START_TIME_MS,
  type TestPhone,
} from '../../../__tests__/support';
import {
  getButton,
  pressButton,
  queryButton,
  renderApp,
  takeSelfie,
} from '../../../__tests__/support/screens';

let phone: TestPhone;

describe('check-in', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
    await renderApp(phone);
    await pressButton('Check in');
  });

  test('takes three taps from Home', async () => {
    await phone.emitFix(SITE_CENTER);

    await takeSelfie();
    await pressButton('Confirm check-in');

    expect(screen.getByText('On duty')).toBeVisible();
    expect(phone.api.listRecords('/attendance')).toMatchObject([{ type: 'in', ...SITE_CENTER }]);
  });

  test('has the time and position of the shutter, not of the confirmation', async () => {
    await phone.emitFix(SITE_CENTER);
    await takeSelfie();
    await advanceTime(20 * SECOND_MS);
    await phone.emitFix(offsetNorth(30));

    await pressButton('Confirm check-in');

    const [attendance] = phone.api.listRecords('/attendance');
    expect(attendance).toMatchObject(SITE_CENTER);
    expect(Date.parse(attendance.at) - START_TIME_MS).toBeLessThan(SECOND_MS);
  });

  test('lights the screen for the selfie', async () => {
    await phone.emitFix(SITE_CENTER);

    await pressButton('Take selfie');

    expect(screen.getByTestId('screen-flash')).toBeVisible();
  });

  test('is blocked outside the site', async () => {
    await phone.emitFix(offsetNorth(900));

    expect(screen.getByText("You're 300 m outside East Depot")).toBeVisible();
    expect(getButton('Take selfie')).toBeDisabled();
  });

  test('is blocked by a fix worse than 50 m', async () => {
    await phone.emitFix({ ...SITE_CENTER, accuracyM: 51 });

    expect(screen.getByText('Waiting for better GPS')).toBeVisible();
    expect(getButton('Take selfie')).toBeDisabled();
  });

  test('is blocked by a three-hour-old fix until a fresh one arrives', async () => {
    await phone.emitFix({ ...SITE_CENTER, timestampMs: Date.now() - 3 * HOUR_MS });
    expect(getButton('Take selfie')).toBeDisabled();

    await phone.emitFix(SITE_CENTER);
    expect(getButton('Take selfie')).toBeEnabled();
  });

  test('is blocked again 30 seconds after the last fix', async () => {
    await phone.emitFix(SITE_CENTER);

    await advanceTime(30 * SECOND_MS);

    expect(getButton('Take selfie')).toBeDisabled();
  });

  test.each([
    { offsetMinutes: 40, warning: "Your phone's clock is 40 min slow", isDisabled: false },
    { offsetMinutes: -61, warning: "Your phone's clock is 1 h 01 min fast", isDisabled: true },
  ])(
    'shows "$warning" with isDisabled $isDisabled',
    async ({ offsetMinutes, warning, isDisabled }) => {
      await phone.emitFix(SITE_CENTER);
      phone.api.clockOffsetMs = offsetMinutes * MINUTE_MS;

      await phone.refreshData();

      expect(screen.getByText(warning)).toBeVisible();
      expect(
        screen.getByRole('button', { name: 'Take selfie', disabled: isDisabled }),
      ).toBeVisible();
    },
  );

  test.each(['location', 'camera'] as const)(
    'links to settings while %s is blocked',
    async name => {
      await phone.setPermission(name, 'blocked');

      await pressButton('Open settings');

      expect(queryButton('Take selfie')).toBeNull();
      expect(phone.adapters.permissions.appSettingsOpenCount).toBe(1);
    },
  );

  test('with full storage shows an error and no confirmation', async () => {
    await phone.emitFix(SITE_CENTER);
    await takeSelfie();
    phone.adapters.keyValueStorage.isFull = true;

    await pressButton('Confirm check-in');

    expect(screen.getByText(/storage is full/)).toBeVisible();
    expect(screen.queryByText('Checked in')).toBeNull();
  });

  test('can be repeated with the same selfie after a storage failure', async () => {
    await phone.emitFix(SITE_CENTER);
    await takeSelfie();
    phone.adapters.keyValueStorage.isFull = true;
    await pressButton('Confirm check-in');

    phone.adapters.keyValueStorage.isFull = false;
    await pressButton('Confirm check-in');
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
    expect(phone.api.uploads).toMatchObject([{ path: '/media' }, { path: '/attendance' }]);
  });

  test.each(['Retake', 'Close'])('deletes the selfie on %s', async buttonName => {
    await phone.emitFix(SITE_CENTER);
    await takeSelfie();

    await pressButton(buttonName);

    expect(phone.adapters.imageFiles.files.size).toBe(0);
  });

  test('needs a new selfie after two minutes without confirmation', async () => {
    await phone.emitFix(SITE_CENTER);
    await takeSelfie();

    await advanceTime(2 * MINUTE_MS);

    expect(queryButton('Confirm check-in')).toBeNull();
  });
});

test('a check-out is allowed outside the site', async () => {
  phone = await createSignedInPhone();
  await checkIn(phone);
  await renderApp(phone);
  await pressButton('Check out');
  await phone.emitFix(offsetNorth(900));

  await takeSelfie();
  await pressButton('Confirm check-out');

  expect(screen.getByText('Off duty')).toBeVisible();
  expect(phone.api.listRecords('/attendance')).toMatchObject([{ type: 'in' }, { type: 'out' }]);
});

describe('after the automatic end of a shift', () => {
  async function renderHomeAfterShiftEnd(elapsedMs: number) {
    phone = await createSignedInPhone();
    await checkIn(phone);
    jest.setSystemTime(Date.now() + 16 * HOUR_MS + elapsedMs);
    await phone.restart();
    await renderApp(phone);
  }

  test('Home offers a late check-out', async () => {
    await renderHomeAfterShiftEnd(HOUR_MS);
    await pressButton(/ended automatically/);
    await phone.emitFix(SITE_CENTER);

    await takeSelfie();
    await pressButton('Confirm check-out');

    expect(phone.api.listRecords('/attendance')).toMatchObject([{ type: 'in' }, { type: 'out' }]);
  });

  test('the offer ends after six hours', async () => {
    await renderHomeAfterShiftEnd(6 * HOUR_MS + MINUTE_MS);

    expect(queryButton(/ended automatically/)).toBeNull();
  });
});
