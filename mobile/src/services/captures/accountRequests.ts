import type { AccountRequestType } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';

import type { Outbox } from '../outbox/Outbox';

export function recordAccountRequest(outbox: Outbox, type: AccountRequestType): Promise<void> {
  return outbox.enqueueCapture({
    kind: 'accountRequest',
    payload: { id: createUuid(), type, at: new Date().toISOString() },
  });
}
