import { expect, test } from 'vitest';

import { buildAlert } from '../testing/builders';
import { NewAlertTracker } from './new-alert-tracker';

const [OLDEST, EXISTING, NEW, NEWEST] = [1, 2, 3, 4].map(minute =>
  buildAlert({
    id: `alert-${minute}`,
    raisedAt: `2027-01-09T10:0${minute}:00Z`,
  }),
);

function createLoadedTracker(): NewAlertTracker {
  const tracker = new NewAlertTracker();
  tracker.trackList([EXISTING]);
  return tracker;
}

test('alerts that were open when the dashboard loaded are not new', () => {
  expect(new NewAlertTracker().trackList([EXISTING])).toEqual([]);
});

test('an unseen alert from the socket is new', () => {
  expect(createLoadedTracker().trackMessage(NEW)).toEqual([NEW]);
});

test('an alert from the socket is not new again in a list', () => {
  const tracker = createLoadedTracker();
  tracker.trackMessage(NEW);

  expect(tracker.trackList([NEW, EXISTING])).toEqual([]);
});

test('an alert from a list is not new again from the socket', () => {
  const tracker = createLoadedTracker();
  tracker.trackList([NEW, EXISTING]);

  expect(tracker.trackMessage(NEW)).toEqual([]);
});

test('an alert missed by the socket is new although a later one was received', () => {
  const tracker = createLoadedTracker();
  tracker.trackMessage(NEWEST);

  expect(tracker.trackList([NEWEST, NEW, EXISTING])).toEqual([NEW]);
});

test('an old alert that moves into the list is not new', () => {
  expect(createLoadedTracker().trackList([OLDEST])).toEqual([]);
});
