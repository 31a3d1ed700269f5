import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../components/common';
import { useOpenEndPatrol } from '../../components/patrol/useOpenEndPatrol';
import { ReportIncidentButton } from '../../components/records/ReportIncidentButton';
import { useRootNavigation } from '../../navigation/routes';

export function PatrolActions({
  hasUnvisitedCheckpoints,
}: {
  hasUnvisitedCheckpoints: boolean;
}): ReactElement {
  const navigation = useRootNavigation();
  const openEndPatrol = useOpenEndPatrol();
  return (
    <>
      {hasUnvisitedCheckpoints && (
        <Button
          icon="qr-code-scanner"
          label="Check in at checkpoint"
          onPress={() => navigation.navigate('CheckpointCheckIn', {})}
        />
      )}
      <ButtonRow>
        <ReportIncidentButton />
        <Button
          variant={hasUnvisitedCheckpoints ? 'secondary' : 'primary'}
          icon="outlined-flag"
          label="End patrol"
          onPress={openEndPatrol}
        />
      </ButtonRow>
    </>
  );
}
