import { convertToLevelPercent } from '../system/batteryLevel';
import { createConnectionChangeHandler } from '../system/connectionChanges';

test.each([
  [0, 0],
  [0.7599999904632568, 76],
  [1, 100],
  [-1, null],
])('battery level %p is %p percent', (level, expected) => {
  expect(convertToLevelPercent(level)).toBe(expected);
});

test('the connection listener receives the first state and each change', () => {
  const listener = jest.fn();
  const handleState = createConnectionChangeHandler(listener);

  [false, false, true, true, false].forEach(isConnected => handleState({ isConnected }));

  expect(listener.mock.calls.flat()).toEqual([false, true, false]);
});

test('an unknown connection state counts as connected', () => {
  const listener = jest.fn();

  createConnectionChangeHandler(listener)({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});
