import type { Snapshot } from '@beatline/api-client';
import type { ReactElement } from 'react';

import { LocationSummary, WAITING_FOR_GPS } from '../../components/capture/LocationSummary';
import { SelfieCapture } from '../../components/capture/SelfieCapture';
import { Banner, showToast } from '../../components/common';
import { ClockBanner } from '../../components/status/ClockBanner';
import type { DeviceFix } from '../../device/location';
import { useSession } from '../../hooks/useServices';
import { useClockSkewMs } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import { recordCheckIn } from '../../services/captures/attendance';
import { isCheckInBlockedByClock } from '../../services/rules/clockSkew';
import { isAccurate } from '../../services/rules/fixes';
import { findClosestSite } from '../../services/rules/geofence';
import { describeCheckInLocation } from './locationDescriptions';

interface CheckInCaptureProps {
  snapshot: Snapshot;
  fix: DeviceFix | null;
}

export function CheckInCapture({ snapshot, fix }: CheckInCaptureProps): ReactElement {
  const session = useSession();
  const navigation = useRootNavigation();
  const isBlockedByClock = isCheckInBlockedByClock(useClockSkewMs());
  const hasAccurateFix = fix !== null && isAccurate(fix);
  const match = hasAccurateFix ? findClosestSite(snapshot.zones, fix) : null;

  return (
    <SelfieCapture
      title="Check in"
      confirmLabel="Confirm check-in"
      context={
        fix && match?.isInside && !isBlockedByClock ? { fix, snapshot, site: match.site } : null
      }
      onSubmit={async (selfie, { site, ...evidence }) => {
        await recordCheckIn(session, site, { ...evidence, selfie });
        showToast('success', 'Checked in');
        navigation.popToTop();
      }}
    >
      <ClockBanner />
      {!isBlockedByClock && (
        <LocationSummary
          fix={fix}
          status={hasAccurateFix ? describeCheckInLocation(match) : WAITING_FOR_GPS}
        />
      )}
      <Banner
        tone="neutral"
        icon="verified-user"
        message="Your location is shared with your company from check-in until you check out."
      />
    </SelfieCapture>
  );
}
