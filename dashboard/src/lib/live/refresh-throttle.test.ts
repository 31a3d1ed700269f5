import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createRefreshThrottle, MAX_COOLDOWN_MS, MIN_COOLDOWN_MS } from './refresh-throttle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createThrottle(refreshDurationMs = 10) {
  const refreshTag = vi.fn(
    () => new Promise<void>(resolve => setTimeout(resolve, refreshDurationMs)),
  );
  return { refreshTag, requestRefresh: createRefreshThrottle(refreshTag) };
}

test('the first request for each tag runs at once', () => {
  const { refreshTag, requestRefresh } = createThrottle();

  requestRefresh('live');
  requestRefresh('alerts');

  expect(refreshTag.mock.calls).toEqual([['live'], ['alerts']]);
});

test('a burst of 300 requests causes two refreshes', async () => {
  const { refreshTag, requestRefresh } = createThrottle();

  Array(300).fill('live').forEach(requestRefresh);
  await vi.runAllTimersAsync();

  expect(refreshTag).toHaveBeenCalledTimes(2);
});

test.each([
  [10, MIN_COOLDOWN_MS],
  [500, 5000],
  [9000, MAX_COOLDOWN_MS],
])('a refresh of %d ms is followed by a cooldown of %d ms', async (durationMs, cooldownMs) => {
  const { refreshTag, requestRefresh } = createThrottle(durationMs);
  requestRefresh('live');
  requestRefresh('live');

  await vi.advanceTimersByTimeAsync(durationMs + cooldownMs - 1);
  expect(refreshTag).toHaveBeenCalledTimes(1);

  await vi.advanceTimersByTimeAsync(1);
  expect(refreshTag).toHaveBeenCalledTimes(2);
});
