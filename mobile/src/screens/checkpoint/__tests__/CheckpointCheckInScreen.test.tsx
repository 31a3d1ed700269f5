import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createOfflinePhone,
  DEFAULT_CHECKPOINT,
  getQrToken,
  MINUTE_MS,
  offsetNorth,
  QR_ONLY_CHECKPOINT,
  runAction,
  SECOND_MS,
  SELFIE_CHECKPOINT,
  type TestPhone,
} from '../../../__tests__/support';
import {
  pressButton,
  queryButton,
  renderActivePatrol,
  takeSelfie,
} from '../../../__tests__/support/screens';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOfflinePhone();
  await renderActivePatrol(phone);
  await pressButton('Check in at checkpoint');
});

async function scanCode(content: string) {
  await runAction(() => phone.adapters.camera.setQrCodeInView(content));
  await runAction(() => phone.adapters.camera.setQrCodeInView(null));
}

function listQueuedVisits() {
  return phone.session.outbox.items.filter(item => item.kind === 'visit');
}

test('a scan within the radius counts with no further tap', async () => {
  await phone.emitFix(offsetNorth(110));

  await scanCode(getQrToken(DEFAULT_CHECKPOINT));

  expect(screen.getByText('1 of 3')).toBeVisible();
  expect(listQueuedVisits()).toMatchObject([
    { payload: { method: 'qr', qrToken: getQrToken(DEFAULT_CHECKPOINT) } },
  ]);
});

test('Verify counts within the radius', async () => {
  await phone.emitFix(offsetNorth(100));

  await pressButton('Verify');

  expect(listQueuedVisits()).toMatchObject([{ payload: { method: 'gps' }, invalidReason: null }]);
});

test('a checkpoint out of order takes Verify and its required selfie', async () => {
  await phone.emitFix(offsetNorth(200));

  await pressButton('Verify');
  await takeSelfie();

  expect(screen.getByText('1 of 3')).toBeVisible();
  expect(listQueuedVisits()).toMatchObject([
    { payload: { checkpointId: SELFIE_CHECKPOINT.id }, photos: [{ kind: 'selfie' }] },
  ]);
});

test('repeated scans from 500 m are refused and recorded as one invalid attempt', async () => {
  await phone.emitFix(offsetNorth(600));

  await scanCode(getQrToken(DEFAULT_CHECKPOINT));
  await advanceTime(2 * SECOND_MS);
  await scanCode(getQrToken(DEFAULT_CHECKPOINT));

  expect(screen.getByText("You're 500 m from Main gate")).toBeVisible();
  expect(listQueuedVisits()).toMatchObject([{ invalidReason: 'outside_radius' }]);
});

test('the distance warning clears on reaching the checkpoint', async () => {
  await phone.emitFix(offsetNorth(60));
  await pressButton('Verify');

  await phone.emitFix(offsetNorth(100));

  expect(screen.queryByText(/doesn't count/)).toBeNull();
});

test('a checkpoint must be verified again after two minutes without its selfie', async () => {
  await phone.emitFix(offsetNorth(200));
  await pressButton('Verify');

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
  expect(listQueuedVisits()).toEqual([]);
});

test('a scan without a fix waits for GPS and records nothing', async () => {
  await scanCode(getQrToken(DEFAULT_CHECKPOINT));

  expect(screen.getByText('Waiting for better GPS')).toBeVisible();
  expect(listQueuedVisits()).toEqual([]);
});

test('a QR-only checkpoint counts without a fix', async () => {
  await scanCode(getQrToken(QR_ONLY_CHECKPOINT));

  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('Verify is not offered at a checkpoint that requires its code', async () => {
  await phone.emitFix(offsetNorth(300));

  expect(screen.getByText('Basement')).toBeVisible();
  expect(queryButton('Verify')).toBeNull();
});

test('an unknown code is refused and its content is not recorded', async () => {
  await scanCode('WIFI:S:Office;P:secret;;');

  expect(screen.getByText("That code isn't on this route")).toBeVisible();
  expect(listQueuedVisits()).toMatchObject([
    { invalidReason: 'token_mismatch', payload: { qrToken: null } },
  ]);
});

test('a second scan of a visited checkpoint records nothing', async () => {
  await scanCode(getQrToken(QR_ONLY_CHECKPOINT));
  await pressButton('Check in at checkpoint');

  await scanCode(getQrToken(QR_ONLY_CHECKPOINT));

  expect(screen.getByText("You've already visited Basement")).toBeVisible();
  expect(listQueuedVisits()).toHaveLength(1);
});

test('a scan with full storage shows an error and no confirmation', async () => {
  phone.adapters.keyValueStorage.isFull = true;

  await scanCode(getQrToken(QR_ONLY_CHECKPOINT));

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.queryByText('Basement visited')).toBeNull();
});

test('the torch can be switched on', async () => {
  await pressButton('Torch on');

  expect(screen.getByTestId('torch')).toBeOnTheScreen();
});

test('without the camera, the prompt offers only GPS', async () => {
  await phone.setPermission('camera', 'blocked');

  expect(screen.getByText('You can still verify by GPS.')).toBeVisible();
});
