import type { ReactElement } from 'react';

import { Badge, ListRow, type RowPosition } from '../../components/common';
import { DeliveryBadge } from '../../components/records/DeliveryBadge';
import { formatCount } from '../../formatting/quantities';
import { formatDateTime } from '../../formatting/time';
import { useSession } from '../../hooks/useServices';
import type { OutboxItem } from '../../services/outbox/items';
import { describeDiscardConsequence, describeItem, describeRejection } from './itemDescriptions';
import { RejectionActions } from './RejectionActions';

interface QueueItemRowProps extends RowPosition {
  item: OutboxItem;
  isHeld: boolean;
}

export function QueueItemRow({ item, isHeld, ...rowPosition }: QueueItemRowProps): ReactElement {
  const { outbox } = useSession();
  const { icon, title, subject } = describeItem(item);
  const details = [formatDateTime(item.createdAt), subject];
  if (item.kind === 'incident' && item.photos.length > 0) {
    details.push(formatCount(item.photos.length, 'photo'));
  }
  const rowProps = { ...rowPosition, icon, title, subtitle: details.join(' · ') };

  if (item.status !== 'rejected') {
    return (
      <ListRow
        {...rowProps}
        trailing={isHeld ? <Badge label="On hold" /> : <DeliveryBadge status="pending" />}
      />
    );
  }
  return (
    <ListRow {...rowProps} tone="danger" trailing={<DeliveryBadge status="rejected" />}>
      <RejectionActions
        entryName={title}
        reason={describeRejection(item.rejectionCode)}
        discardConsequence={describeDiscardConsequence(item)}
        onRetry={() => outbox.retryItem(item.id)}
        onDiscard={() => outbox.removeItems([item])}
      />
    </ListRow>
  );
}
