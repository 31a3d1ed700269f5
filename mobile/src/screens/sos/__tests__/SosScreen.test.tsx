import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  buildErrorResponse,
  createSignedInPhone,
  formatInstant,
  listIncidentTitles,
  SECOND_MS,
  SITE_CENTER,
  type TestPhone,
} from '../../../__tests__/support';
import { getButton, pressButton, renderApp } from '../../../__tests__/support/screens';
import { SOS_HOLD_DURATION_MS } from '../../../components/sos/useSosHold';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await renderApp(phone);
});

async function holdSosButton(durationMs = SOS_HOLD_DURATION_MS) {
  const button = getButton('SOS');
  fireEvent(button, 'pressIn');
  await advanceTime(durationMs);
  fireEvent(button, 'pressOut');
}

test('a short press sends nothing and explains the hold', async () => {
  await holdSosButton(SOS_HOLD_DURATION_MS - 1);
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Hold SOS for 2 seconds to send')).toBeOnTheScreen();
  expect(listIncidentTitles(phone)).toEqual([]);
});

test('an SOS off duty carries a fix that arrives during the hold', async () => {
  fireEvent(getButton('SOS'), 'pressIn');
  await phone.emitFix(SITE_CENTER);

  await advanceTime(SOS_HOLD_DURATION_MS);

  expect(phone.api.listRecords('/incidents')).toMatchObject([{ isSos: true, ...SITE_CENTER }]);
});

test('an SOS raised offline is shown as not sent', async () => {
  await phone.setOnline(false);

  await holdSosButton();

  expect(screen.getByText('SOS not sent yet')).toBeVisible();
});

test('an SOS is shown as delivered after reconnecting', async () => {
  await phone.setOnline(false);
  await holdSosButton();

  await phone.setOnline(true);

  expect(screen.getByText('SOS delivered')).toBeVisible();
});

test("an admin's acknowledgement is shown", async () => {
  await holdSosButton();

  phone.api.onRequest = () => ({ status: 200, data: { sosAcknowledgedAt: formatInstant(0) } });
  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('SOS acknowledged')).toBeVisible();
});

describe('a rejected SOS', () => {
  beforeEach(async () => {
    phone.api.onRequest = () => buildErrorResponse(422, 'validation_error');
    await holdSosButton();
    phone.api.onRequest = () => undefined;
  });

  test('is shown as not accepted', () => {
    expect(screen.getByText('SOS not accepted')).toBeVisible();
  });

  test('shows no step as waiting', () => {
    expect(screen.getByText('Not received')).toBeVisible();
    expect(screen.queryByText('Waiting')).toBeNull();
  });

  test('can be sent again', async () => {
    await pressButton('Send again');

    expect(screen.getByText('SOS delivered')).toBeVisible();
  });
});

test("the company's emergency number can be called while offline", async () => {
  await phone.setOnline(false);
  await holdSosButton();

  await pressButton('Call +44 (0)1632 960 999');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+441632960999');
});
