import { v4 as createUuid } from 'uuid';

import type { JsonStorage } from './JsonStorage';

/** Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 500_000;

/** Stores a value of any size. `key` switches to the new chunks only once all are durable. */
export async function writeChunkedValue(
  storage: JsonStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  const chunkStorage = storage.createNamespace(key);
  const chunkIds: string[] = [];
  try {
    for (let offset = 0; offset < json.length; offset += MAX_CHUNK_LENGTH) {
      const chunkId = createUuid();
      await chunkStorage.writeValue(chunkId, json.slice(offset, offset + MAX_CHUNK_LENGTH));
      chunkIds.push(chunkId);
    }
    await storage.writeValue(key, chunkIds);
  } catch (error) {
    await chunkStorage.removeValues(chunkIds);
    throw error;
  }
  await chunkStorage.removeAllValues(chunkIds);
}

export async function readChunkedValue<Value>(
  storage: JsonStorage,
  key: string,
): Promise<Value | null> {
  const chunkIds = await storage.readValue<string[]>(key);
  if (chunkIds === null) {
    return null;
  }
  const chunkStorage = storage.createNamespace(key);
  const chunks = await Promise.all(chunkIds.map(id => chunkStorage.readValue<string>(id)));
  return JSON.parse(chunks.join(''));
}
