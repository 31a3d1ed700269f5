import type { KeyValueStorage } from '../../device/storage';
import { StorageWriteError } from './StorageWriteError';

/** JSON values whose keys share one prefix. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix = '',
  ) {}

  createNamespace(name: string): JsonStorage {
    return new JsonStorage(this.storage, `${this.prefix}${name}/`);
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const json = await this.storage.getItem(this.prefix + key);
    return json === null ? null : JSON.parse(json);
  }

  async readAllValues<Value>(): Promise<Value[]> {
    const jsonByKey = await this.storage.getMany(await this.listPrefixedKeys());
    return Object.values(jsonByKey)
      .filter(json => json !== null)
      .map(json => JSON.parse(json));
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    try {
      await this.storage.setItem(this.prefix + key, JSON.stringify(value));
    } catch (error) {
      throw new StorageWriteError(`key ${this.prefix}${key}`, error);
    }
  }

  removeValues(keys: string[]): Promise<void> {
    return this.storage.removeMany(keys.map(key => this.prefix + key));
  }

  async removeAllValues(retainedKeys: string[] = []): Promise<void> {
    const keys = (await this.listPrefixedKeys()).map(key => key.slice(this.prefix.length));
    await this.removeValues(keys.filter(key => !retainedKeys.includes(key)));
  }

  private async listPrefixedKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
  }
}
