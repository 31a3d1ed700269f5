import type { KeyValueStorage, SecureStorage } from '@beatline/mobile/src/device/storage';

import { FakeKeyValueStorage } from './FakeKeyValueStorage';

/** Keeps secrets, unencrypted, in `storage`. */
export class FakeSecureStorage implements SecureStorage {
  readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage = new FakeKeyValueStorage()) {
    this.storage = storage;
  }

  getSecret(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  setSecret(key: string, value: string): Promise<void> {
    return this.storage.setItem(key, value);
  }

  removeSecret(key: string): Promise<void> {
    return this.storage.removeMany([key]);
  }
}
