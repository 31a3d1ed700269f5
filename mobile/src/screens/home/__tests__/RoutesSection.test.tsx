import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  checkIn,
  createOfflinePhone,
  endPatrol,
  HOUR_MS,
  startPatrol,
  TestPhone,
} from '../../../__tests__/support';
import { getButton, pressButton, renderApp } from '../../../__tests__/support/screens';

test('off duty, an assignment asks for a check-in', async () => {
  await renderApp(await createOfflinePhone());

  await pressButton(/Due now/);

  expect(screen.getByText('Check in to start this round')).toBeOnTheScreen();
});

test('on duty, an assignment opens its start selfie', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await renderApp(phone);

  await pressButton(/Due now/);

  expect(getButton('Take selfie')).toBeVisible();
});

test('the assignment in progress opens Active patrol', async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await startPatrol(phone);
  await renderApp(phone);

  await pressButton(/In progress/);

  expect(getButton('Check in at checkpoint')).toBeVisible();
});

test('during a patrol, another assignment asks to end the patrol', async () => {
  const phone = new TestPhone();
  phone.api.snapshot.assignments.push(buildAssignment('later', 2 * HOUR_MS));
  await phone.signIn();
  await checkIn(phone);
  await startPatrol(phone);
  await renderApp(phone);

  await pressButton(/Later/);

  expect(screen.getByText('End your patrol to start this round')).toBeOnTheScreen();
});

test("a done assignment opens its patrol's replay", async () => {
  const phone = await createOfflinePhone();
  await checkIn(phone);
  await startPatrol(phone);
  await endPatrol(phone);
  await renderApp(phone);

  await pressButton(/Done/);

  expect(screen.getByRole('slider', { name: 'Replay time' })).toBeVisible();
});
