import type { KeyValueStorage } from '@beatline/mobile/src/device/storage';
import * as indexedDb from 'idb-keyval';

/** Persists in IndexedDB, so that a page reload acts as an app restart. */
export class FakeBrowserKeyValueStorage implements KeyValueStorage {
  private readonly store: indexedDb.UseStore;
  private readonly isFull: () => boolean;

  constructor(databaseName: string, isFull: () => boolean = () => false) {
    this.store = indexedDb.createStore(databaseName, 'values');
    this.isFull = isFull;
  }

  async getItem(key: string): Promise<string | null> {
    return (await indexedDb.get<string>(key, this.store)) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values = await indexedDb.getMany<string>(keys, this.store);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  }

  getAllKeys(): Promise<string[]> {
    return indexedDb.keys<string>(this.store);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull()) {
      throw new Error(`Cannot write key ${key}: storage is full`);
    }
    await indexedDb.set(key, value, this.store);
  }

  removeMany(keys: string[]): Promise<void> {
    return indexedDb.delMany(keys, this.store);
  }
}
