import { useState, type ReactElement } from 'react';

import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useDuty, useLoadedSnapshot } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { CheckInCapture } from './CheckInCapture';
import { CheckOutCapture } from './CheckOutCapture';

export function AttendanceCaptureScreen({
  route,
}: RootScreenProps<'AttendanceCapture'>): ReactElement {
  const snapshot = useLoadedSnapshot();
  const fix = useCurrentFix();
  // The capture itself changes the duty state, which must not turn this screen into its opposite.
  const [shift] = useState(useDuty().shift ?? route.params?.expiredShift);
  return shift ? (
    <CheckOutCapture shift={shift} snapshot={snapshot} fix={fix} />
  ) : (
    <CheckInCapture snapshot={snapshot} fix={fix} />
  );
}
