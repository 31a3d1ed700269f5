import { FakeDeviceAdapters } from '@beatline/dev/adapters';
import { act } from '@testing-library/react-native';
import axios from 'axios';

import type { DeviceAdapters } from '../../device/adapters';
import { getServices } from '../../getServices';
import { stopServices, type Services } from '../../services/createServices';
import type { UserSession } from '../../services/session/UserSession';
import { FakeApi } from './FakeApi';
import { FIRST_USER, PASSWORD, START_TIME_MS } from './records';

export const SERVER_URL = 'https://beatline.test';

/** Advances the fake clock, and runs everything that becomes due. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, and then everything that it starts without a delay. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** The app's real services on stand-in adapters, with a fake clock and a `FakeApi`. */
export class TestPhone {
  readonly api = new FakeApi();
  readonly adapters = new FakeDeviceAdapters();
  /** `getServices` starts one set of services for each object, so a new copy is a new process. */
  processAdapters: DeviceAdapters = this.adapters;

  constructor() {
    jest.useFakeTimers({ now: START_TIME_MS });
    axios.defaults.adapter = this.api.adapter;
  }

  get services(): Services {
    return getServices(this.processAdapters, SERVER_URL);
  }

  get session(): UserSession {
    const { session } = this.services.auth.state;
    if (session === null) {
      throw new Error('No user is signed in');
    }
    return session;
  }

  /** Also completes the permissions step. */
  async signIn({ employeeId } = FIRST_USER): Promise<void> {
    await runAction(() => this.services);
    await runAction(async () => {
      await this.services.auth.signIn({ companyCode: 'ACME', employeeId, password: PASSWORD });
      await this.services.auth.completeOnboarding();
    });
  }

  signOut(): Promise<void> {
    return runAction(() => this.services.auth.signOut());
  }

  /** Ends the process and starts a new one on the same storage. */
  async restart(): Promise<void> {
    await runAction(() => stopServices(this.services));
    this.processAdapters = { ...this.adapters };
    await runAction(() => this.services);
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.api.fault = isOnline ? 'none' : 'disconnection';
    return runAction(() => this.adapters.connectivity.setConnected(isOnline));
  }

  setInForeground(isInForeground: boolean): Promise<void> {
    return runAction(() => this.services.device.setInForeground(isInForeground));
  }

  /** Changes a permission in system settings, and returns to the app. */
  async setPermission(
    ...args: Parameters<FakeDeviceAdapters['permissions']['setStatus']>
  ): Promise<void> {
    await this.setInForeground(false);
    this.adapters.permissions.setStatus(...args);
    await this.setInForeground(true);
  }

  emitFix(...args: Parameters<FakeDeviceAdapters['location']['emitFix']>): Promise<void> {
    return runAction(() => this.adapters.location.emitFix(...args));
  }

  refreshData(): Promise<void> {
    return runAction(() => this.session.refreshData());
  }
}

export async function createSignedInPhone(): Promise<TestPhone> {
  const phone = new TestPhone();
  await phone.signIn();
  return phone;
}

export async function createOfflinePhone(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  return phone;
}
