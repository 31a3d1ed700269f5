import { client } from '@beatline/api-client/default-client';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { redirectOnAccessError, signOut } from './access';

const ACCESS_ERROR = {
  isAxiosError: true,
  response: { status: 401, data: { code: 'unauthenticated' } },
};
const NETWORK_ERROR = { isAxiosError: true };
const REDIRECT_URL = '/admin/sign-in/?next=%2Fadmin%2Fissues%2F';

const replaceLocation = vi.fn();

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('window', {
    location: { pathname: '/admin/issues/', search: '', replace: replaceLocation },
  });
});

afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
  replaceLocation.mockClear();
});

test('concurrent access errors redirect once', () => {
  redirectOnAccessError(ACCESS_ERROR);
  redirectOnAccessError(ACCESS_ERROR);

  expect(replaceLocation.mock.calls).toEqual([[REDIRECT_URL]]);
});

test('an access error during sign-out adds no return path', async () => {
  client.setConfig({
    adapter: async config => ({ status: 204, statusText: '', headers: {}, data: '', config }),
  });
  const signOutPromise = signOut();

  redirectOnAccessError(ACCESS_ERROR);
  await signOutPromise;

  expect(replaceLocation.mock.calls).toEqual([['/admin/sign-in/']]);
});

test('an access error redirects after a failed sign-out', async () => {
  client.setConfig({ adapter: () => Promise.reject(NETWORK_ERROR) });
  await signOut();

  redirectOnAccessError(ACCESS_ERROR);

  expect(replaceLocation.mock.calls).toEqual([[REDIRECT_URL]]);
});
