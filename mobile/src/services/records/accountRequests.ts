import type { AccountRequestResponse } from '@beatline/api-client';

import type { OutboxItem } from '../outbox/items';
import { mergeById, type TimedRecord } from './records';

export type AccountRequestRecord = TimedRecord & Pick<AccountRequestResponse, 'type' | 'status'>;

export function listAccountRequestRecords(
  requests: AccountRequestResponse[],
  items: OutboxItem[],
): AccountRequestRecord[] {
  return mergeById<AccountRequestRecord>(
    requests.map(request => ({ ...request, deliveryStatus: 'acknowledged' })),
    items
      .filter(item => item.kind === 'accountRequest')
      .map(item => ({ ...item.payload, status: 'pending', deliveryStatus: item.status })),
  );
}
