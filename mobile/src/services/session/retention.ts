import { filterByStatus, isHeld } from '../outbox/items';
import type { UserData } from './userData';

const RETENTION_MS = 30 * 24 * 60 * 60_000;
const RETENTION_START_KEY = 'retentionStartMs';

/** Starts the period on the first call. It runs on server time, which a user cannot set. */
export async function hasRetentionEnded(
  { storage }: UserData,
  serverTimeMs: number,
): Promise<boolean> {
  const startMs = await storage.readValue<number>(RETENTION_START_KEY);
  if (startMs === null) {
    await storage.writeValue(RETENTION_START_KEY, serverTimeMs);
    return false;
  }
  return serverTimeMs - startMs >= RETENTION_MS;
}

export function cancelRetentionPeriod({ storage }: UserData): Promise<void> {
  return storage.removeValues([RETENTION_START_KEY]);
}

/** Keeps only the captures and points that the server may accept at the user's next sign-in. */
export async function deleteUndeliverableData({
  outbox,
  photos,
  drafts,
  cache,
}: UserData): Promise<void> {
  // Whatever depends on a capture dated after the deactivation is dated after it too.
  const postDeactivationIds = new Set(
    filterByStatus(outbox.items, 'rejected')
      .filter(item => item.rejectionCode === 'account_inactive')
      .map(item => item.id),
  );
  await outbox.points.removeHeldPoints(postDeactivationIds);
  await outbox.removeItems(
    outbox.items.filter(item => item.status !== 'pending' || isHeld(item, postDeactivationIds)),
  );
  await drafts.removeAllValues();
  await cache.removeAllValues();
  await photos.deleteAllFiles(outbox.items.flatMap(item => item.photos));
}
