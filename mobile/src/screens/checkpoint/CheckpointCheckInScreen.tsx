import type { VisitMethod } from '@beatline/api-client';
import type { ReactElement } from 'react';

import { SelfieCapture } from '../../components/capture/SelfieCapture';
import { NoPatrolScreen } from '../../components/patrol/NoPatrolScreen';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useDuty, useLoadedSnapshot } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import type { RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import { hashQrToken } from '../../services/rules/visits';
import { CheckpointScanner } from './CheckpointScanner';
import { CheckpointSummary } from './CheckpointSummary';
import { findTargetCheckpoint } from './checkpointTarget';
import { useVisitSubmission } from './useVisitSubmission';

export function CheckpointCheckInScreen({
  route,
}: RootScreenProps<'CheckpointCheckIn'>): ReactElement {
  const { patrol } = useDuty();
  const { snapshotAt } = useLoadedSnapshot();
  const checkpoints = useRouteCheckpoints();
  const fix = useCurrentFix();
  const { notice, acceptedAttempt, submitAttempt, completeVisit } = useVisitSubmission(fix);

  const target =
    acceptedAttempt?.checkpoint ??
    checkpoints.find(checkpoint => checkpoint.id === route.params.checkpointId) ??
    findTargetCheckpoint(checkpoints, fix) ??
    checkpoints.at(-1);
  if (!patrol || !target) {
    return <NoPatrolScreen />;
  }

  if (acceptedAttempt?.checkpoint.selfieRequired) {
    return (
      <SelfieCapture
        title="Checkpoint selfie"
        context={acceptedAttempt}
        onSubmit={(selfie, attempt) => completeVisit(attempt, selfie.photo)}
      >
        <CheckpointSummary
          checkpoint={target}
          fix={acceptedAttempt.fix}
          prompt="Take a selfie to finish this checkpoint."
        />
      </SelfieCapture>
    );
  }

  const attemptVisit = (
    checkpoint: RouteCheckpoint,
    method: VisitMethod,
    qrToken: string | null,
  ): Promise<void> =>
    submitAttempt.run({
      patrolId: patrol.id,
      checkpoint,
      at: new Date().toISOString(),
      method,
      qrToken,
      fix,
      snapshotAt,
    });

  const handleScan = (content: string): Promise<void> => {
    const hash = hashQrToken(content);
    const scannedCheckpoint = checkpoints.find(checkpoint => checkpoint.qrTokenHash === hash);
    // The content of an unknown code may be private, so it is not uploaded.
    return scannedCheckpoint
      ? attemptVisit(scannedCheckpoint, 'qr', content)
      : attemptVisit(target, 'qr', null);
  };

  return (
    <CheckpointScanner
      checkpoint={target}
      fix={fix}
      notice={notice}
      error={submitAttempt.error}
      onScan={handleScan}
      onVerify={() => attemptVisit(target, 'gps', null)}
    />
  );
}
