import type { ShiftSummary } from '@beatline/api-client';

import { formatDuration, formatTime } from '../../formatting/time';
import { useNowMs } from '../../hooks/useNowMs';

export function useShiftText(shift: ShiftSummary): { duration: string; siteAndStart: string } {
  const nowMs = useNowMs(5000);
  return {
    duration: formatDuration(nowMs - Date.parse(shift.checkInAt)),
    siteAndStart: `${shift.siteName} · since ${formatTime(shift.checkInAt)}`,
  };
}
