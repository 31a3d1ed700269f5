import type { ShiftSummary, Snapshot } from '@beatline/api-client';
import type { ReactElement } from 'react';

import { LocationSummary, WAITING_FOR_GPS } from '../../components/capture/LocationSummary';
import { SelfieCapture } from '../../components/capture/SelfieCapture';
import { Banner, showToast } from '../../components/common';
import type { DeviceFix } from '../../device/location';
import { useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import { recordCheckOut } from '../../services/captures/attendance';
import { isAccurate } from '../../services/rules/fixes';
import { describeCheckOutLocation } from './locationDescriptions';

interface CheckOutCaptureProps {
  shift: ShiftSummary;
  snapshot: Snapshot;
  fix: DeviceFix | null;
}

export function CheckOutCapture({ shift, snapshot, fix }: CheckOutCaptureProps): ReactElement {
  const session = useSession();
  const navigation = useRootNavigation();
  const hasAccurateFix = fix !== null && isAccurate(fix);

  return (
    <SelfieCapture
      title="Check out"
      confirmLabel="Confirm check-out"
      context={hasAccurateFix ? { fix, snapshot } : null}
      onSubmit={async (selfie, evidence) => {
        await recordCheckOut(session, shift, { ...evidence, selfie });
        showToast('success', 'Checked out');
        navigation.popToTop();
      }}
    >
      <LocationSummary
        fix={fix}
        status={
          hasAccurateFix ? describeCheckOutLocation(shift, snapshot.zones, fix) : WAITING_FOR_GPS
        }
      />
      <Banner tone="neutral" icon="verified-user" message="Checking out stops location sharing." />
    </SelfieCapture>
  );
}
