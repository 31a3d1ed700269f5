import { createTrailStore, type TrailState } from '../../stores/trailStore';
import { isAccurate, type TimedFix } from '../rules/fixes';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { JsonStorage } from '../storage/JsonStorage';

const STORAGE_KEY = 'trail';

/** The path of the latest patrol, for its map. Unlike queued points, it remains after upload. */
export class Trail {
  readonly store = createTrailStore();

  constructor(private readonly cache: JsonStorage) {}

  async loadFixes(): Promise<void> {
    this.store.setState((await this.cache.readValue<TrailState>(STORAGE_KEY)) ?? {});
  }

  addFix(patrolId: string, { lat, lng, accuracyM, timestampMs }: TimedFix): void {
    const fix = { lat, lng, accuracyM, timestampMs };
    if (!isAccurate(fix)) {
      return;
    }
    const trail = this.store.getState();
    const fixes = trail.patrolId === patrolId ? [...trail.fixes, fix] : [fix];
    fixes.sort((first, second) => first.timestampMs - second.timestampMs);
    this.store.setState({ patrolId, fixes });
    void ignoreFailure(this.cache.writeValue(STORAGE_KEY, { patrolId, fixes }));
  }
}
