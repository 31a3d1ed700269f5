import type { ReactElement } from 'react';

import { formatTime } from '../../formatting/time';
import { useNowMs } from '../../hooks/useNowMs';
import { useDuty } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import { LATE_CHECK_OUT_WINDOW_MS } from '../../services/duty/DutyService';
import { Banner } from '../common';

/** Offers a late check-out, which replaces the automatic end of the shift. */
export function ExpiredShiftBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const { expiredShift } = useDuty();
  const nowMs = useNowMs(60_000);
  if (!expiredShift || nowMs - Date.parse(expiredShift.autoEndAt) > LATE_CHECK_OUT_WINDOW_MS) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title={`Your shift ended automatically at ${formatTime(expiredShift.autoEndAt)}`}
      message="Finishing work now? Tap to check out. If you left earlier, ask your admin to correct your hours."
      onPress={() => navigation.navigate('AttendanceCapture', { expiredShift })}
    />
  );
}
