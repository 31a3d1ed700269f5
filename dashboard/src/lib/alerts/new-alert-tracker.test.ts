import { expect, test } from 'vitest';

import { NewAlertTracker } from './new-alert-tracker';

const [OLDEST, EXISTING, NEW, NEWEST] = [1, 2, 3, 4].map(minute => ({
  id: `alert-${minute}`,
  raisedAt: `2027-01-09T10:0${minute}:00Z`,
}));

function createLoadedTracker() {
  const tracker = new NewAlertTracker();
  tracker.trackList([EXISTING]);
  return tracker;
}

test('alerts that were open when the dashboard loaded are not new', () => {
  expect(new NewAlertTracker().trackList([EXISTING])).toEqual([]);
});

test('an alert from the socket is not new again in a list', () => {
  const tracker = createLoadedTracker();

  const results = [tracker.trackMessage(NEW), tracker.trackList([NEW, EXISTING])];

  expect(results).toEqual([[NEW], []]);
});

test('an alert from a list is not new again from the socket', () => {
  const tracker = createLoadedTracker();

  const results = [tracker.trackList([NEW, EXISTING]), tracker.trackMessage(NEW)];

  expect(results).toEqual([[NEW], []]);
});

test('an alert missed by the socket is new although a later one was received', () => {
  const tracker = createLoadedTracker();
  tracker.trackMessage(NEWEST);

  expect(tracker.trackList([NEWEST, NEW, EXISTING])).toEqual([NEW]);
});

test('an old alert that moves into the list is not new', () => {
  expect(createLoadedTracker().trackList([OLDEST])).toEqual([]);
});
