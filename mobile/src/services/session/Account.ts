import type { Client } from '@beatline/api-client/client';

import type { SyncService } from '../sync/SyncService';
import type { UserData } from './userData';

/** One user's token, and the sync loop that empties that user's outbox with it. */
export interface Account extends UserData {
  serverUrl: string;
  token: string;
  client: Client;
  sync: SyncService;
  /** When true, the token is revoked as soon as nothing is left to send. */
  isSignedOut: boolean;
  /** When true, the user's data is erased together with the token. */
  isDeleted: boolean;
  /** Called whenever nothing is left to send. */
  onQueueEmpty: (() => void) | null;
}
