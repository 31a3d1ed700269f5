import { useState, type ReactElement } from 'react';

import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useDuty, useLoadedSnapshot } from '../../hooks/useStores';
import { CheckInCapture } from './CheckInCapture';
import { CheckOutCapture } from './CheckOutCapture';

export function AttendanceCaptureScreen(): ReactElement {
  const snapshot = useLoadedSnapshot();
  const fix = useCurrentFix();
  // The capture itself changes the duty state, which must not turn this screen into its opposite.
  const [shift] = useState(useDuty().shift);
  return shift ? (
    <CheckOutCapture shift={shift} snapshot={snapshot} fix={fix} />
  ) : (
    <CheckInCapture snapshot={snapshot} fix={fix} />
  );
}
