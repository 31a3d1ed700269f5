export const MIN_COOLDOWN_MS = 1000;
export const MAX_COOLDOWN_MS = 15_000;
const COOLDOWN_FACTOR = 10;

/**
 * Throttle `refreshTag` for each tag. The first request runs at once, and those that follow merge
 * into one run after a cooldown. The cooldown grows with the time that the refresh took, so an
 * expensive list or a loaded server gets fewer requests.
 */
export function createRefreshThrottle(
  refreshTag: (tag: string) => Promise<void>,
): (tag: string) => void {
  const throttledTags = new Set<string>();
  const pendingTags = new Set<string>();

  function endCooldown(tag: string): void {
    throttledTags.delete(tag);
    if (pendingTags.delete(tag)) {
      requestRefresh(tag);
    }
  }

  function requestRefresh(tag: string): void {
    if (throttledTags.has(tag)) {
      pendingTags.add(tag);
      return;
    }
    throttledTags.add(tag);
    const startMs = Date.now();
    void refreshTag(tag).finally(() => {
      const cooldownMs = Math.max(MIN_COOLDOWN_MS, (Date.now() - startMs) * COOLDOWN_FACTOR);
      setTimeout(() => endCooldown(tag), Math.min(cooldownMs, MAX_COOLDOWN_MS));
    });
  }

  return requestRefresh;
}
