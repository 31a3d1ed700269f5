import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '../../components/common';
import { DeliveryBadge } from '../../components/records/DeliveryBadge';
import { GroupTitle } from '../../components/records/GroupTitle';
import { formatCount } from '../../formatting/quantities';
import { useSession } from '../../hooks/useServices';
import { RejectionActions } from './RejectionActions';

export function LocationPointRows(): ReactElement | null {
  const { points } = useSession().outbox;
  const { waitingCount, rejectedCount } = useStore(points.store);
  const rowCount = [waitingCount, rejectedCount].filter(count => count > 0).length;
  if (rowCount === 0) {
    return null;
  }
  return (
    <View>
      <GroupTitle title="Your path" />
      {rejectedCount > 0 && (
        <ListRow
          rowCount={rowCount}
          icon="route"
          tone="danger"
          title={formatCount(rejectedCount, 'location point')}
          trailing={<DeliveryBadge status="rejected" />}
        >
          <RejectionActions
            entryName="Location points"
            reason="The server refused them. Retry, or ask your admin."
            discardConsequence="This part of your path will be deleted from this phone and will never reach your admin."
            onRetry={() => points.retryRejectedPoints()}
            onDiscard={() => points.discardRejectedPoints()}
          />
        </ListRow>
      )}
      {waitingCount > 0 && (
        <ListRow
          index={rowCount - 1}
          rowCount={rowCount}
          icon="route"
          title={formatCount(waitingCount, 'location point')}
          trailing={<DeliveryBadge status="pending" />}
        />
      )}
    </View>
  );
}
