import type { ReactElement } from 'react';

import { formatDuration } from '../../formatting/time';
import { useClockSkewMs } from '../../hooks/useStores';
import { isCheckInBlockedByClock, isClockWrong } from '../../services/rules/clockSkew';
import { Banner } from '../common';

const MINUTE_MS = 60_000;

export function ClockBanner(): ReactElement | null {
  const clockSkewMs = useClockSkewMs();
  if (!isClockWrong(clockSkewMs)) {
    return null;
  }
  const isBlocking = isCheckInBlockedByClock(clockSkewMs);
  const offset = formatDuration(Math.round(Math.abs(clockSkewMs) / MINUTE_MS) * MINUTE_MS);
  return (
    <Banner
      tone={isBlocking ? 'danger' : 'warning'}
      icon="schedule"
      title={`Your phone's clock is ${offset} ${clockSkewMs > 0 ? 'fast' : 'slow'}`}
      message={`Turn on automatic date and time in your phone's settings${isBlocking ? ' before you check in' : ''}.`}
    />
  );
}
