import type { KeyValueStorage } from '@beatline/mobile/src/device/storage';

/** In-memory storage. Pass the same instance to a second app to simulate a restart. */
export class FakeKeyValueStorage implements KeyValueStorage {
  /** While true, `setItem` rejects. */
  isFull = false;
  private readonly values = new Map<string, string>();
  private readonly maxValueLength: number;

  constructor({ maxValueLength = Infinity }: { maxValueLength?: number } = {}) {
    this.maxValueLength = maxValueLength;
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`Cannot write key ${key}: storage is full`);
    }
    if (value.length > this.maxValueLength) {
      throw new Error(
        `Value of key ${key} has length ${value.length}; maxValueLength is ${this.maxValueLength}`,
      );
    }
    this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }
}
