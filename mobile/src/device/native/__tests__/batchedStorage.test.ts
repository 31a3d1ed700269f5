import { createBatchedStorage } from '../storage/batchedStorage';

const SQLITE_PARAMETER_LIMIT = 999;
const KEYS = Array.from({ length: 2001 }, (_, index) => `item-${index}`);

function enforceParameterLimit(keys) {
  if (keys.length > SQLITE_PARAMETER_LIMIT) {
    throw new Error('too many SQL variables');
  }
}

class FakeSqliteStorage {
  values = new Map(KEYS.map(key => [key, `value of ${key}`]));

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys) {
    enforceParameterLimit(keys);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key)]));
  }

  async removeMany(keys) {
    enforceParameterLimit(keys);
    keys.forEach(key => this.values.delete(key));
  }
}

test('getMany reads more keys than one statement allows', async () => {
  const storage = createBatchedStorage(new FakeSqliteStorage());

  const values = await storage.getMany(KEYS);

  expect(values).toEqual(Object.fromEntries(KEYS.map(key => [key, `value of ${key}`])));
});

test('removeMany removes more keys than one statement allows', async () => {
  const storage = createBatchedStorage(new FakeSqliteStorage());

  await storage.removeMany(KEYS.slice(1));

  expect(await storage.getAllKeys()).toEqual([KEYS[0]]);
});
