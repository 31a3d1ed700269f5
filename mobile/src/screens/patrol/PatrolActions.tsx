import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../components/common';
import { useOpenEndPatrol } from '../../components/patrol/useOpenEndPatrol';
import { ReportIncidentButton } from '../../components/records/ReportIncidentButton';
import { useRootNavigation } from '../../navigation/routes';

export function PatrolActions({
  hasCheckpointsLeft,
}: {
  hasCheckpointsLeft: boolean;
}): ReactElement {
  const navigation = useRootNavigation();
  const openEndPatrol = useOpenEndPatrol();
  return (
    <>
      {hasCheckpointsLeft && (
        <Button
          icon="qr-code-scanner"
          label="Check in at checkpoint"
          onPress={() => navigation.navigate('CheckpointCheckIn', {})}
        />
      )}
      <ButtonRow>
        <ReportIncidentButton />
        <Button
          variant={hasCheckpointsLeft ? 'secondary' : 'primary'}
          icon="outlined-flag"
          label="End patrol"
          onPress={openEndPatrol}
        />
      </ButtonRow>
    </>
  );
}
