/** A write to the device's storage failed, so nothing was saved. */
export class StorageWriteError extends Error {
  constructor(target: string, cause: unknown) {
    super(`Cannot write ${target} to device storage`, { cause });
    this.name = 'StorageWriteError';
  }
}
