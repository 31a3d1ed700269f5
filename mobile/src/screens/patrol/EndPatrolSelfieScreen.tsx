import { useState, type ReactElement } from 'react';

import {
  LocationSummary,
  WAITING_FOR_GPS,
  type LocationStatus,
} from '../../components/capture/LocationSummary';
import { SelfieCapture } from '../../components/capture/SelfieCapture';
import { showToast } from '../../components/common';
import { NoPatrolScreen } from '../../components/patrol/NoPatrolScreen';
import { formatPatrolName } from '../../formatting/patrols';
import { formatCount } from '../../formatting/quantities';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useSession } from '../../hooks/useServices';
import { useDuty } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { recordPatrolEnd } from '../../services/captures/patrols';
import type { ActivePatrol } from '../../stores/dutyStore';

function describePatrol(patrol: ActivePatrol): LocationStatus {
  const checkpointCount = patrol.checkpointIds.length;
  return {
    title: formatPatrolName(patrol),
    message:
      checkpointCount > 0
        ? `${patrol.validVisits.length} of ${formatCount(checkpointCount, 'checkpoint')} visited`
        : 'Take a selfie to finish.',
  };
}

export function EndPatrolSelfieScreen({
  navigation,
  route,
}: RootScreenProps<'EndPatrolSelfie'>): ReactElement {
  const session = useSession();
  const fix = useCurrentFix();
  // Stays on screen during the closing transition, after the capture has ended the patrol.
  const [patrol] = useState(useDuty().patrol);

  if (patrol === null) {
    return <NoPatrolScreen />;
  }
  return (
    <SelfieCapture
      title="End patrol"
      context={fix && { fix }}
      onSubmit={async (selfie, evidence) => {
        await recordPatrolEnd(
          session,
          { patrol, reason: route.params.reason },
          { ...evidence, selfie },
        );
        showToast('success', 'Patrol ended');
        navigation.popToTop();
      }}
    >
      <LocationSummary fix={fix} status={fix ? describePatrol(patrol) : WAITING_FOR_GPS} />
    </SelfieCapture>
  );
}
