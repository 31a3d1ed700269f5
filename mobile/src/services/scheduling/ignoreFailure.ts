/** Awaits an operation whose failure loses no capture and needs no action from the user. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}
