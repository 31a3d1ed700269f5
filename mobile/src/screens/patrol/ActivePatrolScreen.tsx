import type { ReactElement } from 'react';

import { BottomPanel, Screen } from '../../components/common';
import { CheckpointProgress } from '../../components/patrol/CheckpointProgress';
import { NoPatrolScreen } from '../../components/patrol/NoPatrolScreen';
import { SosBanner } from '../../components/sos/SosBanner';
import { TrackingBanners } from '../../components/status/TrackingBanners';
import { formatPatrolName } from '../../formatting/patrols';
import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useDuty } from '../../hooks/useStores';
import { findNextCheckpoint } from '../../services/duty/patrolCheckpoints';
import { AbandonedBanner } from './AbandonedBanner';
import { NextCheckpointRow } from './NextCheckpointRow';
import { PatrolActions } from './PatrolActions';
import { PatrolMap } from './PatrolMap';
import { PatrolStats } from './PatrolStats';
import { PatrolTopBar } from './PatrolTopBar';

export function ActivePatrolScreen(): ReactElement {
  const { patrol } = useDuty();
  const checkpoints = useRouteCheckpoints();
  const nextCheckpoint = findNextCheckpoint(checkpoints);

  if (patrol === null) {
    return <NoPatrolScreen />;
  }
  return (
    <Screen>
      <PatrolMap patrolId={patrol.id} />
      <PatrolTopBar title={formatPatrolName(patrol)} />
      <BottomPanel footer={<PatrolActions hasUnvisitedCheckpoints={nextCheckpoint !== null} />}>
        <SosBanner />
        <TrackingBanners />
        <AbandonedBanner patrolId={patrol.id} />
        <PatrolStats patrol={patrol} />
        <CheckpointProgress patrol={patrol} />
        {checkpoints.length > 0 && <NextCheckpointRow checkpoint={nextCheckpoint} />}
      </BottomPanel>
    </Screen>
  );
}
