import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { checkIn, startPatrol } from './captures';
import { SECOND_MS } from './records';
import { advanceTime, runAction, SERVER_URL, type TestPhone } from './TestPhone';

export async function renderApp(phone: TestPhone) {
  render(<App adapters={phone.processAdapters} serverUrl={SERVER_URL} />);
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  // The handler's promise is not awaited, because it may be waiting for the fake clock.
  return runAction(() => void fireEvent.press(getButton(name)));
}

export function fillField(label: string, text: string) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function takeSelfie() {
  await pressButton('Take selfie');
  await advanceTime(SECOND_MS);
}

/** Checks in, starts the first assignment and opens Active patrol. */
export async function renderActivePatrol(phone: TestPhone) {
  await checkIn(phone);
  await startPatrol(phone);
  await renderApp(phone);
  await pressButton('Open patrol');
}
