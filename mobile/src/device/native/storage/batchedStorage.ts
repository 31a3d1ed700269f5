import type { KeyValueStorage } from '../../storage';

/** SQLite allows 999 parameters in a statement before Android 12, and each key is one. */
export const MAX_BATCH_SIZE = 500;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_SIZE) {
    batches.push(keys.slice(start, start + MAX_BATCH_SIZE));
  }
  return batches;
}

/** Wraps `storage` so that `getMany` and `removeMany` accept any number of keys. */
export function createBatchedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => storage.setItem(key, value),

    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
