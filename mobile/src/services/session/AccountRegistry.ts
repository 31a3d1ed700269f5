import { logOut } from '@beatline/api-client';

import { createApiClient } from '../api/createApiClient';
import type { ApiError } from '../api/errors';
import { filterByStatus } from '../outbox/items';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { ServiceContext } from '../ServiceContext';
import type { JsonStorage } from '../storage/JsonStorage';
import { SyncService } from '../sync/SyncService';
import { Uploader } from '../sync/Uploader';
import type { Account } from './Account';
import { cancelRetentionPeriod, deleteUndeliverableData, hasRetentionEnded } from './retention';
import { loadUserData, type UserData } from './userData';

function getTokenKey(userId: string): string {
  return `token.${userId}`;
}

/** The tokens on a shared phone: the signed-in user's, and those of users with unsent items. */
export class AccountRegistry {
  private readonly accountsByUserId = new Map<string, Account>();
  private readonly dataByUserId = new Map<string, UserData>();
  /** The ids of the users who may have data or a token, because secure storage cannot be listed. */
  private readonly userIdStorage: JsonStorage;

  constructor(
    private readonly context: ServiceContext,
    private readonly onApiError: (account: Account, error: ApiError) => void,
  ) {
    this.userIdStorage = context.storage.createNamespace('accounts');
  }

  get accounts(): Account[] {
    return [...this.accountsByUserId.values()];
  }

  /** Returns the account of `signedInUserId`, or null when the phone holds no token for it. */
  async restoreAccounts(signedInUserId: string | undefined): Promise<Account | null> {
    for (const userId of await this.userIdStorage.readAllValues<string>()) {
      const isSignedOut = userId !== signedInUserId;
      const restoration = this.restoreAccount(userId, isSignedOut);
      // An earlier user's unreadable token must not stop the app for everyone else.
      await (isSignedOut ? ignoreFailure(restoration) : restoration);
    }
    return this.accounts.find(account => !account.isSignedOut) ?? null;
  }

  /** Replaces and revokes the token from the user's previous sign-in, if it is still in use. */
  async addAccount(userId: string, token: string): Promise<Account> {
    await this.userIdStorage.writeValue(userId, userId);
    const previousAccount = this.accountsByUserId.get(userId);
    const account = await this.openAccount(userId, token);
    await cancelRetentionPeriod(account);
    await this.context.adapters.secureStorage.setSecret(getTokenKey(userId), token);
    if (previousAccount) {
      void ignoreFailure(logOut({ client: previousAccount.client }));
    }
    return account;
  }

  /** Bounds what the phone keeps for the users who no longer have a token on it. */
  async deleteExpiredData(serverTimeMs: number): Promise<void> {
    const userIds = await this.userIdStorage.readAllValues<string>();
    for (const userId of userIds.filter(id => !this.accountsByUserId.has(id))) {
      const data = await this.getUserData(userId);
      if (await hasRetentionEnded(data, serverTimeMs)) {
        await deleteUndeliverableData(data);
        if (data.outbox.isEmpty) {
          await this.deleteUserData(data);
        }
      }
    }
  }

  private async getUserData(userId: string): Promise<UserData> {
    const data = this.dataByUserId.get(userId) ?? (await loadUserData(this.context, userId));
    this.dataByUserId.set(userId, data);
    return data;
  }

  private async deleteUserData({ userId, photos, storage }: UserData): Promise<void> {
    this.dataByUserId.delete(userId);
    await photos.deleteAllFiles();
    await storage.removeAllValues();
    await this.userIdStorage.removeValues([userId]);
  }

  private async restoreAccount(userId: string, isSignedOut: boolean): Promise<void> {
    const token = await this.context.adapters.secureStorage.getSecret(getTokenKey(userId));
    if (token !== null) {
      const account = await this.openAccount(userId, token);
      account.isSignedOut = isSignedOut;
    }
  }

  private async openAccount(userId: string, token: string): Promise<Account> {
    const { serverUrl } = this.context;
    const data = await this.getUserData(userId);
    const client = createApiClient({
      serverUrl,
      token,
      onApiError: error => this.handleApiError(account, error),
    });
    const sync = new SyncService(data.outbox, new Uploader(client, data.photos), () =>
      this.handleQueueEmpty(account),
    );
    const account: Account = {
      ...data,
      serverUrl,
      token,
      client,
      sync,
      isSignedOut: false,
      isDeleted: false,
      onQueueEmpty: null,
    };

    this.accountsByUserId.get(userId)?.sync.stop();
    this.accountsByUserId.set(userId, account);
    return account;
  }

  private handleApiError(account: Account, error: ApiError): void {
    account.isDeleted ||= error.isAccountDeleted;
    if (error.status === 401) {
      void ignoreFailure(this.removeAccount(account));
    }
    this.onApiError(account, error);
  }

  private async handleQueueEmpty(account: Account): Promise<void> {
    account.onQueueEmpty?.();
    if (account.isSignedOut) {
      await account.outbox.removeItems(filterByStatus(account.outbox.items, 'acknowledged'));
      await logOut({ client: account.client });
      await this.removeAccount(account);
    }
  }

  /** Deletes the token. Unless the user was deleted, the outbox stays for their next sign-in. */
  private async removeAccount(account: Account): Promise<void> {
    const { userId } = account;
    account.sync.stop();
    if (this.accountsByUserId.get(userId) === account) {
      this.accountsByUserId.delete(userId);
      await this.context.adapters.secureStorage.removeSecret(getTokenKey(userId));
    }
    if (account.isDeleted) {
      await this.deleteUserData(account);
    }
  }
}
