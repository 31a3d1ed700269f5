import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { checkIn, startPatrol } from './captures';
import { SECOND_MS } from './records';
import { advanceTime, runAction, SERVER_URL, type TestPhone } from './TestPhone';

export async function renderApp(phone: TestPhone): Promise<void> {
  render(<App adapters={phone.processAdapters} serverUrl={SERVER_URL} />);
  await advanceTime();
}

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('button', { name });
}

export function pressButton(name: string | RegExp): Promise<void> {
  // The handler's promise is not awaited, because it may be waiting for the fake clock.
  return runAction(() => void fireEvent.press(getButton(name)));
}

export function selectRadio(name: string): Promise<void> {
  return runAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function fillField(label: string, text: string): Promise<void> {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function takeSelfie(): Promise<void> {
  await pressButton('Take selfie');
  await advanceTime(SECOND_MS);
}

/** Checks in, starts the first assignment and opens Active patrol. */
export async function renderActivePatrol(phone: TestPhone): Promise<void> {
  await checkIn(phone);
  await startPatrol(phone);
  await renderApp(phone);
  await pressButton('Open patrol');
}
