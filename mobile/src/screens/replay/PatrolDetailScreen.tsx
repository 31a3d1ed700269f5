import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePatrolDetail, usePatrolPath } from '../../api/patrols';
import {
  Badge,
  Banner,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/common';
import { DeliveryBadge } from '../../components/records/DeliveryBadge';
import { DeliveryBanner } from '../../components/records/DeliveryBanner';
import { DetailCard } from '../../components/records/DetailCard';
import { RecordPlaceholderScreen } from '../../components/records/RecordPlaceholderScreen';
import { RetryBanner } from '../../components/records/RetryBanner';
import { formatPatrolName } from '../../formatting/patrols';
import { formatFullDateTime } from '../../formatting/time';
import type { RootScreenProps } from '../../navigation/routes';
import type { PatrolRecord } from '../../services/records/patrols';
import { PATROL_STATUS_APPEARANCES } from '../history/recordDescriptions';
import { CheckpointResultRow } from './CheckpointResultRow';
import { PatrolStatsCard } from './PatrolStatsCard';
import { PatrolReplay } from './PatrolReplay';
import { PatrolSelfies } from './PatrolSelfies';

export function PatrolDetailScreen({ route }: RootScreenProps<'PatrolDetail'>): ReactElement {
  const { patrol, checkpoints, ...detailRequest } = usePatrolDetail(route.params.patrolId);
  const { path, ...pathRequest } = usePatrolPath(route.params.patrolId);
  if (patrol === null) {
    return <RecordPlaceholderScreen title="Patrol" request={detailRequest} />;
  }
  // With an empty path, `PatrolReplay` reports that request's failure itself.
  const isPathPartial = path.length > 0 && pathRequest.error !== null;
  return (
    <Screen>
      <ScreenHeader title={formatPatrolName(patrol)} trailing={<OutcomeBadge patrol={patrol} />} />
      <PatrolReplay patrol={patrol} checkpoints={checkpoints} path={path} request={pathRequest} />
      <ScreenScrollView>
        <DeliveryBanner status={patrol.deliveryStatus} />
        <RetryBanner
          title="Some details may be missing"
          request={isPathPartial ? pathRequest : detailRequest}
        />
        <PatrolStatsCard patrol={patrol} path={path} />
        {patrol.endReason ? (
          <Banner
            tone="warning"
            icon="outlined-flag"
            title="Ended early"
            message={patrol.endReason}
          />
        ) : null}
        {detailRequest.isLoading && checkpoints.length === 0 && <ListSkeleton />}
        {checkpoints.length > 0 && (
          <View>
            {checkpoints.map((checkpoint, index) => (
              <CheckpointResultRow
                key={checkpoint.number}
                checkpoint={checkpoint}
                isPatrolActive={patrol.status === 'active'}
                index={index}
                rowCount={checkpoints.length}
              />
            ))}
          </View>
        )}
        <DetailCard
          details={[
            { label: 'Started', value: formatFullDateTime(patrol.at) },
            { label: 'Ended', value: patrol.endedAt && formatFullDateTime(patrol.endedAt) },
          ]}
        />
        <PatrolSelfies patrol={patrol} checkpoints={checkpoints} />
      </ScreenScrollView>
    </Screen>
  );
}

function OutcomeBadge({ patrol }: { patrol: PatrolRecord }): ReactElement {
  if (patrol.deliveryStatus !== 'acknowledged') {
    return <DeliveryBadge status={patrol.deliveryStatus} />;
  }
  if (patrol.status !== 'completed' || patrol.isOnTime === null) {
    return <Badge {...PATROL_STATUS_APPEARANCES[patrol.status]} />;
  }
  return patrol.isOnTime ? (
    <Badge tone="success" label="On time" />
  ) : (
    <Badge tone="warning" label="Late" />
  );
}
