import type { ReactElement } from 'react';

import {
  LocationSummary,
  WAITING_FOR_GPS,
  type LocationStatus,
} from '../../components/capture/LocationSummary';
import { SelfieCapture } from '../../components/capture/SelfieCapture';
import { Banner, showToast } from '../../components/common';
import { formatPatrolName } from '../../formatting/patrols';
import { formatCount } from '../../formatting/quantities';
import { formatTime } from '../../formatting/time';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useNowMs } from '../../hooks/useNowMs';
import { useSession } from '../../hooks/useServices';
import { useDuty, useLoadedSnapshot } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { recordPatrolStart } from '../../services/captures/patrols';
import { getAssignmentPhase, isEarlyStart } from '../../services/duty/assignments';
import type { Assignment } from '../../stores/dutyStore';

function describeRoute(assignment: Assignment | null): LocationStatus {
  if (assignment === null) {
    return { title: formatPatrolName({ routeName: null }), message: 'Your path will be recorded.' };
  }
  const { name, checkpointIds, expectedMinutes } = assignment.route;
  return {
    title: name,
    message: `${formatCount(checkpointIds.length, 'checkpoint')} · about ${expectedMinutes} min`,
  };
}

function getTimingWarning(assignment: Assignment, nowMs: number): string | null {
  if (isEarlyStart(assignment, nowMs)) {
    return `This round isn't due until ${formatTime(assignment.startsAt)}. It will show as an early start.`;
  }
  return getAssignmentPhase(assignment, nowMs) === 'missed'
    ? 'You can still walk this round, but it will stay marked as missed.'
    : null;
}

export function PatrolStartSelfieScreen({
  navigation,
  route,
}: RootScreenProps<'PatrolStartSelfie'>): ReactElement {
  const { assignmentId } = route.params;
  const session = useSession();
  const snapshot = useLoadedSnapshot();
  const { shift, assignments } = useDuty();
  const fix = useCurrentFix();
  const nowMs = useNowMs(15_000);

  const assignment = assignments.find(candidate => candidate.id === assignmentId) ?? null;
  const isCancelled = assignmentId !== null && assignment === null;
  const timingWarning = assignment && getTimingWarning(assignment, nowMs);

  return (
    <SelfieCapture
      title="Start patrol"
      context={fix && shift && !isCancelled ? { fix, snapshot } : null}
      onSubmit={async (selfie, evidence) => {
        await recordPatrolStart(session, assignment, { ...evidence, selfie });
        showToast('success', 'Patrol started');
        navigation.popToTop();
        navigation.navigate('ActivePatrol');
      }}
    >
      <LocationSummary fix={fix} status={fix ? describeRoute(assignment) : WAITING_FOR_GPS} />
      {!shift && (
        <Banner
          tone="danger"
          icon="login"
          message="Your shift has ended. Check in before you start a patrol."
        />
      )}
      {isCancelled && (
        <Banner
          tone="danger"
          icon="event-busy"
          message="Your admin cancelled this round. Go back and choose another."
        />
      )}
      {timingWarning && <Banner tone="warning" icon="schedule" message={timingWarning} />}
    </SelfieCapture>
  );
}
