import { FakeKeyValueStorage } from '@beatline/dev/adapters/FakeKeyValueStorage';

import { createBatchedStorage } from '../storage/batchedStorage';

const SQLITE_PARAMETER_LIMIT = 999;
const KEYS = Array.from({ length: 2001 }, (_, index) => `item-${index}`);

function enforceParameterLimit(keys: string[]) {
  if (keys.length > SQLITE_PARAMETER_LIMIT) {
    throw new Error('too many SQL variables');
  }
}

class FakeSqliteStorage extends FakeKeyValueStorage {
  async getMany(keys: string[]) {
    enforceParameterLimit(keys);
    return super.getMany(keys);
  }

  async removeMany(keys: string[]) {
    enforceParameterLimit(keys);
    return super.removeMany(keys);
  }
}

async function createFilledStorage() {
  const storage = createBatchedStorage(new FakeSqliteStorage());
  await Promise.all(KEYS.map(key => storage.setItem(key, `value of ${key}`)));
  return storage;
}

test('getMany reads more keys than one statement allows', async () => {
  const storage = await createFilledStorage();

  const values = await storage.getMany(KEYS);

  expect(values).toEqual(Object.fromEntries(KEYS.map(key => [key, `value of ${key}`])));
});

test('removeMany removes more keys than one statement allows', async () => {
  const storage = await createFilledStorage();

  await storage.removeMany(KEYS.slice(1));

  expect(await storage.getAllKeys()).toEqual([KEYS[0]]);
});
