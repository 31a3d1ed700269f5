import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeNotificationsAdapter } from '../../adapters/FakeNotificationsAdapter';
import { useNetworkStore } from '../device/network';

const SIGNAL_PATH = 'M2 12h3v4H2zM7 10h3v6H7zM12 7.5h3V16h-3zM17 5h3v11h-3z';
const AIRPLANE_PATH =
  'M20 10.5c0-1-1-1.4-2-1.4h-4L9.5 3H8l2 6H6L4.5 7H3l1 3.5L3 14h1.5L6 12h4l-2 6h1.5l4.5-6h4c1 0 2-.5 2-1.5z';
const BATTERY_PATH =
  'M31 4h17q3 0 3 3v7q0 3-3 3H31q-3 0-3-3V7q0-3 3-3zM31 5q-2 0-2 2v7q0 2 2 2h17q2 0 2-2V7q0-2-2-2zM31 7h14v7H31zM52 8q2 .5 2 2.5T52 13z';
const LOCATION_ARROW_PATH = 'M62 5 57.5 16 56 11 51 9.5z';

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

/** Its glyphs clip a backdrop filter, which makes them black or white to suit the screen below. */
export function StatusBar({
  notifications,
}: {
  notifications: FakeNotificationsAdapter;
}): ReactElement {
  const [time, setTime] = useState(formatCurrentTime);
  const isConnected = useNetworkStore(state => state.isConnected);
  const isTracking = useStore(notifications.store, state => state.tracking !== null);

  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar">
      <div style={{ width: 64, clipPath: 'url(#status-bar-left)' }} />
      <svg width="0" height="0" aria-hidden>
        <clipPath id="status-bar-left">
          <text y="16">{time}</text>
          {isTracking && <path d={LOCATION_ARROW_PATH} />}
        </clipPath>
        <clipPath id="status-bar-right">
          <path clipRule="evenodd" d={(isConnected ? SIGNAL_PATH : AIRPLANE_PATH) + BATTERY_PATH} />
        </clipPath>
      </svg>
      <div
        role="img"
        aria-label={isConnected ? 'Mobile signal' : 'No mobile signal'}
        style={{ width: 54, clipPath: 'url(#status-bar-right)' }}
      />
    </div>
  );
}
