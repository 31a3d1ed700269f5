import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves once `url` answers with a successful status. */
export async function waitForUrl(url: string, timeoutMs = 120_000): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer successfully within ${timeoutMs} ms`);
}
